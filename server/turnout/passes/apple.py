"""WalletPassIssuer for Apple Wallet: a signed .pkpass archive."""

import hashlib
import io
import json
import logging
import zipfile
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from pathlib import Path
from typing import Any

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import pkcs7
from cryptography.x509.oid import NameOID
from django.conf import settings
from django.utils import timezone
from PIL import ImageColor

from turnout.attendees.models import Attendee
from turnout.core.covers import get_cover
from turnout.events.formatting import format_event_schedule, format_venue
from turnout.events.models import Event
from turnout.passes.wallet import WalletFile

logger = logging.getLogger(__name__)

IMAGE_DIRECTORY = Path(__file__).with_name("wallet_images")
MAX_RELEVANT_INTERVAL = timedelta(hours=24)
MAX_RELEVANT_DATES = 31
EXPIRATION_MARGIN = timedelta(hours=1)


@dataclass(frozen=True)
class Credentials:
    certificate: x509.Certificate
    key: RSAPrivateKey
    intermediate: x509.Certificate
    pass_type_identifier: str
    team_identifier: str


class AppleWalletIssuer:
    def is_available(self) -> bool:
        try:
            credentials = load_credentials()
        except (OSError, TypeError, ValueError) as error:
            logger.error("Apple Wallet is disabled: its credentials are unusable: %s", error)
            return False
        chain = (credentials.certificate, credentials.intermediate)
        expires_at = min(certificate.not_valid_after_utc for certificate in chain)
        if expires_at <= timezone.now():
            logger.error("Apple Wallet is disabled: its certificate expired at %s.", expires_at)
            return False
        return True

    def issue_pass(self, attendee: Attendee) -> WalletFile:
        credentials = load_credentials()
        files = {path.name: path.read_bytes() for path in sorted(IMAGE_DIRECTORY.glob("*.png"))}
        files["pass.json"] = json.dumps(_build_pass(attendee, credentials)).encode()
        digests = {name: hashlib.sha1(content).hexdigest() for name, content in files.items()}
        files["manifest.json"] = json.dumps(digests).encode()
        files["signature"] = _sign_manifest(files["manifest.json"], credentials)

        output = io.BytesIO()
        with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
            for name, content in files.items():
                archive.writestr(name, content)
        return WalletFile(output.getvalue(), "application/vnd.apple.pkpass", "pass.pkpass")


def load_credentials() -> Credentials:
    return _read_credentials(
        Path(settings.APPLE_WALLET_CERTIFICATE_FILE),
        Path(settings.APPLE_WALLET_KEY_FILE),
        Path(settings.APPLE_WALLET_WWDR_FILE),
    )


@cache
def _read_credentials(certificate_file: Path, key_file: Path, wwdr_file: Path) -> Credentials:
    certificate = x509.load_pem_x509_certificate(certificate_file.read_bytes())
    key = serialization.load_pem_private_key(key_file.read_bytes(), password=None)
    if not isinstance(key, RSAPrivateKey) or key.public_key() != certificate.public_key():
        raise ValueError(f"{key_file} is not the RSA key of {certificate_file}.")
    subject = {attribute.oid: str(attribute.value) for attribute in certificate.subject}
    if not {NameOID.USER_ID, NameOID.ORGANIZATIONAL_UNIT_NAME} <= subject.keys():
        raise ValueError(f"{certificate_file} is not a Pass Type ID certificate.")
    return Credentials(
        certificate=certificate,
        key=key,
        intermediate=x509.load_pem_x509_certificate(wwdr_file.read_bytes()),
        pass_type_identifier=subject[NameOID.USER_ID],
        team_identifier=subject[NameOID.ORGANIZATIONAL_UNIT_NAME],
    )


def _sign_manifest(manifest: bytes, credentials: Credentials) -> bytes:
    options = [pkcs7.PKCS7Options.DetachedSignature, pkcs7.PKCS7Options.Binary]
    return (
        pkcs7.PKCS7SignatureBuilder()
        .set_data(manifest)
        .add_signer(credentials.certificate, credentials.key, hashes.SHA256())
        .add_certificate(credentials.intermediate)
        .sign(serialization.Encoding.DER, options)
    )


def _build_pass(attendee: Attendee, credentials: Credentials) -> dict[str, Any]:
    event = attendee.event
    cover = get_cover(event.id)
    barcode = {
        "format": "PKBarcodeFormatQR",
        "message": attendee.qr_payload,
        "messageEncoding": "iso-8859-1",
    }
    start_field = {
        "key": "start",
        "label": "STARTS",
        "value": _format_instant(event.starts_at, event),
        "dateStyle": "PKDateStyleMedium",
        "timeStyle": "PKDateStyleShort",
        # Shows the venue's local time wherever the phone is.
        "ignoresTimeZone": True,
    }
    return {
        "formatVersion": 1,
        "passTypeIdentifier": credentials.pass_type_identifier,
        "teamIdentifier": credentials.team_identifier,
        # Wallet replaces a pass that has the same serial number, so a reissue leaves one pass.
        "serialNumber": str(attendee.id),
        "organizationName": "Turnout",
        "description": f"Pass for {event.name}",
        "logoText": "Turnout",
        "backgroundColor": _format_color(cover["from"]),
        "foregroundColor": _format_color("white"),
        "labelColor": _format_color(cover["ink"]),
        "barcodes": [barcode],
        "expirationDate": _format_instant(event.closes_at + EXPIRATION_MARGIN, event),
        "relevantDates": _list_relevant_dates(event),
        "eventTicket": {
            "primaryFields": [{"key": "event", "label": "EVENT", "value": event.name}],
            "secondaryFields": [
                {"key": "name", "label": "NAME", "value": attendee.full_name},
                {"key": "ticket", "label": "TICKET", "value": attendee.ticket_type.name},
            ],
            "auxiliaryFields": [
                start_field,
                {"key": "venue", "label": "VENUE", "value": event.venue_name or ""},
            ],
            "backFields": [
                {"key": "schedule", "label": "When", "value": format_event_schedule(event)},
                {"key": "address", "label": "Where", "value": format_venue(event)},
            ],
        },
    }


def _list_relevant_dates(event: Event) -> list[dict[str, str]]:
    """Cover the time from the doors opening to the end, in intervals of at most 24 hours."""
    starts = (event.opens_at + MAX_RELEVANT_INTERVAL * day for day in range(MAX_RELEVANT_DATES))
    return [
        {
            "startDate": _format_instant(start, event),
            "endDate": _format_instant(min(start + MAX_RELEVANT_INTERVAL, event.ends_at), event),
        }
        for start in starts
        if start < event.ends_at
    ]


def _format_instant(instant: datetime, event: Event) -> str:
    return instant.astimezone(event.zone).isoformat(timespec="seconds")


def _format_color(color: str) -> str:
    return f"rgb{ImageColor.getrgb(color)}"

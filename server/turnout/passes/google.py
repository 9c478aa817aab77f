"""WalletPassIssuer for Google Wallet: a link that holds the whole pass as a signed JWT."""

import hashlib
import json
import logging
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import jwt
from django.conf import settings
from django.utils import timezone
from django.utils.text import Truncator

from turnout.attendees.models import Attendee
from turnout.core.covers import get_cover
from turnout.events.models import Event
from turnout.passes.wallet import WalletLink

logger = logging.getLogger(__name__)

SAVE_URL = "https://pay.google.com/gp/v/save/"
# Browsers may cut a longer link.
MAX_JWT_LENGTH = 1800
# In the order in which they are dropped from a pass that is too long.
OPTIONAL_FIELDS = ("venue", "hexBackgroundColor", "ticketType", "dateTime", "ticketHolderName")
SHORTENED_NAME_LENGTHS = (90, 60, 30)

Resource = dict[str, Any]


@dataclass(frozen=True)
class ServiceAccount:
    email: str
    key: jwt.Key


class GoogleWalletIssuer:
    def is_available(self) -> bool:
        try:
            _read_service_account(settings.GOOGLE_WALLET_SERVICE_ACCOUNT_FILE)
        except (KeyError, OSError, ValueError, jwt.InvalidKeyError) as error:
            logger.error("Google Wallet is disabled: its service account is unusable: %r", error)
            return False
        return True

    def issue_pass(self, attendee: Attendee) -> WalletLink:
        for ticket_class, ticket in _generate_variants(attendee):
            token = _sign_pass(attendee.event, ticket_class, ticket)
            if len(token) < MAX_JWT_LENGTH:
                break
        return WalletLink(SAVE_URL + token)


@cache
def _read_service_account(file_name: str) -> ServiceAccount:
    account = json.loads(Path(file_name).read_bytes())
    return ServiceAccount(account["client_email"], jwt.Key.load(account["private_key"], "RS256"))


def _generate_variants(attendee: Attendee) -> Iterator[tuple[Resource, Resource]]:
    """Yield the class and the object of the pass, from the fullest form to the shortest."""
    event = attendee.event
    ticket_class = _build_class(event)
    ticket = {
        "state": "ACTIVE",
        "barcode": {"type": "QR_CODE", "value": attendee.qr_payload},
        "ticketHolderName": attendee.full_name,
        "ticketType": _localize(attendee.ticket_type.name),
    }
    yield ticket_class, ticket
    for name in OPTIONAL_FIELDS:
        ticket_class.pop(name, None)
        ticket.pop(name, None)
        yield ticket_class, ticket
    for length in SHORTENED_NAME_LENGTHS:
        yield ticket_class | {"eventName": _localize(Truncator(event.name).chars(length))}, ticket


def _build_class(event: Event) -> Resource:
    start, end = (
        instant.astimezone(event.zone).isoformat(timespec="seconds")
        for instant in (event.starts_at, event.ends_at)
    )
    ticket_class: Resource = {
        "issuerName": "Turnout",
        "reviewStatus": "UNDER_REVIEW",
        "eventName": _localize(event.name),
        "dateTime": {"start": start, "end": end},
        "hexBackgroundColor": get_cover(event.id)["from"],
    }
    if event.venue_name and event.venue_address:
        venue = {"name": _localize(event.venue_name), "address": _localize(event.venue_address)}
        ticket_class["venue"] = venue
    return ticket_class


def _sign_pass(event: Event, ticket_class: Resource, ticket: Resource) -> str:
    account = _read_service_account(settings.GOOGLE_WALLET_SERVICE_ACCOUNT_FILE)
    ticket_class = _add_id(ticket_class, event)
    ticket = _add_id(ticket | {"classId": ticket_class["id"]}, event)
    claims = {
        "iss": account.email,
        "aud": "google",
        "typ": "savetowallet",
        "iat": int(timezone.now().timestamp()),
        "origins": [settings.PUBLIC_URL],
        "payload": {"eventTicketClasses": [ticket_class], "eventTicketObjects": [ticket]},
    }
    return jwt.api_jws.encode(_serialize(claims), account.key, algorithm="RS256")


def _add_id(resource: Resource, event: Event) -> Resource:
    """Google never updates a saved id from a new JWT, so the id is a digest of the content."""
    digest = hashlib.sha256(event.id.bytes + _serialize(resource)).hexdigest()[:20]
    return {"id": f"{settings.GOOGLE_WALLET_ISSUER_ID}.{digest}", **resource}


def _serialize(resource: Resource) -> bytes:
    # UTF-8 is half as long as JSON's \u escapes.
    return json.dumps(resource, ensure_ascii=False, separators=(",", ":")).encode()


def _localize(text: str) -> Resource:
    return {"defaultValue": {"language": "en", "value": text}}

"""The interface to a wallet, and the issuers that the settings select."""

from dataclasses import dataclass
from typing import Protocol

from django.conf import settings

from turnout.attendees.models import Attendee
from turnout.attendees.writes import stamp_attendees
from turnout.core.providers import load_provider
from turnout.events.locking import lock_event
from turnout.events.models import EventStatus


@dataclass(frozen=True)
class WalletFile:
    content: bytes
    content_type: str
    file_name: str


@dataclass(frozen=True)
class WalletLink:
    url: str


class WalletPassIssuer(Protocol):
    def is_available(self) -> bool:
        """Whether the issuer's credentials are readable and valid now."""

    def issue_pass(self, attendee: Attendee) -> WalletFile | WalletLink:
        """Return a signed pass whose barcode is `attendee.qr_payload`."""


def get_available_issuers() -> dict[str, WalletPassIssuer]:
    issuers = {
        "apple": load_provider(settings.APPLE_WALLET_ISSUER),
        "google": load_provider(settings.GOOGLE_WALLET_ISSUER),
    }
    return {name: issuer for name, issuer in issuers.items() if issuer and issuer.is_available()}


def has_valid_venue_pass(attendee: Attendee) -> bool:
    """Whether the attendee's own pages offer a wallet pass and a badge."""
    return (
        attendee.holds_seat
        and not (attendee.is_cancelled or attendee.is_unpaid or attendee.ticket_type.is_virtual)
        and attendee.event.status in (EventStatus.PUBLISHED, EventStatus.LIVE)
    )


def issue_wallet_pass(*, attendee: Attendee, issuer: WalletPassIssuer) -> WalletFile | WalletLink:
    wallet_pass = issuer.issue_pass(attendee)
    if not attendee.wallet_added:
        with lock_event(attendee.event_id):
            stamp_attendees(
                event_id=attendee.event_id, attendee_ids=[attendee.id], wallet_added=True
            )
    return wallet_pass

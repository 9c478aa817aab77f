from turnout.attendees.models import Attendee
from turnout.passes.wallet import WalletLink


class FakeWalletPassIssuer:
    """Issues a link that holds the QR payload."""

    def is_available(self) -> bool:
        return True

    def issue_pass(self, attendee: Attendee) -> WalletLink:
        return WalletLink(f"https://wallet.example/{attendee.qr_payload}")

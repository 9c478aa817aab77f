from turnout.attendees.models import Attendee
from turnout.core.money import format_money
from turnout.messaging.models import Template
from turnout.messaging.queueing import queue_transactional_delivery


def queue_receipt(
    *, attendee: Attendee, amount_cents: int, currency: str, is_refund: bool = False
) -> None:
    """Queue the receipt of a payment or a refund. It links to the pass and has no QR code."""
    queue_transactional_delivery(
        attendee=attendee,
        template=Template.REFUND if is_refund else Template.RECEIPT,
        amount_text=format_money(amount_cents, currency),
    )

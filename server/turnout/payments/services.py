from collections.abc import Iterable

from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.payments.models import Payment


def record_import_payments(*, attendees: Iterable[Attendee]) -> None:
    """Record the `amount_paid_cents` that an import set, in the current transaction."""
    now = timezone.now()
    Payment.objects.bulk_create(
        (
            Payment(
                event_id=attendee.event_id,
                attendee_id=attendee.id,
                ticket_type_id=attendee.ticket_type_id,
                amount_cents=attendee.amount_paid_cents,
                currency=attendee.ticket_type.currency,
                status=Payment.Status.SUCCEEDED,
                method=Payment.Method.IMPORT,
                paid_at=now,
            )
            for attendee in attendees
            if attendee.amount_paid_cents
        ),
        batch_size=2000,
    )

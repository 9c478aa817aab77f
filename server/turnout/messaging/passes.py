from collections.abc import Iterable

from turnout.attendees.models import Attendee
from turnout.events.models import Event
from turnout.messaging.models import Delivery


def queue_pass_deliveries(*, event: Event, attendees: Iterable[Attendee]) -> None:
    """Queue each attendee's pass in the current transaction. A draft sends nothing."""
    if event.published_at:
        Delivery.objects.bulk_create(Delivery(attendee=item) for item in attendees if item.email)

from datetime import timedelta

from django.db.models import Exists, OuterRef

from turnout.attendees.models import Attendee
from turnout.core.jobs import periodic_task
from turnout.events.erasure import delete_personal_data
from turnout.events.models import Event


@periodic_task(interval=timedelta(minutes=10))
def finish_erasures() -> None:
    """Delete the personal data that is left when a web process dies during an erasure."""
    has_attendees = Exists(Attendee.objects.filter(event=OuterRef("pk")))
    for event in Event.objects.filter(has_attendees, erased_at__isnull=False):
        delete_personal_data(event)

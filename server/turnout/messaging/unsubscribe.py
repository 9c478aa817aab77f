from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.csrf import csrf_exempt

from turnout.attendees.models import Attendee
from turnout.attendees.writes import stamp_attendees
from turnout.events.locking import lock_event
from turnout.portal.base_views import AttendeeView


def set_subscription(*, attendee: Attendee, is_subscribed: bool) -> None:
    attendee.unsubscribed_at = None if is_subscribed else timezone.now()
    with lock_event(attendee.event_id):
        stamp_attendees(
            event_id=attendee.event_id,
            attendee_ids=[attendee.id],
            unsubscribed_at=attendee.unsubscribed_at,
        )


# RFC 8058: a mail provider POSTs with no cookie, and the response must not redirect.
@method_decorator(csrf_exempt, name="dispatch")
class UnsubscribeView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page("messaging/unsubscribe.html")

    def post(self, request: HttpRequest) -> HttpResponse:
        set_subscription(attendee=self.attendee, is_subscribed="subscribe" in request.POST)
        return self.render_page("messaging/unsubscribe.html", is_saved=True)

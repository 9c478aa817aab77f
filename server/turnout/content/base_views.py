from typing import ClassVar

from django.http import HttpResponse

from turnout.content.access import Denial, find_follow_up_denial
from turnout.portal.base_views import AttendeeView


class FollowUpPageView(AttendeeView):
    """Base of the attendee pages that open once the event has started."""

    title: ClassVar[str]

    def find_denial(self) -> Denial | None:
        return find_follow_up_denial(self.attendee)

    def render_denial(self, denial: Denial) -> HttpResponse:
        return self.render_page("content/denied.html", status=403, title=self.title, denial=denial)

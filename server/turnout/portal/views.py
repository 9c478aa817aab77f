from django.http import HttpRequest, HttpResponse
from django.urls import reverse

from turnout.portal.base_views import AttendeeView
from turnout.portal.calendar import CALENDAR_CONTENT_TYPE, build_calendar_file
from turnout.portal.extensions import PortalLink, collect_links, collect_sections


class HomeView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        calendar_url = reverse("portal-calendar", args=[self.attendee.portal_token])
        return self.render_page(
            "portal/home.html",
            links=[
                PortalLink("calendar-plus", "Add to calendar", calendar_url),
                *collect_links(self.attendee),
            ],
            sections=collect_sections(self.attendee),
        )


class CalendarView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return HttpResponse(
            build_calendar_file(self.attendee),
            content_type=CALENDAR_CONTENT_TYPE,
            headers={"Content-Disposition": 'attachment; filename="event.ics"'},
        )

"""The personal page under /p/<portal_token>."""

from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.urls import reverse

from turnout.attendees.seats import SeatLedger
from turnout.checkins.online import join_online
from turnout.core.errors import ServiceError
from turnout.portal import services
from turnout.portal.attendance import Attendance, PageState
from turnout.portal.base_views import AttendeeView
from turnout.portal.calendar import CALENDAR_CONTENT_TYPE, build_calendar_file
from turnout.portal.extensions import PortalLink, collect_links, collect_sections

# The `notice` query parameter selects one, because attendees have no session.
SUCCESS_NOTICES = {
    "accepted": "You’re going. See you there!",
    "switched": "Your ticket has changed.",
}
ERROR_NOTICES = {
    "capacity_full": "The last seat has just been taken, so nothing has changed.",
    "not_open": "You can’t join online at the moment.",
    "not_allowed": "That isn’t possible any more. This page shows your current ticket.",
}


class HomeView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        attendance = Attendance(self.attendee)
        notice = request.GET.get("notice", "")
        links = [*self._list_calendar_links(attendance), *collect_links(self.attendee)]
        return self.render_page(
            "portal/home.html",
            attendance=attendance,
            ticket_template_name=f"portal/tickets/{attendance.state}.html",
            success_notice=SUCCESS_NOTICES.get(notice),
            error_notice=ERROR_NOTICES.get(notice),
            event_links=[link for link in links if link.group == "event"],
            manage_links=[link for link in links if link.group == "manage"],
            sections=collect_sections(self.attendee),
        )

    def _list_calendar_links(self, attendance: Attendance) -> list[PortalLink]:
        if attendance.state == PageState.CANCELLED or not attendance.is_before_end:
            return []
        url = reverse("portal-calendar", args=[self.attendee.portal_token])
        return [PortalLink("calendar-plus", "Add to calendar", url)]


class CalendarView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return HttpResponse(
            build_calendar_file(self.attendee),
            content_type=CALENDAR_CONTENT_TYPE,
            headers={"Content-Disposition": 'attachment; filename="event.ics"'},
        )


class ActionView(AttendeeView):
    """A POST from the personal page. A refusal returns there with a notice."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return super().dispatch(request, *args, **kwargs)
        except ServiceError as error:
            return self.redirect_home(error.code if error.code in ERROR_NOTICES else "not_allowed")

    def get(self, request: HttpRequest) -> HttpResponse:
        return self.redirect_home()

    def redirect_home(self, notice: str | None = None) -> HttpResponse:
        query = {"notice": notice} if notice else None
        return HttpResponseRedirect(
            reverse("portal-home", args=[self.attendee.portal_token], query=query)
        )


class AcceptView(ActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        attendee = services.accept_invitation(event=self.event, attendee_id=self.attendee.id)
        return self.redirect_home(None if attendee.is_unpaid else "accepted")


class CancelView(ActionView):
    def get(self, request: HttpRequest) -> HttpResponse:
        if not Attendance(self.attendee).can_cancel:
            return self.redirect_home()
        return self.render_page("portal/cancel.html")

    def post(self, request: HttpRequest) -> HttpResponse:
        services.cancel_attendance(event=self.event, attendee_id=self.attendee.id)
        return self.redirect_home()


class SwitchView(ActionView):
    def get(self, request: HttpRequest) -> HttpResponse:
        ticket_type = Attendance(self.attendee).switch_ticket_type
        if ticket_type is None:
            return self.redirect_home()
        return self.render_page(
            "portal/switch.html",
            ticket_type=ticket_type,
            has_seat_left=SeatLedger(self.event).has_seat(ticket_type),
            balance_cents=ticket_type.price_cents - self.attendee.amount_paid_cents,
            hold_minutes=services.SEAT_HOLD_MINUTES,
        )

    def post(self, request: HttpRequest) -> HttpResponse:
        mode = request.POST.get("mode", "")
        services.switch_mode(event=self.event, attendee_id=self.attendee.id, mode=mode)
        return self.redirect_home("switched")


class JoinView(ActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        return HttpResponseRedirect(join_online(event=self.event, attendee_id=self.attendee.id))

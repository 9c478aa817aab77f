import math
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.utils import timezone
from django.views import View

from turnout.agenda.models import Session
from turnout.agenda.photos import get_photo_path
from turnout.agenda.selectors import find_current_announcement, get_agenda
from turnout.events.formatting import format_zone_name
from turnout.portal.base_views import AttendeeView

MAX_PAGE_AGE = timedelta(days=1)


class SessionCard(NamedTuple):
    """A session with its times formatted here, since the template's date filter is slow."""

    session: Session
    day: str
    time_range: str
    is_over: bool
    is_now: bool


class AgendaPageView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        agenda = get_agenda(self.event)
        now = timezone.now()
        return self.render_page(
            "agenda/page.html",
            agenda=agenda,
            cards=[_build_card(session, self.event.zone, now) for session in agenda.sessions],
            shows_viewer_time=self.attendee.ticket_type.is_virtual,
            zone_name=format_zone_name(self.event.time_zone),
            stale_in_seconds=_get_seconds_until_stale(agenda.sessions, now),
        )


class LatestAnnouncementView(AttendeeView):
    """The personal page's announcement alone, which costs less to refetch than that page."""

    def get(self, request: HttpRequest) -> HttpResponse:
        announcement = find_current_announcement(self.event)
        return self.render_page("agenda/_latest_announcement.html", announcement=announcement)


class SpeakerPhotoView(View):
    """The random `photo_id` is the credential: only those who may read the agenda receive it."""

    def get(self, request: HttpRequest, photo_id: UUID) -> HttpResponse:
        try:
            with default_storage.open(get_photo_path(photo_id)) as file:
                content = file.read()
        except FileNotFoundError:
            raise Http404 from None
        headers = {"Cache-Control": "private, max-age=31536000, immutable"}
        return HttpResponse(content, content_type="image/jpeg", headers=headers)


def _build_card(session: Session, zone: ZoneInfo, now: datetime) -> SessionCard:
    start, end = session.starts_at.astimezone(zone), session.ends_at.astimezone(zone)
    end_text = f"{end:%H:%M}" if end.date() == start.date() else f"{end:%a %H:%M}"
    return SessionCard(
        session=session,
        day=f"{start:%A} {start.day} {start:%B}",
        time_range=f"{start:%H:%M} – {end_text}",
        is_over=session.ends_at <= now,
        is_now=session.starts_at <= now < session.ends_at,
    )


def _get_seconds_until_stale(sessions: list[Session], now: datetime) -> int:
    """Return the time until a session next starts or ends, which moves the page's "Now" marks."""
    boundaries = [instant for item in sessions for instant in (item.starts_at, item.ends_at)]
    stale_at = min([now + MAX_PAGE_AGE, *(instant for instant in boundaries if instant > now)])
    return math.ceil((stale_at - now).total_seconds())

from django.urls import reverse

from turnout.agenda.selectors import find_current_announcement
from turnout.attendees.models import Attendee
from turnout.portal.extensions import PortalLink, PortalSection


def get_links(attendee: Attendee) -> list[PortalLink]:
    if not (attendee.event.sessions.exists() or attendee.event.speakers.exists()):
        return []
    url = reverse("portal-agenda", args=[attendee.portal_token])
    return [PortalLink("list-checks", "Agenda and speakers", url)]


def get_sections(attendee: Attendee) -> list[PortalSection]:
    # It is present without an announcement too, so that the first one appears live.
    context = {"announcement": find_current_announcement(attendee.event)}
    return [PortalSection("agenda/_announcement_section.html", context, slot="notice")]

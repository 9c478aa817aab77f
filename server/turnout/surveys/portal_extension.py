from django.urls import reverse
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.content.access import find_follow_up_denial
from turnout.portal.extensions import PortalLink, PortalSection
from turnout.surveys.selectors import find_response


def get_links(attendee: Attendee) -> list[PortalLink]:
    if find_follow_up_denial(attendee):
        return []
    url = reverse("portal-survey", args=[attendee.portal_token])
    if find_response(attendee):
        return [PortalLink("message-square-heart", "Change your feedback", f"{url}?edit")]
    if _has_event_ended(attendee):
        # `get_sections` asks more prominently.
        return []
    return [PortalLink("message-square-heart", "Give feedback", url)]


def get_sections(attendee: Attendee) -> list[PortalSection]:
    if not _has_event_ended(attendee) or find_follow_up_denial(attendee) or find_response(attendee):
        return []
    return [PortalSection("surveys/_invitation.html", slot="actions")]


def _has_event_ended(attendee: Attendee) -> bool:
    return timezone.now() >= attendee.event.ends_at

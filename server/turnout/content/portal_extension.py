from django.urls import reverse

from turnout.attendees.models import Attendee
from turnout.content.access import find_certificate_denial, find_follow_up_denial, has_attended
from turnout.content.selectors import filter_visible_items
from turnout.portal.extensions import PortalLink


def get_links(attendee: Attendee) -> list[PortalLink]:
    if find_follow_up_denial(attendee):
        return []
    links = []
    if filter_visible_items(event=attendee.event, has_attended=has_attended(attendee)).exists():
        url = reverse("portal-content", args=[attendee.portal_token])
        links.append(PortalLink("presentation", "Slides and links", url))
    if not find_certificate_denial(attendee):
        url = reverse("portal-certificate", args=[attendee.portal_token])
        links.append(PortalLink("award", "Download your certificate", url))
    return links

from django.urls import reverse

from turnout.attendees.models import Attendee
from turnout.portal.extensions import PortalLink


def get_links(attendee: Attendee) -> list[PortalLink]:
    if not attendee.event.sponsors.exists():
        return []
    url = reverse("portal-sponsors", kwargs={"portal_token": attendee.portal_token})
    return [PortalLink(icon="handshake", label="Sponsors and your details", url=url)]

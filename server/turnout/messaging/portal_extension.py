from django.urls import reverse

from turnout.attendees.models import Attendee
from turnout.portal.extensions import PortalLink


def get_links(attendee: Attendee) -> list[PortalLink]:
    url = reverse("portal-unsubscribe", args=[attendee.portal_token])
    return [PortalLink(icon="bell", label="Message preferences", url=url, group="manage")]

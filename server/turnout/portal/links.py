from turnout.attendees.models import Attendee
from turnout.core.links import build_public_url


def build_portal_url(attendee: Attendee, url_name: str = "portal-home") -> str:
    """Return the absolute URL of one of the attendee's pages. It contains their secret token."""
    return build_public_url(url_name, portal_token=attendee.portal_token)

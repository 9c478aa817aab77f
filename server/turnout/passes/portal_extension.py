from django.urls import reverse

from turnout.attendees.models import Attendee
from turnout.passes.wallet import get_available_issuers, has_valid_venue_pass
from turnout.portal.extensions import PortalLink, PortalSection


def get_sections(attendee: Attendee) -> list[PortalSection]:
    wallet_names = list(get_available_issuers()) if has_valid_venue_pass(attendee) else []
    if not wallet_names:
        return []
    return [PortalSection("passes/_wallets.html", {"wallet_names": wallet_names}, "actions")]


def get_links(attendee: Attendee) -> list[PortalLink]:
    if not has_valid_venue_pass(attendee):
        return []
    url = reverse("portal-badge", args=[attendee.portal_token])
    return [PortalLink("printer", "Print your badge at home", url)]

from django.urls import reverse

from turnout.attendees.models import Attendee, PaymentStatus
from turnout.payments.checkout import is_payable
from turnout.payments.pages import build_payment_context
from turnout.portal.extensions import PortalLink, PortalSection


def get_sections(attendee: Attendee) -> list[PortalSection]:
    if not (attendee.holds_seat and is_payable(attendee)):
        return []
    return [PortalSection("payments/_section.html", build_payment_context(attendee), "ticket")]


def get_links(attendee: Attendee) -> list[PortalLink]:
    if attendee.payment_status not in (PaymentStatus.PAID, PaymentStatus.REFUNDED):
        return []
    url = reverse("portal-payment", args=[attendee.portal_token])
    return [PortalLink("receipt-text", "Payment and receipt", url)]

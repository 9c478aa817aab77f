"""The payment page, reached from the personal page or through a signed link."""

import logging
import math
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from turnout.attendees.models import Attendee
from turnout.core.errors import ConflictError, RateLimitError, UnavailableError
from turnout.core.money import format_money
from turnout.core.rate_limits import consume_rate_limit
from turnout.passes.signed_links import SignedLinkView
from turnout.payments.checkout import start_checkout
from turnout.payments.links import PAYMENT_SCOPE
from turnout.payments.models import Payment
from turnout.payments.page_state import DISPLAY_BY_STATE, PageState, get_page_state
from turnout.payments.provider import ProviderRefusalError
from turnout.portal.base_views import AttendeeView

logger = logging.getLogger(__name__)

RETURN_COOKIE_NAME = "payment_return"
REFRESH_SECONDS_BY_STATE = {PageState.PENDING: 5, PageState.PROCESSING: 15}
MAX_CHECKOUTS_PER_HOUR = 30


class PortalPaymentView(AttendeeView):
    template_name = "payments/portal_payment.html"

    def get(self, request: HttpRequest) -> HttpResponse:
        return render_payment_page(self)

    def post(self, request: HttpRequest) -> HttpResponse:
        response = redirect_to_checkout(self)
        # The provider returns to the signed link. This cookie leads only this browser back here.
        response.set_cookie(
            RETURN_COOKIE_NAME,
            self.attendee.portal_token,
            max_age=PAYMENT_SCOPE.lifetime,
            path="/pay/",
            secure=settings.IS_HTTPS,
            httponly=True,
            samesite="Lax",
        )
        return response


class SignedPaymentView(SignedLinkView):
    scope = PAYMENT_SCOPE
    template_name = "payments/signed_payment.html"

    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        portal_token = self.attendee.portal_token
        if constant_time_compare(request.COOKIES.get(RETURN_COOKIE_NAME, ""), portal_token):
            return redirect("portal-payment", portal_token=portal_token)
        return render_payment_page(self)

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        return redirect_to_checkout(self)


PaymentView = PortalPaymentView | SignedPaymentView


def redirect_to_checkout(view: PaymentView) -> HttpResponse:
    try:
        consume_rate_limit(
            key=f"checkout:{view.attendee.id}",
            limit=MAX_CHECKOUTS_PER_HOUR,
            window=timedelta(hours=1),
        )
        return redirect(start_checkout(attendee=view.attendee))
    except ConflictError:
        # The page shows the state that stands in the way.
        return redirect(view.request.path)
    except RateLimitError:
        return render_payment_page(view, status=429, failure="throttled")
    except UnavailableError as error:
        logger.error("Checkout for attendee %s failed: %s", view.attendee.id, error)
        failure = "refused" if isinstance(error, ProviderRefusalError) else "unavailable"
        return render_payment_page(view, status=503, failure=failure)


def render_payment_page(
    view: PaymentView, *, status: int = 200, failure: str | None = None
) -> HttpResponse:
    context = build_payment_context(view.attendee)
    history = _list_history(view.attendee)
    response = view.render_page(
        view.template_name, status=status, failure=failure, history=history, **context
    )
    if context["state"] in REFRESH_SECONDS_BY_STATE and not failure:
        response["Refresh"] = REFRESH_SECONDS_BY_STATE[context["state"]]
    return response


def build_payment_context(attendee: Attendee) -> dict[str, Any]:
    state = get_page_state(attendee)
    currency = attendee.ticket_type.currency
    display = DISPLAY_BY_STATE[state]
    is_payment_requested = display.action is not None or state == PageState.PAY_ORGANIZER
    amount_owed = attendee.amount_owed_cents if is_payment_requested else 0
    return {
        "state": state,
        "display": display,
        "price": format_money(attendee.amount_due_cents, currency),
        "amount_owed": format_money(amount_owed, currency) if amount_owed else None,
        "hold_minutes": _count_hold_minutes(attendee),
    }


def _count_hold_minutes(attendee: Attendee) -> int:
    if attendee.hold_expires_at is None:
        return 0
    return max(math.ceil((attendee.hold_expires_at - timezone.now()) / timedelta(minutes=1)), 0)


def _list_history(attendee: Attendee) -> list[dict[str, str]]:
    rows = []
    for payment in attendee.payments.exclude(paid_at=None).order_by("paid_at"):
        amount = format_money(payment.credited_cents, payment.currency)
        label = "Complimentary" if payment.method == Payment.Method.COMPLIMENTARY else "Paid"
        for row_label, instant in ((label, payment.paid_at), ("Refunded", payment.refunded_at)):
            if instant:
                day = instant.astimezone(attendee.event.zone)
                rows.append({"label": f"{row_label}, {day.day} {day:%b %Y}", "amount": amount})
    return rows

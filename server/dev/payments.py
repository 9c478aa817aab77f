"""The checkout page of the fake payment provider, and payment pages that it cannot cause."""

from dataclasses import replace

import httpx
from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import path

from tests.fakes.payments import build_webhook, finish_checkout, load_checkout
from turnout.core.money import format_money
from turnout.payments.page_state import DISPLAY_BY_STATE, PageState
from turnout.payments.pages import PortalPaymentView, build_payment_context, render_payment_page
from turnout.payments.provider import Outcome

OFFERED_OUTCOMES = (Outcome.SUCCEEDED, Outcome.FAILED, Outcome.PROCESSING, Outcome.EXPIRED)


def handle_checkout(request: HttpRequest, provider_ref: str) -> HttpResponse:
    checkout = load_checkout(provider_ref)
    if checkout is None:
        raise Http404
    if request.POST.get("outcome") not in OFFERED_OUTCOMES:
        amount = format_money(checkout.amount_cents, checkout.currency)
        return render(request, "dev/checkout.html", {"checkout": checkout, "amount": amount})

    if "is_mismatched" in request.GET:
        checkout = replace(checkout, amount_cents=checkout.amount_cents // 2)
    body, headers = build_webhook(finish_checkout(checkout, Outcome(request.POST["outcome"])))
    webhook_url = f"{settings.PUBLIC_URL}/payments/webhook"
    httpx.post(webhook_url, content=body, headers=headers, timeout=30).raise_for_status()
    return redirect(checkout.return_url)


class ProviderTimeoutView(PortalPaymentView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return render_payment_page(self, failure="unavailable")


class NoProviderView(PortalPaymentView):
    def get(self, request: HttpRequest) -> HttpResponse:
        state = PageState.PAY_ORGANIZER
        context = build_payment_context(self.attendee)
        context.update(state=state, display=DISPLAY_BY_STATE[state])
        return self.render_page(self.template_name, **context)


urlpatterns = [
    path("dev/checkout/<slug:provider_ref>", handle_checkout),
    path("dev/p/<slug:portal_token>/payment/timeout", ProviderTimeoutView.as_view()),
    path("dev/p/<slug:portal_token>/payment/no-provider", NoProviderView.as_view()),
]

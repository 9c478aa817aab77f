"""The public event page under /e/<event_id>."""

import math
from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.cache import add_never_cache_headers
from django.views import View

from turnout.core.errors import RateLimitError, ServiceError
from turnout.events.models import Event
from turnout.portal import registration
from turnout.portal.forms import UNAVAILABLE_TICKET_MESSAGE, EmailForm, RegistrationForm
from turnout.portal.services import SEAT_HOLD_MINUTES


class PublicPageView(View):
    event: Event

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        events = Event.objects.filter(registration_enabled=True, published_at__isnull=False)
        event = events.select_related("owner").filter(id=kwargs.pop("event_id")).first()
        if event is None:
            # A private event, a draft and an unknown id look the same.
            return render(request, "portal/public/unavailable.html", status=404)
        self.event = event
        response = super().dispatch(request, *args, **kwargs)
        add_never_cache_headers(response)
        return response

    def render_page(self, template_name: str, *, status: int = 200, **context: Any) -> HttpResponse:
        return render(self.request, template_name, {"event": self.event, **context}, status=status)

    def redirect_to_confirmation(self, *, reason: str) -> HttpResponse:
        return redirect(reverse("public-sent", args=[self.event.id], query={"for": reason}))


class EventPageView(PublicPageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        offers = registration.list_ticket_offers(self.event)
        return self._render_form(RegistrationForm(None, event=self.event, offers=offers), offers)

    def post(self, request: HttpRequest) -> HttpResponse:
        offers = registration.list_ticket_offers(self.event)
        form = RegistrationForm(request.POST, event=self.event, offers=offers)
        if not form.is_valid():
            return self._render_form(form, offers, status=400)
        ticket_type = form.ticket_types_by_id[form.cleaned_data.pop("ticket_type_id")]
        try:
            registration.register_from_public_page(
                event=self.event,
                ip_address=request.META["REMOTE_ADDR"],
                ticket_type_id=ticket_type.id,
                **form.cleaned_data,
            )
        except RateLimitError as error:
            _add_rate_limit_error(form, error)
            return self._render_form(form, offers, status=error.status_code)
        except ServiceError as error:
            form.add_error("ticket_type_id", UNAVAILABLE_TICKET_MESSAGE)
            current_offers = registration.list_ticket_offers(self.event)
            return self._render_form(form, current_offers, status=error.status_code)
        return self.redirect_to_confirmation(reason="payment" if ticket_type.is_priced else "pass")

    def _render_form(
        self, form: RegistrationForm, offers: list[registration.TicketOffer], *, status: int = 200
    ) -> HttpResponse:
        return self.render_page(
            "portal/public/event.html",
            status=status,
            form=form,
            offers=offers,
            is_sold_out=all(offer.is_sold_out for offer in offers),
        )


class LinkRequestView(PublicPageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page("portal/public/link.html", form=EmailForm())

    def post(self, request: HttpRequest) -> HttpResponse:
        form = EmailForm(request.POST)
        if not form.is_valid():
            return self.render_page("portal/public/link.html", status=400, form=form)
        try:
            registration.resend_personal_link(
                event=self.event, ip_address=request.META["REMOTE_ADDR"], **form.cleaned_data
            )
        except RateLimitError as error:
            _add_rate_limit_error(form, error)
            return self.render_page("portal/public/link.html", status=error.status_code, form=form)
        return self.redirect_to_confirmation(reason="link")


class EmailSentView(PublicPageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page(
            "portal/public/sent.html",
            reason=request.GET.get("for"),
            hold_minutes=SEAT_HOLD_MINUTES,
        )


def _add_rate_limit_error(form: forms.Form, error: RateLimitError) -> None:
    minutes = math.ceil(error.details["retryAfterSeconds"] / 60)
    form.add_error(None, f"Too many attempts. Try again in {minutes} min.")

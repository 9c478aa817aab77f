from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils.cache import add_never_cache_headers
from django.views import View

from turnout.attendees.models import Attendee
from turnout.events.models import Event


class AttendeeView(View):
    """Base of every view under /p/<portal_token>. GET and HEAD must change nothing."""

    attendee: Attendee
    event: Event

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        attendee = (
            Attendee.objects.exclude_deleted()
            .select_related("event__owner", "ticket_type")
            .filter(portal_token=kwargs.pop("portal_token"), event__published_at__isnull=False)
            .first()
        )
        if attendee is None:
            return render(request, "404.html", status=404)
        self.attendee = attendee
        self.event = attendee.event
        response = super().dispatch(request, *args, **kwargs)
        add_never_cache_headers(response)
        response["X-Robots-Tag"] = "noindex"
        return response

    def render_page(self, template_name: str, *, status: int = 200, **context: Any) -> HttpResponse:
        context = {"attendee": self.attendee, "event": self.event, **context}
        return render(self.request, template_name, context, status=status)

"""Expiring links that open one page for one attendee, without the attendee's portal token."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, ClassVar
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils.cache import add_never_cache_headers
from django.views import View

from turnout.attendees.models import Attendee


@dataclass(frozen=True)
class LinkScope:
    """What a token opens, and for how long. A token of one scope is invalid in every other."""

    name: str
    lifetime: timedelta

    def create_token(self, attendee: Attendee) -> str:
        return self._get_signer(attendee).sign(attendee.id.hex)

    def find_attendee(self, token: str) -> Attendee | None:
        attendees = Attendee.objects.exclude_deleted().select_related("event", "ticket_type")
        try:
            attendee = attendees.get(id=UUID(token.partition(":")[0]))
            self._get_signer(attendee).unsign(token, max_age=self.lifetime)
        except (ValueError, Attendee.DoesNotExist, BadSignature):
            return None
        return attendee

    def _get_signer(self, attendee: Attendee) -> TimestampSigner:
        # The pass code is in the salt, so reissuing a pass revokes its links.
        return TimestampSigner(salt=f"{self.name}.{attendee.pass_code}")


class SignedLinkView(View):
    """Base of the views with a `token` path parameter. Their pages never link to the portal."""

    scope: ClassVar[LinkScope]
    attendee: Attendee

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        attendee = self.scope.find_attendee(kwargs["token"])
        if attendee is None or not self.is_allowed(attendee):
            return render_expired_link(request)
        self.attendee = attendee
        response = super().dispatch(request, *args, **kwargs)
        add_never_cache_headers(response)
        response["X-Robots-Tag"] = "noindex"
        return response

    def is_allowed(self, attendee: Attendee) -> bool:
        """Whether a valid link still opens this page in the attendee's current state."""
        return True

    def render_page(self, template_name: str, *, status: int = 200, **context: Any) -> HttpResponse:
        context = {"attendee": self.attendee, "event": self.attendee.event, **context}
        return render(self.request, template_name, context, status=status)


def render_expired_link(request: HttpRequest) -> HttpResponse:
    return render(request, "passes/link_expired.html", status=404)

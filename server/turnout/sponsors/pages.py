from contextlib import suppress
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect

from turnout.core.errors import ConflictError
from turnout.portal.base_views import AttendeeView
from turnout.sponsors.leads import set_sponsor_sharing, share_details


class SponsorsPage(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page(
            "sponsors/sharing.html",
            sponsors=self.event.sponsors.order_by("name"),
            shared_sponsor_ids=set(self.attendee.leads.values_list("sponsor_id", flat=True)),
        )

    def post(self, request: HttpRequest) -> HttpResponse:
        is_enabled = request.POST.get("sharing") == "on"
        set_sponsor_sharing(event=self.event, attendee_id=self.attendee.id, is_enabled=is_enabled)
        return redirect("portal-sponsors", portal_token=self.attendee.portal_token)


class ShareDetailsPage(AttendeeView):
    def post(self, request: HttpRequest, sponsor_id: UUID) -> HttpResponse:
        sponsor = get_object_or_404(self.event.sponsors, id=sponsor_id)
        # A stale page can still show the button after an opt-out. The next page explains it.
        with suppress(ConflictError):
            share_details(sponsor=sponsor, attendee_id=self.attendee.id)
        return redirect("portal-sponsors", portal_token=self.attendee.portal_token)

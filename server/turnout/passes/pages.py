"""Badge and wallet pages, reached from the personal page or through a signed link."""

import base64

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.decorators import method_decorator
from django.utils.http import content_disposition_header
from django.views import View
from django.views.decorators.cache import never_cache

from turnout.attendees.models import Attendee
from turnout.passes.badges import (
    PAGE_SIZES,
    PAPER_SIZES,
    has_badge,
    render_badges,
    render_home_print_sheet,
)
from turnout.passes.links import BADGE_SCOPE, HOME_PRINT_SCOPE, find_ready_batch
from turnout.passes.pdf_tools import rasterize_first_page
from turnout.passes.signed_links import SignedLinkView, render_expired_link
from turnout.passes.wallet import (
    WalletLink,
    get_available_issuers,
    has_valid_venue_pass,
    issue_wallet_pass,
)
from turnout.portal.base_views import AttendeeView

PDF_CONTENT_TYPE = "application/pdf"
# The resolution of common label printers.
PRINT_DOTS_PER_INCH = 300
PREVIEW_DOTS_PER_INCH = 72


class WalletPassView(AttendeeView):
    def post(self, request: HttpRequest, wallet_name: str) -> HttpResponse:
        issuer = get_available_issuers().get(wallet_name)
        if issuer is None or not has_valid_venue_pass(self.attendee):
            return redirect("portal-home", portal_token=self.attendee.portal_token)
        wallet_pass = issue_wallet_pass(attendee=self.attendee, issuer=issuer)
        if isinstance(wallet_pass, WalletLink):
            return redirect(wallet_pass.url)
        return _build_file_response(
            wallet_pass.content, wallet_pass.content_type, wallet_pass.file_name
        )


class PortalHomePrintView(AttendeeView):
    def get(self, request: HttpRequest, paper: str | None = None) -> HttpResponse:
        if not has_valid_venue_pass(self.attendee):
            return redirect("portal-home", portal_token=self.attendee.portal_token)
        if paper:
            return _build_sheet_response(self.attendee, paper)
        preview_url = _render_sheet_preview(self.attendee)
        return self.render_page(
            "passes/portal_home_print.html", preview_url=preview_url, page_path=request.path
        )


class SignedBadgeView(SignedLinkView):
    def is_allowed(self, attendee: Attendee) -> bool:
        return has_badge(attendee)


class SignedHomePrintView(SignedBadgeView):
    scope = HOME_PRINT_SCOPE

    def get(self, request: HttpRequest, token: str, paper: str | None = None) -> HttpResponse:
        if paper:
            return _build_sheet_response(self.attendee, paper)
        preview_url = _render_sheet_preview(self.attendee)
        return self.render_page(
            "passes/signed_home_print.html", preview_url=preview_url, page_path=request.path
        )


class BadgePdfView(SignedBadgeView):
    scope = BADGE_SCOPE

    def get(self, request: HttpRequest, token: str, size: str) -> HttpResponse:
        return _build_file_response(
            _render_badge(self.attendee, size), PDF_CONTENT_TYPE, "badge.pdf"
        )


class BadgePrintView(SignedBadgeView):
    """Phone browsers cannot print an embedded PDF, so this page prints the PDF's image."""

    scope = BADGE_SCOPE

    def get(self, request: HttpRequest, token: str, size: str) -> HttpResponse:
        image_url = _build_image_url(_render_badge(self.attendee, size), PRINT_DOTS_PER_INCH)
        width, height = (f"{length:.2f}pt" for length in PAGE_SIZES[size])
        return self.render_page(
            "passes/print.html",
            image_url=image_url,
            width=width,
            height=height,
            token=token,
            size=size,
        )


@method_decorator(never_cache, name="dispatch")
class BatchPdfView(View):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        batch = find_ready_batch(token)
        if batch is None:
            return render_expired_link(request)
        return _build_file_response(bytes(batch.content), PDF_CONTENT_TYPE, "badges.pdf")


def _render_badge(attendee: Attendee, size: str) -> bytes:
    if size not in PAGE_SIZES:
        raise Http404
    return render_badges([attendee], size=size)


def _build_sheet_response(attendee: Attendee, paper: str) -> HttpResponse:
    if paper not in PAPER_SIZES:
        raise Http404
    sheet = render_home_print_sheet(attendee, paper=paper)
    return _build_file_response(sheet, PDF_CONTENT_TYPE, "badge.pdf")


def _render_sheet_preview(attendee: Attendee) -> str:
    return _build_image_url(render_home_print_sheet(attendee, paper="a4"), PREVIEW_DOTS_PER_INCH)


def _build_image_url(pdf: bytes, dots_per_inch: int) -> str:
    png = rasterize_first_page(pdf, dots_per_inch=dots_per_inch)
    return f"data:image/png;base64,{base64.b64encode(png).decode()}"


def _build_file_response(content: bytes, content_type: str, file_name: str) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=False, filename=file_name)
    return HttpResponse(content, content_type, headers={"Content-Disposition": disposition})

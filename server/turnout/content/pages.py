from typing import NamedTuple
from urllib.parse import urlsplit
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import filesizeformat
from django.urls import reverse
from django.utils.cache import add_never_cache_headers
from django.utils.http import content_disposition_header
from django.views import View

from turnout.content.access import Denial, find_certificate_denial, has_attended
from turnout.content.base_views import FollowUpPageView
from turnout.content.certificates import render_certificate
from turnout.content.file_types import get_file_type
from turnout.content.models import ContentItem, ContentKind
from turnout.content.sample_links import get_sample_event
from turnout.content.selectors import filter_visible_items
from turnout.events.models import AttendanceMode

SAMPLE_NAME = "Alex Morgan"


class ContentRow(NamedTuple):
    title: str
    detail: str
    url: str
    icon: str
    is_download: bool


def build_download(content: bytes, *, file_name: str, mime_type: str) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        content, content_type=mime_type, headers={"Content-Disposition": disposition}
    )


class ContentPageView(FollowUpPageView):
    title = "Slides and links"

    def get(self, request: HttpRequest) -> HttpResponse:
        if denial := self.find_denial():
            return self.render_denial(denial)
        items = filter_visible_items(event=self.event, has_attended=has_attended(self.attendee))
        rows = [self._build_row(item) for item in items]
        return self.render_page("content/items.html", title=self.title, rows=rows)

    def _build_row(self, item: ContentItem) -> ContentRow:
        icon = "presentation" if item.kind == ContentKind.PRESENTATION else "link"
        if item.file_url:
            host = urlsplit(item.file_url).hostname or ""
            return ContentRow(item.title, host, item.file_url, icon, is_download=False)
        detail = (
            f"{get_file_type(str(item.file_name)).label} · {filesizeformat(item.byte_count or 0)}"
        )
        url = reverse("portal-content-file", args=[self.attendee.portal_token, item.id])
        return ContentRow(item.title, detail, url, icon, is_download=True)


class ContentFileView(FollowUpPageView):
    title = ContentPageView.title

    def get(self, request: HttpRequest, item_id: UUID) -> HttpResponse:
        if denial := self.find_denial():
            return self.render_denial(denial)
        items = filter_visible_items(event=self.event, has_attended=has_attended(self.attendee))
        item = get_object_or_404(items, id=item_id, file_url=None)
        file_name = str(item.file_name)
        with item.file.open() as file:
            return build_download(
                file.read(), file_name=file_name, mime_type=get_file_type(file_name).mime_type
            )


class CertificateView(FollowUpPageView):
    title = "Your certificate"

    def find_denial(self) -> Denial | None:
        return find_certificate_denial(self.attendee)

    def get(self, request: HttpRequest) -> HttpResponse:
        if denial := self.find_denial():
            return self.render_denial(denial)
        is_at_venue = self.attendee.check_ins.filter(is_first_admission=True).exists()
        mode = AttendanceMode.IN_PERSON if is_at_venue else AttendanceMode.VIRTUAL
        content = render_certificate(event=self.event, name=self.attendee.full_name, mode=mode)
        return build_download(content, file_name="certificate.pdf", mime_type="application/pdf")


class CertificateSamplePdfView(View):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        event = get_sample_event(token)
        content = render_certificate(event=event, name=SAMPLE_NAME, mode=event.attendance_modes[0])
        response = HttpResponse(content, content_type="application/pdf")
        add_never_cache_headers(response)
        return response

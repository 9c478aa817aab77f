from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.content import services
from turnout.content.file_types import FILE_TYPES_BY_SUFFIX
from turnout.content.sample_links import build_sample_url
from turnout.content.selectors import filter_listed_items, get_certificate
from turnout.content.serializers import (
    CertificateSampleSerializer,
    CertificateSettingsSerializer,
    ContentItemChangesSerializer,
    EventContentSerializer,
    NewContentItemSerializer,
)
from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, Event


def build_content_response(event: Event, *, status: int = 200) -> Response:
    content = {
        "items": filter_listed_items(event),
        "certificate": get_certificate(event),
        "max_file_byte_count": services.MAX_FILE_BYTE_COUNT,
        "file_suffixes": list(FILE_TYPES_BY_SUFFIX),
    }
    return Response(EventContentSerializer(content).data, status=status)


class ContentView(EventView):
    roles = {"GET": OWNER_ROLES, "POST": OWNER_ROLES}

    @extend_schema(responses=EventContentSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return build_content_response(self.event)

    @extend_schema(request=NewContentItemSerializer, responses={201: EventContentSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, NewContentItemSerializer)
        if "file_url" in body:
            services.create_link_item(event=self.event, **body)
        else:
            services.create_file_item(event=self.event, **body)
        return build_content_response(self.event, status=201)


class ContentItemView(EventView):
    roles = {"PATCH": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=ContentItemChangesSerializer, responses=EventContentSerializer)
    def patch(self, request: Request, event_id: UUID, item_id: UUID) -> Response:
        body = validate_body(request, ContentItemChangesSerializer)
        services.update_item(event=self.event, item_id=item_id, **body)
        return build_content_response(self.event)

    @extend_schema(responses={200: EventContentSerializer})
    def delete(self, request: Request, event_id: UUID, item_id: UUID) -> Response:
        services.delete_item(event=self.event, item_id=item_id)
        return build_content_response(self.event)


class CertificateSettingsView(EventView):
    roles = {"PATCH": OWNER_ROLES}

    @extend_schema(request=CertificateSettingsSerializer, responses=EventContentSerializer)
    def patch(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, CertificateSettingsSerializer)
        services.update_certificate(event=self.event, **body)
        return build_content_response(self.event)


class CertificateSampleView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=CertificateSampleSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return a link to the certificate as a PDF, with a sample name."""
        return Response({"url": build_sample_url(self.event)})

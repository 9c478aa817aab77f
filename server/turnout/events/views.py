import base64
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.accounts.authentication import get_user
from turnout.attendees.counts import count_attendees_by_event
from turnout.core.exports import FileSerializer
from turnout.core.qr_codes import render_qr_png
from turnout.core.serializers import validate_body
from turnout.events import services
from turnout.events.base_views import EventView
from turnout.events.erasure import erase_event
from turnout.events.models import ALL_ROLES, OWNER_ROLES, Membership
from turnout.events.selectors import get_membership, list_memberships
from turnout.events.serializers import (
    EventChangesSerializer,
    EventDeletionSerializer,
    EventInputSerializer,
    EventSerializer,
    serialize_event,
)


def serialize_events(memberships: list[Membership]) -> list[dict[str, Any]]:
    counts = count_attendees_by_event([membership.event_id for membership in memberships])
    return [
        serialize_event(membership=membership, counts=counts[membership.event_id])
        for membership in memberships
    ]


def build_event_response(membership: Membership, *, status: int = 200) -> Response:
    return Response(serialize_events([membership])[0], status=status)


class EventListView(APIView):
    @extend_schema(responses=EventSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(serialize_events(list_memberships(user=get_user(request))))

    @extend_schema(request=EventInputSerializer, responses={201: EventSerializer})
    def post(self, request: Request) -> Response:
        """Create a draft. With no ticket type it gets a free one per attendance mode."""
        user = get_user(request)
        event = services.create_event(owner=user, **validate_body(request, EventInputSerializer))
        return build_event_response(get_membership(user=user, event_id=event.id), status=201)


class EventDetailView(EventView):
    roles = {"GET": ALL_ROLES, "PATCH": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(responses=EventSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return build_event_response(self.membership)

    @extend_schema(request=EventChangesSerializer, responses=EventSerializer)
    def patch(self, request: Request, event_id: UUID) -> Response:
        services.update_event(event=self.event, **validate_body(request, EventChangesSerializer))
        return build_event_response(self.membership)

    @extend_schema(responses={200: EventDeletionSerializer})
    def delete(self, request: Request, event_id: UUID) -> Response:
        """Delete the event, or archive it if it has records to keep."""
        return Response({"is_deleted": services.delete_event(event=self.event)})


class EventPublishView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=EventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        services.publish_event(event=self.event)
        return build_event_response(self.membership)


class EventArchiveView(EventView):
    roles = {"POST": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=None, responses=EventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        services.archive_event(event=self.event)
        return build_event_response(self.membership)

    @extend_schema(responses={200: EventSerializer})
    def delete(self, request: Request, event_id: UUID) -> Response:
        """Take the event out of the archive."""
        services.restore_event(event=self.event)
        return build_event_response(self.membership)


class EventErasureView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=EventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Delete an archived event's personal data for good, and remove its team."""
        erase_event(event=self.event)
        return build_event_response(self.membership)


class RegistrationQrCodeView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=FileSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the QR code of the registration page as a PNG, for posters."""
        return Response(
            {
                "file_name": "registration-qr-code.png",
                "mime_type": "image/png",
                "content_base64": base64.b64encode(render_qr_png(self.event.public_url)).decode(),
            }
        )

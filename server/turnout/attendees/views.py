from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.attendees import services
from turnout.attendees.exports import export_attendees
from turnout.attendees.feed import FeedCursor, read_attendee_rows, read_feed_page
from turnout.attendees.models import Attendee, AttendeeSource
from turnout.attendees.serializers import (
    AttendeeChangesSerializer,
    AttendeeSerializer,
    FeedPageSerializer,
    FeedQuerySerializer,
    NewAttendeeSerializer,
)
from turnout.core.exports import FileSerializer
from turnout.core.renderers import JSONRenderer
from turnout.core.serializers import validate_body, validate_query
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, TEAM_ROLES


def build_attendee_response(attendee: Attendee, *, status: int = 200) -> Response:
    return Response(read_attendee_rows([attendee.id])[attendee.id], status=status)


class AttendeeListView(EventView):
    roles = {"GET": TEAM_ROLES, "POST": TEAM_ROLES}
    # Feed rows already have their JSON names.
    renderer_classes = [JSONRenderer]

    @extend_schema(
        parameters=[FeedQuerySerializer],
        responses=FeedPageSerializer,
        operation_id="events_attendees_feed",
    )
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the attendees that changed after `cursor`, deleted ones included."""
        cursor = validate_query(request, FeedQuerySerializer).get("cursor", FeedCursor())
        return Response(read_feed_page(event=self.event, cursor=cursor))

    @extend_schema(request=NewAttendeeSerializer, responses={201: AttendeeSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, NewAttendeeSerializer)
        attendee = services.register_attendee(
            event=self.event, source=AttendeeSource.MANUAL, **body
        )
        return build_attendee_response(attendee, status=201)


class AttendeeExportView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=FileSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(export_attendees(event=self.event))


class AttendeeDetailView(EventView):
    roles = {"PATCH": TEAM_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=AttendeeChangesSerializer, responses=AttendeeSerializer)
    def patch(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        body = validate_body(request, AttendeeChangesSerializer)
        attendee = services.update_attendee(event=self.event, attendee_id=attendee_id, **body)
        return build_attendee_response(attendee)

    @extend_schema(responses={200: AttendeeSerializer})
    def delete(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Soft-delete the attendee and return the tombstone."""
        attendee = services.delete_attendee(event=self.event, attendee_id=attendee_id)
        return build_attendee_response(attendee)


class AttendeeRegistrationView(EventView):
    roles = {"POST": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=None, responses=AttendeeSerializer)
    def post(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Give a seat to an invited or cancelled attendee, and send the pass."""
        attendee = services.confirm_registration(event=self.event, attendee_id=attendee_id)
        return build_attendee_response(attendee)

    @extend_schema(responses={200: AttendeeSerializer})
    def delete(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Cancel the registration and release the seat."""
        attendee = services.cancel_attendee(event=self.event, attendee_id=attendee_id)
        return build_attendee_response(attendee)


class PassReissueView(EventView):
    roles = {"POST": TEAM_ROLES}

    @extend_schema(request=None, responses=AttendeeSerializer)
    def post(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        attendee = services.reissue_pass(event=self.event, attendee_id=attendee_id)
        return build_attendee_response(attendee)

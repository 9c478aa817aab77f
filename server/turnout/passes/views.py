from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.attendees.selectors import get_attendee
from turnout.core.errors import ConflictError
from turnout.core.serializers import validate_body, validate_query
from turnout.events.base_views import EventView
from turnout.events.models import TEAM_ROLES, Event
from turnout.passes.badges import has_badge
from turnout.passes.batches import filter_badge_holders, request_badge_batch
from turnout.passes.links import build_badge_links
from turnout.passes.models import BadgeBatch
from turnout.passes.serializers import (
    BadgeLinksSerializer,
    BadgeOptionsSerializer,
    BadgeOverviewSerializer,
)


def build_overview_response(event: Event, *, status: int = 200) -> Response:
    overview = {
        "badge_count": filter_badge_holders(event).count(),
        "batch": BadgeBatch.objects.filter(event=event).defer("attendee_ids", "content").first(),
    }
    return Response(BadgeOverviewSerializer(overview).data, status=status)


class BadgeLinksView(EventView):
    roles = {"GET": TEAM_ROLES}

    @extend_schema(parameters=[BadgeOptionsSerializer], responses=BadgeLinksSerializer)
    def get(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Return expiring links that open only this attendee's badge."""
        size = validate_query(request, BadgeOptionsSerializer)["size"]
        attendee = get_attendee(event=self.event, attendee_id=attendee_id)
        if not has_badge(attendee):
            raise ConflictError("no_badge", f"Attendee {attendee.id} is cancelled or virtual.")
        return Response(build_badge_links(attendee, size=size))


class BadgeBatchView(EventView):
    roles = {"GET": TEAM_ROLES, "POST": TEAM_ROLES}

    @extend_schema(responses=BadgeOverviewSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return build_overview_response(self.event)

    @extend_schema(request=BadgeOptionsSerializer, responses={202: BadgeOverviewSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Start rendering one PDF of all badges, in place of any earlier one."""
        request_badge_batch(event=self.event, **validate_body(request, BadgeOptionsSerializer))
        return build_overview_response(self.event, status=202)

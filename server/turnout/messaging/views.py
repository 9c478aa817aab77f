from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, TEAM_ROLES
from turnout.messaging import passes, serializers


class PassResendView(EventView):
    roles = {"POST": TEAM_ROLES}

    @extend_schema(request=None, responses=serializers.ResentPassSerializer)
    def post(self, request: Request, event_id: UUID, attendee_id: UUID) -> Response:
        """Send the attendee's link again: by email, or by SMS if they have only a phone number."""
        return Response({"channel": passes.resend_pass(event=self.event, attendee_id=attendee_id)})


class LinksResendView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=serializers.ResentLinksSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Send their link again to every seat holder who has not attended."""
        return Response({"recipient_count": passes.resend_links(event=self.event)})

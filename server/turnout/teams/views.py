from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.teams import services
from turnout.teams.serializers import (
    MemberInvitationSerializer,
    MemberRoleSerializer,
    MemberSerializer,
)


class MemberListView(EventView):
    roles = {"GET": OWNER_ROLES, "POST": OWNER_ROLES}

    @extend_schema(responses=MemberSerializer(many=True))
    def get(self, request: Request, event_id: UUID) -> Response:
        memberships = (
            self.event.memberships.filter_active()
            .select_related("user", "sponsor")
            .prefetch_related("user__device_tokens")
            .order_by("created_at")
        )
        return Response(MemberSerializer(memberships, many=True).data)

    @extend_schema(request=MemberInvitationSerializer, responses={201: MemberSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Add a member by email address and send the invitation."""
        body = validate_body(request, MemberInvitationSerializer)
        membership = services.invite_member(inviter=self.membership, **body)
        return Response(MemberSerializer(membership).data, status=201)


class MemberDetailView(EventView):
    roles = {"PUT": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=MemberRoleSerializer, responses=MemberSerializer)
    def put(self, request: Request, event_id: UUID, membership_id: UUID) -> Response:
        """Change the member's role."""
        body = validate_body(request, MemberRoleSerializer)
        membership = services.change_role(event=self.event, membership_id=membership_id, **body)
        return Response(MemberSerializer(membership).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, membership_id: UUID) -> Response:
        """Remove the member. Scans that their phone decided before now are still accepted."""
        services.remove_member(event=self.event, membership_id=membership_id)
        return Response(status=204)

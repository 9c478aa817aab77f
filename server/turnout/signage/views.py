from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.serializers import Serializer
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES, Event
from turnout.signage.selectors import get_display_url
from turnout.signage.services import revoke_link


class SignageSerializer(Serializer):
    display_url = serializers.CharField(allow_null=True, help_text="Null without signageEnabled.")
    is_feed_configured = serializers.BooleanField()


def build_signage_response(event: Event) -> Response:
    return Response(
        {"display_url": get_display_url(event), "is_feed_configured": bool(settings.SIGNAGE_FEED)}
    )


class SignageView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=SignageSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return build_signage_response(self.event)


class SignageRevokeView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=SignageSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Replace the display link, and close the displays that use the old one."""
        revoke_link(event=self.event)
        return build_signage_response(self.event)

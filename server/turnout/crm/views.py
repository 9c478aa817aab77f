from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.crm.selectors import filter_crm_deliveries, get_crm_status
from turnout.crm.serializers import CrmStatusSerializer
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.webhooks.outbox import retry_deliveries


class CrmStatusView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=CrmStatusSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(CrmStatusSerializer(get_crm_status(self.event)).data)


class CrmRetryView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses=CrmStatusSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Retry each delivery whose last attempt failed."""
        retry_deliveries(filter_crm_deliveries(self.event))
        return Response(CrmStatusSerializer(get_crm_status(self.event)).data)

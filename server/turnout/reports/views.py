from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.exports import FileSerializer
from turnout.core.serializers import validate_query
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.reports.exports import export_part
from turnout.reports.report import Report
from turnout.reports.serializers import ReportExportQuerySerializer, ReportSerializer


class ReportView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=ReportSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(ReportSerializer(Report(self.event)).data)


class ReportExportView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(parameters=[ReportExportQuerySerializer], responses=FileSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return one part of the report as a CSV file."""
        query = validate_query(request, ReportExportQuerySerializer)
        return Response(export_part(event=self.event, **query))

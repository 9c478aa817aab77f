from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.attendees.models import AttendeeStatus
from turnout.core.renderers import JSONRenderer
from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.imports.plans import plan_import
from turnout.imports.results import build_result
from turnout.imports.serializers import ImportResultSerializer, ImportSerializer
from turnout.imports.services import ImportOptions, import_attendees
from turnout.imports.uploads import parse_upload


class ImportView(EventView):
    roles = {"POST": OWNER_ROLES}
    # The result already has its JSON names.
    renderer_classes = [JSONRenderer]

    @extend_schema(request=ImportSerializer, responses=ImportResultSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Preview a CSV file, or create its valid rows as attendees, all or none."""
        body = validate_body(request, ImportSerializer)
        upload = parse_upload(
            event=self.event,
            content=body["content_base64"],
            column_mapping=body.get("column_mapping"),
            ticket_type_mapping=body.get("ticket_type_mapping"),
            default_ticket_type_id=body.get("default_ticket_type_id"),
        )
        if body["dry_run"]:
            plan = plan_import(event=self.event, upload=upload)
        else:
            options = ImportOptions(
                is_registered=body.get("status") == AttendeeStatus.REGISTERED,
                is_paid=body.get("mark_paid", False),
                sends_messages=body.get("send_invitations", False),
            )
            plan = import_attendees(event=self.event, upload=upload, options=options)
        result = build_result(
            file_name=body["file_name"], upload=upload, plan=plan, is_applied=not body["dry_run"]
        )
        return Response(result)

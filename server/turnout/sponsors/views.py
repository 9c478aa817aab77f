from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.exports import FileSerializer, build_csv_file
from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.sponsors import leads, services
from turnout.sponsors.delivery import request_lead_delivery
from turnout.sponsors.exports import LEAD_HEADER, build_lead_rows
from turnout.sponsors.operations import REP_ROLES
from turnout.sponsors.selectors import (
    get_represented_sponsor,
    get_sponsor,
    list_sponsor_leads,
    summarize_sponsors,
)
from turnout.sponsors.serializers import (
    LeadCaptureSerializer,
    LeadListSerializer,
    LeadNotesSerializer,
    LeadSerializer,
    SponsorInputSerializer,
    SponsorSerializer,
)


class SponsorListView(EventView):
    roles = {"GET": OWNER_ROLES, "POST": OWNER_ROLES}

    @extend_schema(responses=SponsorSerializer(many=True))
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(SponsorSerializer(summarize_sponsors(self.event), many=True).data)

    @extend_schema(request=SponsorInputSerializer, responses={201: SponsorSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, SponsorInputSerializer)
        sponsor = services.create_sponsor(event=self.event, **body)
        [summary] = [item for item in summarize_sponsors(self.event) if item["id"] == sponsor.id]
        return Response(SponsorSerializer(summary).data, status=201)


class SponsorDetailView(EventView):
    roles = {"PUT": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=SponsorInputSerializer, responses={204: None})
    def put(self, request: Request, event_id: UUID, sponsor_id: UUID) -> Response:
        sponsor = get_sponsor(event=self.event, sponsor_id=sponsor_id)
        services.update_sponsor(sponsor=sponsor, **validate_body(request, SponsorInputSerializer))
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, sponsor_id: UUID) -> Response:
        """Delete the sponsor with its leads, and remove its reps from the event."""
        services.delete_sponsor(sponsor=get_sponsor(event=self.event, sponsor_id=sponsor_id))
        return Response(status=204)


class LeadDeliveryView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, event_id: UUID, sponsor_id: UUID) -> Response:
        """Queue an email of all the sponsor's leads to its contact address."""
        request_lead_delivery(sponsor=get_sponsor(event=self.event, sponsor_id=sponsor_id))
        return Response(status=204)


class LeadListView(EventView):
    roles = {"GET": REP_ROLES, "POST": REP_ROLES}

    @extend_schema(responses=LeadListSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the leads of the caller's sponsor, latest first."""
        sponsor = get_represented_sponsor(self.membership)
        lead_list = {"sponsor_name": sponsor.name, "leads": list_sponsor_leads(sponsor)}
        return Response(LeadListSerializer(lead_list).data)

    @extend_schema(request=LeadCaptureSerializer, responses=LeadSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Return the lead for a scanned badge, creating it on the first scan."""
        body = validate_body(request, LeadCaptureSerializer)
        return Response(LeadSerializer(leads.capture_lead(membership=self.membership, **body)).data)


class LeadDetailView(EventView):
    roles = {"PUT": REP_ROLES}

    @extend_schema(request=LeadNotesSerializer, responses=LeadSerializer)
    def put(self, request: Request, event_id: UUID, lead_id: UUID) -> Response:
        body = validate_body(request, LeadNotesSerializer)
        lead = leads.update_lead(membership=self.membership, lead_id=lead_id, **body)
        return Response(LeadSerializer(lead).data)


class LeadExportView(EventView):
    roles = {"GET": REP_ROLES}

    @extend_schema(responses=FileSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        sponsor = get_represented_sponsor(self.membership)
        rows = build_lead_rows(self.event, list_sponsor_leads(sponsor))
        file_name = f"{sponsor.name} leads"
        return Response(build_csv_file(file_name=file_name, header=LEAD_HEADER, rows=rows))

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.agenda import services
from turnout.agenda.selectors import get_agenda
from turnout.agenda.serializers import (
    AgendaSerializer,
    AnnouncementInputSerializer,
    AnnouncementSerializer,
    SessionInputSerializer,
    SessionSerializer,
    SpeakerInputSerializer,
    SpeakerSerializer,
)
from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import ALL_ROLES, OWNER_ROLES


class AgendaView(EventView):
    roles = {"GET": ALL_ROLES}

    @extend_schema(responses=AgendaSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(AgendaSerializer(get_agenda(self.event)).data)


class SessionListView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=SessionInputSerializer, responses={201: SessionSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Add a session. It may overlap another one in the same room."""
        fields = validate_body(request, SessionInputSerializer)
        session = services.create_session(event=self.event, **fields)
        return Response(SessionSerializer(session).data, status=201)


class SessionDetailView(EventView):
    roles = {"PATCH": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=SessionInputSerializer, responses=SessionSerializer)
    def patch(self, request: Request, event_id: UUID, session_id: UUID) -> Response:
        fields = validate_body(request, SessionInputSerializer)
        session = services.update_session(event=self.event, session_id=session_id, **fields)
        return Response(SessionSerializer(session).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, session_id: UUID) -> Response:
        services.delete_session(event=self.event, session_id=session_id)
        return Response(status=204)


class SpeakerListView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=SpeakerInputSerializer, responses={201: SpeakerSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        fields = validate_body(request, SpeakerInputSerializer)
        speaker = services.create_speaker(event=self.event, **fields)
        return Response(SpeakerSerializer(speaker).data, status=201)


class SpeakerDetailView(EventView):
    roles = {"PATCH": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=SpeakerInputSerializer, responses=SpeakerSerializer)
    def patch(self, request: Request, event_id: UUID, speaker_id: UUID) -> Response:
        fields = validate_body(request, SpeakerInputSerializer)
        speaker = services.update_speaker(event=self.event, speaker_id=speaker_id, **fields)
        return Response(SpeakerSerializer(speaker).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, speaker_id: UUID) -> Response:
        """Delete the speaker and their photo. Their sessions stay."""
        services.delete_speaker(event=self.event, speaker_id=speaker_id)
        return Response(status=204)


class AnnouncementListView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=AnnouncementInputSerializer, responses={201: AnnouncementSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Post to the team, attendee pages, opted-in devices and, with `toSignage`, displays."""
        fields = validate_body(request, AnnouncementInputSerializer)
        announcement = services.post_announcement(event=self.event, **fields)
        return Response(AnnouncementSerializer(announcement).data, status=201)


class AnnouncementDetailView(EventView):
    roles = {"DELETE": OWNER_ROLES}

    @extend_schema(responses={204: None})
    def delete(self, request: Request, event_id: UUID, announcement_id: UUID) -> Response:
        services.delete_announcement(event=self.event, announcement_id=announcement_id)
        return Response(status=204)

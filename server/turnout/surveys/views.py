from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from turnout.core.serializers import validate_body
from turnout.events.base_views import EventView
from turnout.events.models import OWNER_ROLES
from turnout.surveys import services
from turnout.surveys.serializers import (
    SurveyOrderSerializer,
    SurveyQuestionInputSerializer,
    SurveySerializer,
    serialize_survey,
)


class SurveyView(EventView):
    roles = {"GET": OWNER_ROLES}

    @extend_schema(responses=SurveySerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return the organizer's own questions, which follow the NPS question."""
        return Response(serialize_survey(self.event))


class QuestionListView(EventView):
    roles = {"POST": OWNER_ROLES}

    @extend_schema(request=SurveyQuestionInputSerializer, responses={201: SurveySerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, SurveyQuestionInputSerializer)
        services.create_question(event=self.event, **body)
        return Response(serialize_survey(self.event), status=201)


class QuestionDetailView(EventView):
    roles = {"PUT": OWNER_ROLES, "DELETE": OWNER_ROLES}

    @extend_schema(request=SurveyQuestionInputSerializer, responses=SurveySerializer)
    def put(self, request: Request, event_id: UUID, question_id: UUID) -> Response:
        body = validate_body(request, SurveyQuestionInputSerializer)
        services.update_question(event=self.event, question_id=question_id, **body)
        return Response(serialize_survey(self.event))

    @extend_schema(responses={200: SurveySerializer})
    def delete(self, request: Request, event_id: UUID, question_id: UUID) -> Response:
        """Take the question off the survey. Its answers stay in the report."""
        services.remove_question(event=self.event, question_id=question_id)
        return Response(serialize_survey(self.event))


class QuestionOrderView(EventView):
    roles = {"PUT": OWNER_ROLES}

    @extend_schema(request=SurveyOrderSerializer, responses=SurveySerializer)
    def put(self, request: Request, event_id: UUID) -> Response:
        body = validate_body(request, SurveyOrderSerializer)
        services.reorder_questions(event=self.event, **body)
        return Response(serialize_survey(self.event))

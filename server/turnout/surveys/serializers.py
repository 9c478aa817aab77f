from typing import Any

from rest_framework import serializers

from turnout.core.errors import InvalidFieldError
from turnout.core.serializers import LineField, Serializer
from turnout.events.models import Event
from turnout.surveys.models import QuestionKind
from turnout.surveys.selectors import count_answers, filter_responses, list_active_questions
from turnout.surveys.services import MAX_QUESTION_COUNT

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 8


class SurveyQuestionInputSerializer(Serializer):
    kind = serializers.ChoiceField(QuestionKind.choices)
    text = LineField(max_length=200)
    options = serializers.ListField(
        child=LineField(max_length=80),
        max_length=MAX_OPTION_COUNT,
        required=False,
        help_text="Two or more distinct options for a choice question. Ignored for other kinds.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] != QuestionKind.CHOICE:
            return {**attrs, "options": []}
        options = attrs.get("options", [])
        if len(options) < MIN_OPTION_COUNT or len(set(options)) < len(options):
            raise InvalidFieldError(
                field="options",
                code="invalid_options",
                message=f"options must have at least {MIN_OPTION_COUNT} entries, all distinct.",
            )
        return attrs


class SurveyOrderSerializer(Serializer):
    question_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_QUESTION_COUNT
    )


class SurveyQuestionSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(QuestionKind.choices)
    text = serializers.CharField()
    options = serializers.ListField(child=serializers.CharField())
    chosen_options = serializers.ListField(
        child=serializers.CharField(), help_text="The options that an edit must keep."
    )
    answer_count = serializers.IntegerField()


class SurveySerializer(Serializer):
    response_count = serializers.IntegerField()
    max_question_count = serializers.IntegerField()
    questions = SurveyQuestionSerializer(many=True)


def serialize_survey(event: Event) -> dict[str, Any]:
    questions = list_active_questions(event)
    counts = count_answers(event=event, questions=questions)
    return {
        "response_count": filter_responses(event).count(),
        "max_question_count": MAX_QUESTION_COUNT,
        "questions": [
            {
                "id": question.id,
                "kind": question.kind,
                "text": question.text,
                "options": question.options,
                "chosen_options": [
                    option for option in question.options if counts[question.answer_key][option]
                ],
                "answer_count": counts[question.answer_key].total(),
            }
            for question in questions
        ],
    }

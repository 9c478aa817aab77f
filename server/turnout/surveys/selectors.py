from collections import Counter, defaultdict

from django.db.models import Case, Count, Expression, QuerySet, Value, When
from django.db.models.fields.json import KeyTextTransform

from turnout.attendees.models import Attendee
from turnout.events.models import Event
from turnout.surveys.models import QuestionKind, SurveyQuestion, SurveyResponse


def filter_responses(event: Event) -> QuerySet[SurveyResponse]:
    """Return the responses that count: those of every attendee who is not deleted."""
    # Excluding the few deleted attendees costs less than joining all the others.
    deleted_attendees = event.attendees.filter(deleted_at__isnull=False)
    return event.survey_responses.exclude(attendee__in=deleted_attendees)


def find_response(attendee: Attendee) -> SurveyResponse | None:
    return SurveyResponse.objects.filter(attendee=attendee).first()


def list_active_questions(event: Event) -> list[SurveyQuestion]:
    return list(event.survey_questions.filter(removed_at=None))


def count_answers(*, event: Event, questions: list[SurveyQuestion]) -> dict[str, Counter[str]]:
    """Count the answers by `answer_key` and value. Text answers all count under the value ""."""
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    if not questions:
        return counts
    keys = [question.answer_key for question in questions]
    # One row for each distinct combination of answers, so that the responses are read only once.
    rows = filter_responses(event).values_list(*map(_build_answer_expression, questions))
    for *values, response_count in rows.annotate(response_count=Count("*")):
        for key, value in zip(keys, values, strict=True):
            if value is not None:
                counts[key][value] += response_count
    return counts


def _build_answer_expression(question: SurveyQuestion) -> Expression:
    """Return the value under which a response counts, which is null if it skipped `question`."""
    if question.kind == QuestionKind.TEXT:
        return Case(When(answers__has_key=question.answer_key, then=Value("")))
    return KeyTextTransform(question.answer_key, "answers")

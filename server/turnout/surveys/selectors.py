from collections import Counter, defaultdict

from django.db import connection
from django.db.models import QuerySet

from turnout.attendees.models import Attendee
from turnout.events.models import Event
from turnout.surveys.models import QuestionKind, SurveyQuestion, SurveyResponse

# The ORM cannot join a set-returning function such as jsonb_each_text.
COUNT_ANSWERS_SQL = """
    SELECT answer.key, CASE WHEN answer.key = ANY(%s) THEN '' ELSE answer.value END, count(*)
    FROM ({responses}) AS response, jsonb_each_text(response.answers) AS answer
    GROUP BY 1, 2
"""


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
    text_keys = [item.answer_key for item in questions if item.kind == QuestionKind.TEXT]
    responses_sql, parameters = filter_responses(event).values("answers").query.sql_with_params()
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    with connection.cursor() as cursor:
        cursor.execute(COUNT_ANSWERS_SQL.format(responses=responses_sql), [text_keys, *parameters])
        for answer_key, value, count in cursor.fetchall():
            counts[answer_key][value] = count
    return counts

"""Survey writes. Each holds the event's lock, so no answer is stored against a stale question."""

from collections import Counter
from uuid import UUID

from django.http import QueryDict
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.core.errors import ConflictError, NotFoundError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.surveys.forms import SurveyForm
from turnout.surveys.models import SurveyQuestion, SurveyResponse
from turnout.surveys.selectors import count_answers, find_response, list_active_questions

MAX_QUESTION_COUNT = 10


def create_question(*, event: Event, kind: str, text: str, options: list[str]) -> SurveyQuestion:
    with lock_event(event.id):
        questions = list_active_questions(event)
        if len(questions) >= MAX_QUESTION_COUNT:
            raise ConflictError(
                "too_many_questions",
                f"A survey has at most {MAX_QUESTION_COUNT} questions.",
                {"limit": MAX_QUESTION_COUNT},
            )
        position = questions[-1].position + 1 if questions else 0
        return event.survey_questions.create(
            kind=kind, text=text, options=options, position=position
        )


def update_question(
    *, event: Event, question_id: UUID, kind: str, text: str, options: list[str]
) -> None:
    """Edit a question. An answered one keeps its kind and every option that someone chose."""
    with lock_event(event.id):
        question = _get_question(event, question_id)
        answer_counts = _count_question_answers(event, question)
        removed_options = set(question.options) - set(options)
        if (answer_counts and kind != question.kind) or removed_options & answer_counts.keys():
            raise ConflictError(
                "question_answered",
                f"Question {question_id} has answers: its kind and chosen options cannot change.",
            )
        question.kind, question.text, question.options = kind, text, options
        question.save()


def remove_question(*, event: Event, question_id: UUID) -> None:
    """Take a question off the survey. Its answers stay in the report."""
    with lock_event(event.id):
        question = _get_question(event, question_id)
        if _count_question_answers(event, question):
            question.removed_at = timezone.now()
            question.save()
        else:
            question.delete()


def reorder_questions(*, event: Event, question_ids: list[UUID]) -> None:
    with lock_event(event.id):
        questions = list_active_questions(event)
        if sorted(question_ids) != sorted(question.id for question in questions):
            raise ConflictError(
                "survey_changed", "questionIds must list each of the survey's questions once."
            )
        for question in questions:
            question.position = question_ids.index(question.id)
        SurveyQuestion.objects.bulk_update(questions, ["position"])


def submit_response(*, attendee: Attendee, data: QueryDict) -> SurveyForm:
    """Validate `data` and store it as the attendee's only response. Return the bound form."""
    with lock_event(attendee.event_id):
        form = SurveyForm(questions=list_active_questions(attendee.event), data=data)
        if form.is_valid():
            response = find_response(attendee) or SurveyResponse(
                event=attendee.event, attendee=attendee
            )
            # The merge keeps earlier answers to questions that have since been removed.
            answers = response.answers | form.get_answers()
            response.answers = {key: value for key, value in answers.items() if value}
            response.nps_score = form.cleaned_data["nps_score"]
            response.submitted_at = timezone.now()
            response.save()
    return form


def _get_question(event: Event, question_id: UUID) -> SurveyQuestion:
    try:
        return event.survey_questions.get(id=question_id, removed_at=None)
    except SurveyQuestion.DoesNotExist:
        raise NotFoundError("not_found", f"Question {question_id} was not found.") from None


def _count_question_answers(event: Event, question: SurveyQuestion) -> Counter[str]:
    return count_answers(event=event, questions=[question])[question.answer_key]

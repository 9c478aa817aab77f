"""The Net Promoter Score, and the answers to the organizer's own questions."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.db.models import Count
from django.db.models.fields.json import KeyTextTransform

from turnout.events.models import Event
from turnout.surveys.models import NPS_SCORES, QuestionKind, SurveyQuestion
from turnout.surveys.selectors import count_answers, filter_responses

MIN_NPS_RESPONSE_COUNT = 5
MIN_PASSIVE_SCORE = 7
MIN_PROMOTER_SCORE = 9
RECENT_TEXT_COUNT = 20


@dataclass(frozen=True)
class NpsDistribution:
    # Indexed by score, from 0 to 10.
    score_counts: Sequence[int]

    @property
    def detractor_count(self) -> int:
        return sum(self.score_counts[:MIN_PASSIVE_SCORE])

    @property
    def passive_count(self) -> int:
        return sum(self.score_counts[MIN_PASSIVE_SCORE:MIN_PROMOTER_SCORE])

    @property
    def promoter_count(self) -> int:
        return sum(self.score_counts[MIN_PROMOTER_SCORE:])


@dataclass(frozen=True)
class Nps:
    response_count: int
    # Both are None below `min_response_count`.
    score: int | None
    distribution: NpsDistribution | None
    min_response_count: int = MIN_NPS_RESPONSE_COUNT


@dataclass(frozen=True)
class AnswerCount:
    value: str
    count: int


@dataclass(frozen=True)
class QuestionResult:
    id: UUID
    kind: str
    text: str
    is_removed: bool
    answer_count: int
    average_rating: float | None
    value_counts: list[AnswerCount]
    recent_texts: list[str]


def compute_nps(score_counts: Sequence[int]) -> Nps:
    response_count = sum(score_counts)
    if response_count < MIN_NPS_RESPONSE_COUNT:
        return Nps(response_count, score=None, distribution=None)
    distribution = NpsDistribution(score_counts)
    difference = distribution.promoter_count - distribution.detractor_count
    # ROUND_HALF_UP rounds a half away from zero, whereas round() rounds it to the even number.
    score = (Decimal(100 * difference) / response_count).to_integral_value(ROUND_HALF_UP)
    return Nps(response_count, int(score), distribution)


def measure_nps(event: Event) -> Nps:
    counts = dict(filter_responses(event).values_list("nps_score").annotate(count=Count("*")))
    return compute_nps([counts.get(score, 0) for score in NPS_SCORES])


def list_reported_questions(event: Event) -> list[SurveyQuestion]:
    """Return the survey's questions in order, followed by the removed ones."""
    return sorted(event.survey_questions.all(), key=lambda item: item.removed_at is not None)


def summarize_questions(event: Event) -> list[QuestionResult]:
    questions = list_reported_questions(event)
    counts = count_answers(event=event, questions=questions)
    return [_summarize_question(event, item, counts[item.answer_key]) for item in questions]


def _summarize_question(
    event: Event, question: SurveyQuestion, counts: Counter[str]
) -> QuestionResult:
    answer_count = counts.total()
    average_rating = None
    if question.kind == QuestionKind.RATING and answer_count:
        average_rating = sum(int(value) * count for value, count in counts.items()) / answer_count
    has_texts = question.kind == QuestionKind.TEXT and answer_count > 0
    return QuestionResult(
        id=question.id,
        kind=question.kind,
        text=question.text,
        is_removed=question.removed_at is not None,
        answer_count=answer_count,
        average_rating=average_rating,
        value_counts=[AnswerCount(value, counts[value]) for value in question.allowed_values],
        recent_texts=_list_recent_texts(event, question) if has_texts else [],
    )


def _list_recent_texts(event: Event, question: SurveyQuestion) -> list[str]:
    responses = filter_responses(event).filter(answers__has_key=question.answer_key)
    texts = responses.values_list(KeyTextTransform(question.answer_key, "answers"), flat=True)
    return list(texts.order_by("-submitted_at")[:RECENT_TEXT_COUNT])

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.core.models import UUIDModel
from turnout.events.models import Event

NPS_SCORES = range(11)
RATINGS = range(1, 6)


class QuestionKind(models.TextChoices):
    RATING = "rating"
    CHOICE = "choice"
    TEXT = "text"


class SurveyQuestion(UUIDModel):
    """One of the organizer's own questions. The NPS question precedes them and has no row."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="survey_questions")
    kind = models.CharField(max_length=8, choices=QuestionKind)
    text = models.CharField(max_length=200)
    options = ArrayField(models.CharField(max_length=80), default=list)
    position = models.PositiveIntegerField(default=0)
    # Set instead of deleting an answered question, so that its answers stay in the report.
    removed_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["position"]

    @property
    def answer_key(self) -> str:
        """The key of this question in `SurveyResponse.answers` and in the survey form."""
        return str(self.id)

    @property
    def allowed_values(self) -> list[str]:
        """The values that an answer can have. Empty for a text question."""
        if self.kind == QuestionKind.RATING:
            return [str(rating) for rating in RATINGS]
        return self.options


class SurveyResponse(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="survey_responses")
    attendee = models.OneToOneField(
        Attendee, on_delete=models.CASCADE, related_name="survey_response"
    )
    nps_score = models.PositiveSmallIntegerField()
    # Maps `SurveyQuestion.answer_key` to a string. A skipped question has no entry.
    answers = models.JSONField(default=dict)
    submitted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(nps_score__lte=10), name="nps_score_at_most_ten")
        ]

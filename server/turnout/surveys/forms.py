from typing import Any

from django import forms
from django.http import QueryDict

from turnout.surveys.models import NPS_SCORES, QuestionKind, SurveyQuestion, SurveyResponse

MAX_TEXT_ANSWER_LENGTH = 1000


class TextAnswerField(forms.CharField):
    def to_python(self, value: Any) -> str:
        # A browser counts a line break as one character for `maxlength`, but submits CRLF.
        return (super().to_python(value) or "").replace("\r\n", "\n")


class SurveyForm(forms.Form):
    nps_score = forms.TypedChoiceField(
        choices=[(score, score) for score in NPS_SCORES],
        coerce=int,
        error_messages=dict.fromkeys(
            ["required", "invalid_choice"], "Choose a number from 0 to 10."
        ),
    )

    def __init__(
        self,
        *,
        questions: list[SurveyQuestion],
        data: QueryDict | None = None,
        response: SurveyResponse | None = None,
    ) -> None:
        """`response` prefills an unbound form."""
        initial = {"nps_score": response.nps_score, **response.answers} if response else None
        super().__init__(data=data, initial=initial)
        self.questions = questions
        for question in questions:
            self.fields[question.answer_key] = _build_field(question)

    def list_question_fields(self) -> list[tuple[SurveyQuestion, forms.BoundField]]:
        return [(question, self[question.answer_key]) for question in self.questions]

    def get_answers(self) -> dict[str, str]:
        """Return the cleaned value of every question, which is "" for a skipped one."""
        return {item.answer_key: self.cleaned_data[item.answer_key] for item in self.questions}


def _build_field(question: SurveyQuestion) -> forms.Field:
    if question.kind == QuestionKind.TEXT:
        return TextAnswerField(
            required=False,
            max_length=MAX_TEXT_ANSWER_LENGTH,
            error_messages={"max_length": "Keep this to %(limit_value)d characters."},
        )
    return forms.ChoiceField(
        required=False,
        choices=[(value, value) for value in question.allowed_values],
        error_messages={"invalid_choice": "This question has just changed. Please choose again."},
    )

import re
from datetime import timedelta

import pytest
from django.utils import timezone

from tests.content.helpers import create_ended_event
from tests.factories import create_attendee, create_event
from tests.surveys.helpers import add_question, submit_survey
from turnout.surveys.models import SurveyResponse


@pytest.fixture
def attendee(event):
    return create_attendee(event)


def list_checked_values(page):
    return re.findall(r'value="([^"]*)"[^>]* checked', page)


def test_response_stores_the_score_and_each_kind_of_answer(event, owner_client, attendee):
    answers = {
        add_question(owner_client, event, "rating"): "4",
        add_question(owner_client, event, "choice", ["Talks", "Food"]): "Food",
        add_question(owner_client, event, "text"): "More coffee",
    }

    submit_survey(attendee, 0, answers)

    response = SurveyResponse.objects.get()
    assert (response.nps_score, response.answers) == (0, answers)


def test_own_questions_are_optional(event, owner_client, attendee):
    add_question(owner_client, event, "rating")

    submit_survey(attendee)

    assert SurveyResponse.objects.get().answers == {}


def test_second_response_replaces_the_first(event, owner_client, attendee):
    question_id = add_question(owner_client, event, "text")
    submit_survey(attendee, 3, {question_id: "Too loud"})

    submit_survey(attendee, 10, {question_id: ""})

    response = SurveyResponse.objects.get()
    assert (response.nps_score, response.answers) == (10, {})


def test_form_for_a_change_is_prefilled(client, event, owner_client, attendee):
    question_id = add_question(owner_client, event, "choice", ["Talks", "Food"])
    submit_survey(attendee, 0, {question_id: "Food"})

    page = client.get(f"/p/{attendee.portal_token}/survey?edit").text

    assert list_checked_values(page) == ["0", "Food"]


def test_opening_the_page_stores_nothing(client, attendee):
    client.get(f"/p/{attendee.portal_token}/survey?nps_score=10")

    assert not SurveyResponse.objects.exists()


@pytest.mark.parametrize("score", ["", "11", "-1", "7.5", "ten"])
def test_score_must_be_a_whole_number_up_to_ten(attendee, score):
    response = submit_survey(attendee, score)

    assert "Choose a number from 0 to 10." in response.text
    assert not SurveyResponse.objects.exists()


@pytest.mark.parametrize(
    ("kind", "value"), [("rating", "6"), ("choice", "Music"), ("text", "a" * 1001), ("text", "\0")]
)
def test_invalid_answer_is_refused(event, owner_client, attendee, kind, value):
    question_id = add_question(owner_client, event, kind, ["Talks", "Food"])

    assert submit_survey(attendee, 9, {question_id: value}).status_code == 400


def test_line_break_counts_as_one_character(event, owner_client, attendee):
    question_id = add_question(owner_client, event, "text")

    assert submit_survey(attendee, 9, {question_id: "a" * 998 + "\r\nb"}).status_code == 302


def test_refused_form_keeps_the_typed_text_as_text(event, owner_client, attendee):
    question_id = add_question(owner_client, event, "text")

    page = submit_survey(attendee, "", {question_id: "</textarea> Loved it"}).text

    assert "&lt;/textarea&gt; Loved it" in page


@pytest.mark.parametrize("status", ["invited", "cancelled"])
def test_survey_needs_a_seat(event, status):
    assert submit_survey(create_attendee(event, status=status)).status_code == 403


def test_survey_is_closed_before_the_event_starts():
    event = create_event(starts_at=timezone.now() + timedelta(minutes=5))

    assert submit_survey(create_attendee(event)).status_code == 403


def test_personal_page_asks_for_feedback_until_it_is_given(client):
    attendee = create_attendee(create_ended_event())
    url = f"/p/{attendee.portal_token}"
    assert "How was it?" in client.get(url).text

    submit_survey(attendee)

    assert "How was it?" not in client.get(url).text
    assert "Change your feedback" in client.get(url).text

import pytest

from tests.factories import create_attendee, create_client, create_event
from tests.surveys.helpers import add_question, submit_survey
from turnout.surveys.models import SurveyQuestion, SurveyResponse


@pytest.fixture
def attendee(event):
    return create_attendee(event)


@pytest.fixture
def answered_url(event, owner_client, attendee):
    """The URL of a choice question with the options Talks and Food, of which Talks was chosen."""
    question_id = add_question(owner_client, event, "choice", ["Talks", "Food"])
    submit_survey(attendee, 9, {question_id: "Talks"})
    return f"/events/{event.id}/survey/questions/{question_id}"


def build_question(options, kind="choice"):
    return {"kind": kind, "text": "What was best?", "options": options}


def get_question_result(client, event):
    [result] = client.get(f"/events/{event.id}/reports").json()["questions"]
    return result


@pytest.mark.parametrize("options", [[], ["Talks"], ["Talks", " Talks "]])
def test_choice_needs_two_distinct_options(event, owner_client, options):
    response = owner_client.post(f"/events/{event.id}/survey/questions", build_question(options))

    assert response.json()["details"]["fields"][0]["code"] == "invalid_options"


def test_survey_has_at_most_ten_questions(event, owner_client):
    for _ in range(10):
        add_question(owner_client, event, "text")

    response = owner_client.post(f"/events/{event.id}/survey/questions", build_question([], "text"))

    assert response.json()["code"] == "too_many_questions"


def test_unanswered_question_can_change_its_kind(event, owner_client):
    url = f"/events/{event.id}/survey/questions/{add_question(owner_client, event, 'text')}"

    response = owner_client.put(url, build_question([], "rating"))

    assert response.json()["questions"][0]["kind"] == "rating"


def test_answered_rating_keeps_its_kind(event, owner_client, attendee):
    question_id = add_question(owner_client, event, "rating")
    submit_survey(attendee, 9, {question_id: "5"})

    response = owner_client.put(
        f"/events/{event.id}/survey/questions/{question_id}", build_question([], "text")
    )

    assert response.json()["code"] == "question_answered"


def test_chosen_option_cannot_be_replaced(owner_client, answered_url):
    response = owner_client.put(answered_url, build_question(["Music", "Food"]))

    assert response.json()["code"] == "question_answered"


def test_answers_follow_their_option_when_the_others_change(event, owner_client, answered_url):
    owner_client.put(answered_url, build_question(["Music", "Talks"]))

    assert get_question_result(owner_client, event)["valueCounts"] == [
        {"value": "Music", "count": 0},
        {"value": "Talks", "count": 1},
    ]


def test_survey_names_the_chosen_options(event, owner_client, answered_url):
    [question] = owner_client.get(f"/events/{event.id}/survey").json()["questions"]

    assert (question["chosenOptions"], question["answerCount"]) == (["Talks"], 1)


def test_removed_question_is_no_longer_asked(client, owner_client, attendee, answered_url):
    owner_client.delete(answered_url)

    assert "Talks" not in client.get(f"/p/{attendee.portal_token}/survey?edit").text


def test_removed_question_stays_in_the_report(event, owner_client, answered_url):
    owner_client.delete(answered_url)

    result = get_question_result(owner_client, event)

    assert (result["isRemoved"], result["answerCount"]) == (True, 1)


def test_changed_response_keeps_its_answer_to_a_removed_question(
    owner_client, attendee, answered_url
):
    owner_client.delete(answered_url)

    submit_survey(attendee, 2)

    assert list(SurveyResponse.objects.get().answers.values()) == ["Talks"]


def test_unanswered_question_is_deleted(event, owner_client):
    question_id = add_question(owner_client, event, "text")

    owner_client.delete(f"/events/{event.id}/survey/questions/{question_id}")

    assert not SurveyQuestion.objects.exists()


def test_questions_can_be_reordered(event, owner_client):
    first_id, second_id = (add_question(owner_client, event, "text") for _ in range(2))

    response = owner_client.put(
        f"/events/{event.id}/survey/order", {"questionIds": [second_id, first_id]}
    )

    assert [question["id"] for question in response.json()["questions"]] == [second_id, first_id]


def test_order_must_list_every_question(event, owner_client):
    first_id, _ = (add_question(owner_client, event, "text") for _ in range(2))

    response = owner_client.put(f"/events/{event.id}/survey/order", {"questionIds": [first_id]})

    assert response.json()["code"] == "survey_changed"


def test_question_of_another_event_is_not_found(event, owner_client):
    other_event = create_event()
    question_id = add_question(create_client(other_event.owner), other_event, "text")

    response = owner_client.delete(f"/events/{event.id}/survey/questions/{question_id}")

    assert response.status_code == 404

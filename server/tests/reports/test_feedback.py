import pytest

from tests.factories import create_attendee
from tests.reports.helpers import export_rows, get_report
from tests.surveys.helpers import add_question, submit_scores, submit_survey
from turnout.reports.feedback import compute_nps


def compute_score(scores):
    return compute_nps([scores.count(score) for score in range(11)]).score


def test_five_tens_three_eights_and_two_fours_give_thirty(event):
    submit_scores(event, [10] * 5 + [8] * 3 + [4] * 2)

    nps = get_report(event)["nps"]

    assert nps["score"] == 30
    assert nps["distribution"] == {
        "scoreCounts": [0, 0, 0, 0, 2, 0, 0, 0, 3, 0, 5],
        "detractorCount": 2,
        "passiveCount": 3,
        "promoterCount": 5,
    }


@pytest.mark.parametrize(("score", "expected"), [(0, -100), (6, -100), (7, 0), (8, 0), (9, 100)])
def test_score_boundaries(score, expected):
    assert compute_score([score] * 5) == expected


@pytest.mark.parametrize(
    ("scores", "expected"),
    [([10] + [8] * 7, 13), ([0] + [8] * 7, -13), ([10] * 29 + [8] * 171, 15)],
)
def test_half_rounds_away_from_zero(scores, expected):
    assert compute_score(scores) == expected


def test_nps_is_withheld_with_four_responses(event):
    submit_scores(event, [10] * 4)

    assert get_report(event)["nps"] == {
        "responseCount": 4,
        "minResponseCount": 5,
        "score": None,
        "distribution": None,
    }


def test_exports_withhold_the_scores_of_four_responses(event):
    submit_scores(event, [10] * 4)

    assert export_rows(event, "nps")[1:] == [
        ["Responses", "4"],
        ["Net Promoter Score", "Needs 5 responses"],
    ]
    assert ["Net Promoter Score", ""] in export_rows(event, "summary")
    assert [row[1] for row in export_rows(event, "survey")[1:]] == [""] * 4


def test_survey_export_has_the_scores_of_five_responses(event):
    submit_scores(event, [0, 5, 7, 9, 10])

    assert [row[1] for row in export_rows(event, "survey")[1:]] == ["0", "5", "7", "9", "10"]


def test_response_of_a_deleted_attendee_does_not_count(event, owner_client):
    question_id = add_question(owner_client, event, "text")
    attendee = create_attendee(event)
    submit_survey(attendee, 9, {question_id: "Great"})

    owner_client.delete(f"/events/{event.id}/attendees/{attendee.id}")

    report = get_report(event)
    assert (report["nps"]["responseCount"], report["questions"][0]["answerCount"]) == (0, 0)


def test_average_rating_leaves_out_those_who_skipped(event, owner_client):
    question_id = add_question(owner_client, event, "rating")
    for rating in ["5", "4", ""]:
        submit_survey(create_attendee(event), 9, {question_id: rating})

    [result] = get_report(event)["questions"]

    assert (result["averageRating"], result["answerCount"]) == (4.5, 2)


def test_text_answers_come_latest_first_and_stay_text(event, owner_client):
    question_id = add_question(owner_client, event, "text")
    for text in ["Great", "10", '{"a": null}']:
        submit_survey(create_attendee(event), 9, {question_id: text})

    assert get_report(event)["questions"][0]["recentTexts"] == ['{"a": null}', "10", "Great"]


def test_survey_export_has_no_names_and_no_formulas(event, owner_client):
    question_id = add_question(owner_client, event, "text", text="Comments")
    submit_survey(create_attendee(event), 9, {question_id: "=1+1"})

    header, row = export_rows(event, "survey")

    assert header == ["Date", "Would recommend (0 to 10)", "Comments"]
    assert row[2] == "'=1+1"

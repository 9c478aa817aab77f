from django.test import Client

from tests.factories import create_attendee


def submit_survey(attendee, score=9, answers=None):
    """Post the attendee's survey form. `answers` maps a question's id to its value."""
    return Client().post(
        f"/p/{attendee.portal_token}/survey", {"nps_score": score, **(answers or {})}
    )


def submit_scores(event, scores):
    for score in scores:
        submit_survey(create_attendee(event), score)


def add_question(client, event, kind, options=(), text="How was it?"):
    """Create a question and return its id."""
    body = {"kind": kind, "text": text, "options": list(options)}
    return client.post(f"/events/{event.id}/survey/questions", body).json()["questions"][-1]["id"]

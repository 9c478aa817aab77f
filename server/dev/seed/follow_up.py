import random
from datetime import timedelta
from io import BytesIO

from dev.seed.events import ENDED_IN_PERSON_ID
from turnout.attendees.counts import HAS_ATTENDED
from turnout.content.services import create_file_item, create_link_item, update_certificate
from turnout.events.models import Event
from turnout.passes.fonts import draw_text, open_pdf
from turnout.surveys.models import NPS_SCORES, SurveyResponse
from turnout.surveys.services import create_question

RESPONSE_COUNT = 148
NPS_WEIGHTS = [0, 0, 1, 1, 2, 4, 6, 10, 16, 26, 34]
TOPICS = ["Hiring the first ten", "Pricing", "Fundraising", "Meeting other founders"]
COMMENTS = [
    "More time between sessions. The best conversations happened in the coffee queue.",
    "The pricing teardown alone was worth the ticket. Please make it a full workshop.",
    "It was hard to hear in the back room.",
    "Match founders and investors before the day, so we can plan who to meet.",
    "Check-in took seconds. Lunch did not.",
    "Mehr Sitzplätze im Innenhof, bitte!",
    "I’d love a session on running a remote team.",
    "Fewer panels, more founders showing their real numbers.",
    "Share the slides on the day.",
    "Keep it this size. It felt personal.",
    "Vegan options ran out early.",
    "A quiet corner for calls would help.",
]


def seed_follow_up() -> None:
    event = Event.objects.get(id=ENDED_IN_PERSON_ID)
    _seed_survey(event, random.Random(11))
    _seed_content(event)


def _seed_survey(event: Event, generator: random.Random) -> None:
    rating, choice, comment = [
        create_question(event=event, kind=kind, text=text, options=options)
        for kind, text, options in [
            ("rating", "How would you rate the sessions?", []),
            ("choice", "Which part was most useful?", TOPICS),
            ("text", "What should we do better next time?", []),
        ]
    ]
    attendees = list(event.attendees.filter_seat_holders().filter(HAS_ATTENDED).order_by("email"))
    responses = []
    for index, attendee in enumerate(generator.sample(attendees, RESPONSE_COUNT)):
        [score] = generator.choices(NPS_SCORES, NPS_WEIGHTS)
        answers = {
            rating.answer_key: str(min(max(round(generator.gauss(score / 2, 0.6)), 1), 5)),
            choice.answer_key: generator.choices(TOPICS, [18, 38, 16, 28])[0],
        }
        if index < len(COMMENTS):
            answers[comment.answer_key] = COMMENTS[index]
        responses.append(
            SurveyResponse(
                event=event,
                attendee=attendee,
                nps_score=score,
                answers=answers,
                submitted_at=event.ends_at + timedelta(hours=generator.triangular(1, 120, 18)),
            )
        )
    SurveyResponse.objects.bulk_create(responses)


def _seed_content(event: Event) -> None:
    for title, file_name, audience in [
        ("Pricing before product-market fit", "pricing.pdf", "registered"),
        ("Term sheets, line by line", "term-sheets.pdf", "attended"),
    ]:
        create_file_item(
            event=event,
            kind="presentation",
            title=title,
            audience=audience,
            file_name=file_name,
            content=_render_title_slide(title),
        )
    for kind, title, url in [
        ("presentation", "Hiring the first ten", "https://slides.example.org/first-ten"),
        ("link", "Photos from the day", "https://photos.example.org/founders-forum"),
    ]:
        create_link_item(event=event, kind=kind, title=title, audience="registered", file_url=url)
    update_certificate(event=event, signer_role="Programme chair")


def _render_title_slide(title: str) -> bytes:
    output = BytesIO()
    with open_pdf(output, page_size=(960, 540), title=title) as canvas:
        draw_text(canvas, title, x=480, y=260, size=44, is_bold=True, alignment="center")
    return output.getvalue()

import random
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection

from turnout.attendees.models import Attendee
from turnout.core.bulk import copy_instances
from turnout.events.models import Event
from turnout.payments.models import Payment
from turnout.sponsors.models import Lead
from turnout.surveys.models import NPS_SCORES, SurveyResponse
from turnout.surveys.services import create_question

INSERT_BATCH_SIZE = 2000
SPONSOR_COUNT = 10


class Command(BaseCommand):
    help = "Give every attendee of an event a payment, and half of them a response and a lead."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("event_id", type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        event = Event.objects.get(id=options["event_id"])
        attendees = list(event.attendees.all())
        _create_payments(event, attendees)
        _create_responses(event, random.sample(attendees, len(attendees) // 2))
        _create_leads(event, random.sample(attendees, len(attendees) // 2))
        with connection.cursor() as cursor:
            # Otherwise autovacuum processes the new rows during the measurement.
            cursor.execute("VACUUM ANALYZE")


def _create_payments(event: Event, attendees: list[Attendee]) -> None:
    payments = [
        Payment(
            event=event,
            attendee=attendee,
            ticket_type_id=attendee.ticket_type_id,
            amount_cents=9000,
            currency="USD",
            status=Payment.Status.SUCCEEDED,
        )
        for attendee in attendees
    ]
    copy_instances(Payment, payments)


def _create_responses(event: Event, attendees: list[Attendee]) -> None:
    questions = [
        create_question(event=event, kind=kind, text="How was it?", options=options)
        for kind, options in [("rating", []), ("choice", ["Good", "Fair", "Poor"]), ("text", [])]
    ]
    responses = [
        SurveyResponse(
            event=event,
            attendee=attendee,
            nps_score=random.choice(NPS_SCORES),
            answers={
                question.answer_key: random.choice(question.allowed_values or [attendee.full_name])
                for question in questions
            },
        )
        for attendee in attendees
    ]
    SurveyResponse.objects.bulk_create(responses, batch_size=INSERT_BATCH_SIZE)


def _create_leads(event: Event, attendees: list[Attendee]) -> None:
    sponsors = [
        event.sponsors.create(name=f"Sponsor {index}", contact_email="leads@example.org")
        for index in range(SPONSOR_COUNT)
    ]
    leads = [
        Lead(event=event, sponsor=random.choice(sponsors), attendee=attendee, rating=3)
        for attendee in attendees
    ]
    copy_instances(Lead, leads)

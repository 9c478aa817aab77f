import json
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from turnout.accounts.services import get_or_create_user, issue_token
from turnout.attendees.models import PaymentStatus
from turnout.content.services import create_link_item
from turnout.events.models import Event, Role
from turnout.messaging.models import MessageKind, Template
from turnout.payments.models import Payment
from turnout.surveys.services import create_question

PRICE_CENTS = 9000


class Command(BaseCommand):
    help = "Give an event one record for each path parameter of the API. Print the ids as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("event_id", type=UUID)

    def handle(self, *args: Any, **options: Any) -> str:
        event = Event.objects.get(id=options["event_id"])
        ids = _create_records(event)
        rep = get_or_create_user(email=f"rep-{event.id}@example.org")
        event.memberships.create(user=rep, role=Role.SPONSOR_REP, sponsor_id=ids["sponsorId"])
        rep_token = issue_token(user=rep, device_id="booth")
        return json.dumps({"ids": ids, "repToken": rep_token}, default=str)


def _create_records(event: Event) -> dict[str, UUID]:
    attendee, payer = event.attendees.all()[:2]
    event.attendees.filter(id=payer.id).update(
        amount_due_cents=PRICE_CENTS,
        amount_paid_cents=PRICE_CENTS,
        payment_status=PaymentStatus.PAID,
    )
    sponsor = event.sponsors.create(name="Orbit", contact_email="leads@example.org")
    records = {
        "eventId": event,
        "attendeeId": attendee,
        "announcementId": event.announcements.create(text="Lunch is served"),
        "itemId": create_link_item(
            event=event, kind="link", title="Photos", file_url="https://example.org/photos"
        ),
        "leadId": event.leads.create(sponsor=sponsor, attendee=attendee),
        "membershipId": event.memberships.get(role=Role.STAFF),
        "messageId": event.messages.create(
            kind=MessageKind.COMPOSED,
            template=Template.ANNOUNCEMENT,
            subject="News",
            body="Doors open at nine.",
            scheduled_at=timezone.now() + timedelta(hours=1),
        ),
        "paymentId": event.payments.create(
            attendee=payer,
            ticket_type_id=payer.ticket_type_id,
            amount_cents=PRICE_CENTS,
            currency="USD",
            status=Payment.Status.SUCCEEDED,
            method=Payment.Method.CASH,
            paid_at=timezone.now(),
            review_reason=Payment.ReviewReason.OVERPAID,
        ),
        "questionId": create_question(event=event, kind="text", text="How was it?", options=[]),
        "sessionId": event.sessions.create(
            title="Keynote", starts_at=event.starts_at, ends_at=event.ends_at
        ),
        "speakerId": event.speakers.create(name="Amara Okafor"),
        "sponsorId": sponsor,
    }
    return {name: record.pk for name, record in records.items()}

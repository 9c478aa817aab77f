from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from tests.factories import create_attendee
from tests.sponsors.helpers import opt_out, scan_badge
from turnout.sponsors.delivery import queue_closing_deliveries, send_due_deliveries
from turnout.sponsors.models import Lead


@pytest.fixture(autouse=True)
def _capture_lead(rep_client, attendee):
    scan_badge(rep_client, attendee)


def run_periodic_tasks():
    queue_closing_deliveries()
    send_due_deliveries()


def request_delivery(client, sponsor):
    return client.post(f"/events/{sponsor.event_id}/sponsors/{sponsor.id}/deliver")


def test_nothing_is_delivered_while_the_event_is_live():
    run_periodic_tasks()

    assert mail.outbox == []


def test_leads_are_delivered_once_when_the_event_closes(event, sponsor, time_machine):
    time_machine.move_to(event.closes_at)
    run_periodic_tasks()
    time_machine.shift(timedelta(days=1))
    run_periodic_tasks()

    assert [email.to for email in mail.outbox] == [[sponsor.contact_email]]


def test_delivery_on_demand_attaches_the_leads(owner_client, sponsor, attendee):
    request_delivery(owner_client, sponsor)
    run_periodic_tasks()

    assert attendee.email in mail.outbox[0].attachments[0].content
    assert Lead.objects.get().delivered_at is not None


def test_lead_uploaded_after_the_delivery_is_delivered_later(event, rep_client, time_machine):
    time_machine.move_to(event.closes_at)
    run_periodic_tasks()
    late_attendee = create_attendee(event)
    scan_badge(rep_client, late_attendee)

    time_machine.shift(timedelta(hours=7))
    run_periodic_tasks()

    assert late_attendee.email in mail.outbox[1].attachments[0].content


def test_opt_out_before_the_send_withholds_the_lead(client, owner_client, sponsor, attendee):
    request_delivery(owner_client, sponsor)
    opt_out(client, attendee)

    run_periodic_tasks()

    assert mail.outbox == []


def test_delivery_is_retried_after_an_smtp_failure(owner_client, sponsor, time_machine):
    def refuse_connection(*_):
        raise ConnectionRefusedError

    request_delivery(owner_client, sponsor)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(mail.EmailMessage, "send", refuse_connection)
        run_periodic_tasks()

    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    run_periodic_tasks()

    assert len(mail.outbox) == 1

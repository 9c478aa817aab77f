"""Failures, against a real SMTP server."""

from collections import Counter
from datetime import timedelta

import pytest

from tests.factories import create_attendee
from tests.messaging.helpers import (
    post_message,
    read_deliveries,
    read_log,
    run_worker,
    run_worker_after,
)
from turnout.messaging import sending, tasks
from turnout.messaging.models import DailyUsage
from turnout.messaging.passes import queue_pass_deliveries
from turnout.messaging.smtp import SmtpSender


@pytest.fixture
def addresses(event):
    return sorted(create_attendee(event).email for _ in range(5))


@pytest.fixture
def message(event, owner_client, addresses):
    return post_message(owner_client, event)


def kill_worker_after_send(monkeypatch, *, send_count):
    """Run the worker until SMTP has accepted `send_count` emails, and stop it before its commit."""
    send_email = SmtpSender.send_email
    sent_emails = []

    def send_email_and_exit(self, email):
        send_email(self, email)
        sent_emails.append(email)
        if len(sent_emails) == send_count:
            raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(SmtpSender, "send_email", send_email_and_exit)
        with pytest.raises(SystemExit):
            run_worker()


def test_killed_worker_resumes_and_repeats_one_email(smtp_server, addresses, message, monkeypatch):
    kill_worker_after_send(monkeypatch, send_count=3)

    run_worker_after(sending.LEASE)

    counts = Counter(smtp_server.recipients)
    assert sorted(counts) == addresses
    assert sorted(counts.values()) == [1, 1, 1, 1, 2]


def test_leased_deliveries_are_not_sent_by_another_worker(smtp_server, message, monkeypatch):
    kill_worker_after_send(monkeypatch, send_count=3)

    run_worker()

    assert len(smtp_server.recipients) == 3


def test_outage_shows_in_the_log(smtp_server, event, owner_client, message):
    smtp_server.stop()

    run_worker()

    [entry] = read_log(owner_client, event)
    assert (entry["status"], entry["pendingCount"]) == ("sending", 5)
    assert entry["delayReason"] == "server_unavailable"


def test_long_outage_loses_nothing(smtp_server, addresses, message):
    smtp_server.stop()
    for minutes in range(sending.MAX_ATTEMPTS + 1):
        run_worker_after(timedelta(minutes=minutes))

    smtp_server.start()
    run_worker_after(timedelta(hours=1))

    assert sorted(smtp_server.recipients) == addresses


def test_automatic_retries_count_once_against_the_daily_limit(smtp_server, message):
    smtp_server.stop()

    for minutes in range(3):
        run_worker_after(timedelta(minutes=minutes))

    assert sum(usage.send_count for usage in DailyUsage.objects.all()) == 5


def test_smtp_outage_does_not_delay_sms(smtp_server, event, owner_client, message):
    smtp_server.stop()
    create_attendee(event, phone="+447700900123")
    post_message(owner_client, event, channel="sms")

    run_worker()
    run_worker()

    assert read_log(owner_client, event)[0]["sentCount"] == 1


def test_refused_address_fails_alone(smtp_server, event, owner_client, addresses, message):
    smtp_server.replies[addresses[0]] = "550 No such user"

    run_worker()

    [failure] = read_deliveries(owner_client, event, message, status="failed")
    assert (failure["address"], failure["reason"]) == (addresses[0], "refused")
    assert sorted(smtp_server.recipients) == addresses[1:]


def test_retry_sends_only_the_failures(smtp_server, event, owner_client, addresses, message):
    smtp_server.replies[addresses[0]] = "550 No such user"
    run_worker()
    smtp_server.replies.clear()

    owner_client.post(f"/events/{event.id}/messages/{message['id']}/retry")
    run_worker()

    assert sorted(smtp_server.recipients) == addresses


def test_temporary_refusal_is_retried_automatically(smtp_server, addresses, message):
    smtp_server.replies[addresses[0]] = "451 Try again later"
    run_worker()
    smtp_server.replies.clear()

    run_worker_after(timedelta(minutes=1))

    assert sorted(smtp_server.recipients) == addresses


def test_repeated_temporary_refusal_fails(smtp_server, event, owner_client, addresses, message):
    smtp_server.replies = dict.fromkeys(addresses, "451 Try again later")

    for hours in range(sending.MAX_ATTEMPTS):
        run_worker_after(timedelta(hours=hours))

    [entry] = read_log(owner_client, event)
    assert (entry["status"], entry["failedCount"]) == ("failed", 5)


def test_unexpected_error_fails_one_delivery(smtp_server, event, owner_client, message):
    create_attendee(event, email="not an address\n")

    run_worker()

    [entry] = read_log(owner_client, event)
    assert (entry["sentCount"], entry["failedCount"]) == (5, 1)


def test_single_pass_does_not_wait_behind_a_bulk_send(smtp_server, event, message):
    sending.start_next_message()
    attendee = create_attendee(event)
    queue_pass_deliveries(event=event, attendees=[attendee])

    tasks.send_transactional_deliveries()

    assert smtp_server.recipients == [attendee.email]


def test_sign_in_code_does_not_wait_behind_a_bulk_send(smtp_server, client, message):
    sending.start_next_message()

    client.post("/auth/request", {"email": "new@example.org"}, content_type="application/json")

    assert smtp_server.recipients == ["new@example.org"]

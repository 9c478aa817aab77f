from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from itertools import permutations

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from tests.factories import create_attendee
from tests.fakes.payments import build_webhook
from tests.messaging.helpers import run_worker
from tests.payments.helpers import (
    create_paid_event,
    finish_payment,
    get_scan_reason,
    read_page,
    send_webhook,
    start_payment,
)
from turnout.attendees.services import cancel_attendee
from turnout.payments.holds import release_expired_holds
from turnout.payments.provider import Outcome, ProviderReport


def build_report(payment, outcome, **changes):
    report = ProviderReport(payment.provider_ref, outcome, payment.amount_cents, payment.currency)
    return replace(report, **{"webhook_event_id": f"evt_{outcome}"} | changes)


def expire_holds():
    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        release_expired_holds()


def test_pending_payment_scans_as_unpaid(attendee, payment):
    assert get_scan_reason(attendee) == "unpaid"


def test_success_activates_the_pass(attendee, payment):
    finish_payment(payment)

    assert get_scan_reason(attendee) is None


def test_success_reaches_the_scanners_feed(event, owner_client, payment):
    cursor = owner_client.get(f"/events/{event.id}/attendees").json()["cursor"]

    finish_payment(payment)

    [row] = owner_client.get(f"/events/{event.id}/attendees", {"cursor": cursor}).json()["results"]
    assert (row["status"], row["paymentStatus"]) == ("paid", "paid")


def test_success_emails_one_receipt(payment, mailoutbox):
    send_webhook(finish_payment(payment))
    run_worker()

    assert len([email for email in mailoutbox if "€45.00" in email.body]) == 1


def test_forged_webhook_is_refused(client, attendee, payment):
    _, headers = build_webhook(build_report(payment, Outcome.FAILED))
    body, _ = build_webhook(build_report(payment, Outcome.SUCCEEDED))

    response = client.post("/payments/webhook", body, "application/json", headers=headers)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_signature")
    assert get_scan_reason(attendee) == "unpaid"


@pytest.mark.parametrize("second_event_id", ["evt_succeeded", "evt_other"])
def test_repeated_success_is_credited_once(attendee, payment, second_event_id):
    send_webhook(build_report(payment, Outcome.SUCCEEDED))
    send_webhook(build_report(payment, Outcome.SUCCEEDED, webhook_event_id=second_event_id))

    attendee.refresh_from_db()
    assert attendee.amount_paid_cents == 4500


@pytest.mark.django_db(transaction=True)
def test_concurrent_successes_are_credited_once(attendee, payment):
    def deliver_webhook(index):
        send_webhook(build_report(payment, Outcome.SUCCEEDED, webhook_event_id=f"evt_{index}"))
        connection.close()

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(deliver_webhook, range(6)))

    attendee.refresh_from_db()
    assert attendee.amount_paid_cents == 4500


@pytest.mark.parametrize(
    "outcomes", list(permutations([Outcome.PROCESSING, Outcome.FAILED, Outcome.SUCCEEDED]))
)
def test_success_wins_in_any_order(attendee, payment, outcomes):
    for outcome in outcomes:
        send_webhook(build_report(payment, outcome))

    assert get_scan_reason(attendee) is None


@pytest.mark.parametrize(
    "outcomes", list(permutations([Outcome.FAILED, Outcome.SUCCEEDED, Outcome.REFUND_SUCCEEDED]))
)
def test_refund_wins_in_any_order(attendee, payment, outcomes):
    for outcome in outcomes:
        send_webhook(build_report(payment, outcome))

    assert get_scan_reason(attendee) == "cancelled"


@pytest.mark.parametrize("changes", [{"amount_cents": 1}, {"currency": "USD"}])
def test_wrong_amount_is_flagged_and_activates_nothing(attendee, payment, changes):
    finish_payment(payment, **changes)

    assert payment.review_reason == "amount_mismatch"
    assert get_scan_reason(attendee) == "unpaid"
    assert "Please don’t pay again" in read_page(attendee)


def test_correct_amount_settles_a_mismatched_payment(attendee, payment):
    finish_payment(payment, amount_cents=1)
    finish_payment(payment)

    assert (payment.status, payment.review_reason) == ("succeeded", None)


def test_late_success_takes_a_free_seat_again(event):
    attendee = create_attendee(event, status="invited")
    payment = start_payment(attendee)
    expire_holds()

    finish_payment(payment)

    attendee.refresh_from_db()
    assert (attendee.status, payment.review_reason) == ("paid", None)


def test_late_success_is_recorded_and_flagged_when_the_seat_is_gone():
    event = create_paid_event(capacity=1)
    attendee = create_attendee(event, status="invited")
    payment = start_payment(attendee)
    expire_holds()
    create_attendee(event)

    finish_payment(payment)

    assert (payment.status, payment.review_reason) == ("succeeded", "seat_unavailable")
    assert get_scan_reason(attendee) == "capacity_full"


def test_late_success_does_not_restore_a_cancelled_pass(event, attendee, payment):
    cancel_attendee(event=event, attendee_id=attendee.id)

    finish_payment(payment)

    assert (payment.status, payment.review_reason) == ("succeeded", "attendee_cancelled")
    assert get_scan_reason(attendee) == "cancelled"


def test_late_success_after_a_second_payment_is_flagged_as_overpaid(attendee, payment):
    finish_payment(payment, Outcome.FAILED)
    finish_payment(start_payment(attendee))

    finish_payment(payment)

    assert (payment.status, payment.review_reason) == ("succeeded", "overpaid")


def test_partial_refund_at_the_provider_is_flagged_and_keeps_the_pass(attendee, payment):
    finish_payment(payment)

    send_webhook(build_report(payment, Outcome.REFUND_SUCCEEDED, amount_cents=500))

    payment.refresh_from_db()
    assert payment.review_reason == "partial_refund"
    assert get_scan_reason(attendee) is None


def test_webhook_for_an_unknown_payment_is_acknowledged(payment):
    report = build_report(payment, Outcome.SUCCEEDED, provider_ref="pay_of_another_shop")

    assert send_webhook(report).status_code == 200


def test_webhook_route_is_not_found_without_a_provider(client, settings):
    settings.PAYMENT_PROVIDER = ""

    response = client.post("/payments/webhook", {}, content_type="application/json")

    assert response.status_code == 404

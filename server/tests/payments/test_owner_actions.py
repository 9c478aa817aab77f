import pytest

from tests.factories import create_attendee, create_client, create_member
from tests.messaging.helpers import run_worker
from tests.payments.helpers import create_paid_event, finish_payment, get_scan_reason, pay_online
from turnout.attendees.services import delete_attendee
from turnout.payments.services import record_import_payments


def get_statement_path(attendee):
    return f"/events/{attendee.event_id}/attendees/{attendee.id}/payments"


def record_payment(attendee, method="cash"):
    client = create_client(attendee.event.owner)
    return client.post(get_statement_path(attendee), {"method": method})


def refund_payment(payment):
    client = create_client(payment.event.owner)
    return client.post(f"/events/{payment.event_id}/payments/{payment.id}/refund")


@pytest.mark.parametrize(
    ("method", "expected_cents"), [("cash", 4500), ("transfer", 4500), ("complimentary", 0)]
)
def test_recorded_payment_activates_the_pass(attendee, method, expected_cents):
    [payment] = record_payment(attendee, method).json()["payments"]

    assert (payment["amountCents"], payment["recordedByName"]) == (expected_cents, "Maya")
    assert get_scan_reason(attendee) is None


def test_payment_cannot_be_recorded_twice(attendee):
    record_payment(attendee)

    assert record_payment(attendee).json()["code"] == "nothing_owed"


def test_payment_cannot_be_recorded_without_a_seat():
    event = create_paid_event(capacity=1)
    create_attendee(event)

    response = record_payment(create_attendee(event, status="invited"))

    assert response.json()["code"] == "capacity_full"


def test_online_method_cannot_be_recorded(attendee):
    assert record_payment(attendee, "online").status_code == 400


def test_refund_cancels_the_pass(attendee):
    statement = refund_payment(pay_online(attendee)).json()

    assert statement["payments"][0]["status"] == "refunded"
    assert get_scan_reason(attendee) == "cancelled"


def test_refund_is_confirmed_by_email(attendee, mailoutbox):
    refund_payment(pay_online(attendee))
    run_worker()

    assert any("refund" in email.subject.lower() for email in mailoutbox)


def test_cash_refund_needs_no_provider(settings, attendee):
    settings.PAYMENT_PROVIDER = ""
    record_payment(attendee)

    refund_payment(attendee.payments.get())

    assert get_scan_reason(attendee) == "cancelled"


def test_payment_cannot_be_refunded_twice(attendee):
    payment = pay_online(attendee)
    refund_payment(payment)

    assert refund_payment(payment).json()["code"] == "not_refundable"


def test_refund_of_a_duplicate_payment_keeps_the_pass(attendee, payment):
    record_payment(attendee)
    finish_payment(payment)

    refund_payment(payment)

    assert get_scan_reason(attendee) is None


def test_refund_of_a_mismatched_charge_lets_the_attendee_pay_again(attendee, payment):
    finish_payment(payment, amount_cents=1)
    refund_payment(payment)

    pay_online(attendee)

    assert get_scan_reason(attendee) is None


def test_deleted_attendees_payment_can_be_refunded(event, attendee):
    payment = pay_online(attendee)
    delete_attendee(event=event, attendee_id=attendee.id)

    assert refund_payment(payment).json()["payments"][0]["status"] == "refunded"


def test_another_events_payment_is_not_found(attendee):
    payment = pay_online(attendee)
    other_event = create_paid_event()

    response = create_client(other_event.owner).post(
        f"/events/{other_event.id}/payments/{payment.id}/refund"
    )

    assert response.json()["code"] == "payment_not_found"


def test_flagged_payment_is_listed_until_dismissed(event, owner_client, payment):
    finish_payment(payment, amount_cents=1)
    list_path = f"/events/{event.id}/payments/flagged"
    assert [item["amountCents"] for item in owner_client.get(list_path).json()] == [1]

    owner_client.delete(f"/events/{event.id}/payments/{payment.id}/review")

    assert owner_client.get(list_path).json() == []


def test_import_records_only_paid_attendees(event, attendee):
    paid_attendee = create_attendee(event, amount_paid_cents=4500)

    record_import_payments(attendees=[attendee, paid_attendee])

    assert event.payments.get(status="succeeded").attendee == paid_attendee


@pytest.mark.parametrize("suffix", ["", "/attendees", "/badges"])
def test_staff_responses_hold_no_amount(suffix):
    event = create_paid_event(price_cents=987_654_321)
    pay_online(create_attendee(event))

    response = create_client(create_member(event).user).get(f"/events/{event.id}{suffix}")

    assert response.status_code == 200
    assert "987654321" not in response.text

import hmac
import json
import uuid
from datetime import timedelta

import httpx
import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from tests.factories import create_attendee
from tests.payments.helpers import create_paid_event, get_page_path, get_scan_reason, start_payment
from tests.payments.hyperswitch_stub import HyperswitchStub
from turnout.payments import tasks

WEBHOOK_KEY = "test-webhook-key"


@pytest.fixture(autouse=True)
def hyperswitch(settings, monkeypatch):
    settings.PAYMENT_PROVIDER = "turnout.payments.hyperswitch.HyperswitchProvider"
    settings.HYPERSWITCH_URL = "https://hyperswitch.example.org"
    settings.HYPERSWITCH_API_KEY = "test-api-key"
    settings.HYPERSWITCH_WEBHOOK_KEY = WEBHOOK_KEY
    stub = HyperswitchStub()
    monkeypatch.setattr(httpx.HTTPTransport, "handle_request", stub.handle_request)
    return stub


def send_webhook(resource, *, content_type="payment_details", key=WEBHOOK_KEY):
    webhook = {"event_id": str(uuid.uuid4()), "content": {"type": content_type, "object": resource}}
    body = json.dumps(webhook).encode()
    headers = {"X-Webhook-Signature-512": hmac.new(key.encode(), body, "sha512").hexdigest()}
    return Client().post("/payments/webhook", body, "application/json", headers=headers)


def send_payment_webhook(hyperswitch, status, **options):
    [resource] = hyperswitch.list_resources("/payments")
    return send_webhook(resource | {"status": status}, **options)


@pytest.fixture
def refund_path(hyperswitch, payment):
    send_payment_webhook(hyperswitch, "succeeded")
    return f"/events/{payment.event_id}/payments/{payment.id}/refund"


def test_checkout_requests_a_payment_link(hyperswitch, payment):
    [request] = hyperswitch.requests
    body = json.loads(request.content)

    assert (request.method, request.url.path) == ("POST", "/payments")
    assert request.headers["api-key"] == "test-api-key"
    assert 840 < body.pop("session_expiry") <= 900
    assert body.pop("return_url").startswith("http://testserver/pay/")
    assert body == {
        "payment_id": payment.provider_ref,
        "amount": 4500,
        "currency": "EUR",
        "description": "Product Summit: Workshop",
        "payment_link": True,
    }


@pytest.mark.parametrize(("currency", "minor_units"), [("JPY", 4500), ("KWD", 12_345)])
def test_amount_is_sent_in_minor_units(hyperswitch, currency, minor_units):
    start_payment(create_attendee(create_paid_event(price_cents=minor_units, currency=currency)))

    [resource] = hyperswitch.list_resources("/payments")
    assert (resource["amount"], resource["currency"]) == (minor_units, currency)


def test_currency_with_an_ambiguous_exponent_is_refused(client, hyperswitch):
    attendee = create_attendee(create_paid_event(currency="ISK"))

    response = client.post(get_page_path(attendee))

    assert "couldn’t take this payment" in response.text
    assert hyperswitch.requests == []


def test_timeout_offers_a_retry_that_resumes_the_same_payment(client, hyperswitch, attendee):
    hyperswitch.errors_after_write.append(httpx.ReadTimeout("timed out"))

    first_response = client.post(get_page_path(attendee))
    second_response = client.post(get_page_path(attendee))

    assert "Try again: you won’t be charged twice" in first_response.text
    [resource] = hyperswitch.list_resources("/payments")
    assert second_response.url == resource["payment_link"]["link"]


@pytest.mark.parametrize(
    ("provider_status", "expected_status"),
    [
        ("succeeded", "succeeded"),
        ("failed", "failed"),
        ("cancelled", "failed"),
        ("expired", "failed"),
        ("processing", "pending"),
        ("requires_capture", "pending"),
        ("partially_captured", "pending"),
    ],
)
def test_webhook_status_is_mapped(hyperswitch, payment, provider_status, expected_status):
    send_payment_webhook(hyperswitch, provider_status)

    payment.refresh_from_db()
    assert payment.status == expected_status


def test_webhook_signed_with_another_key_is_refused(hyperswitch, attendee, payment):
    response = send_payment_webhook(hyperswitch, "succeeded", key="another-key")

    assert response.json()["code"] == "invalid_signature"
    assert get_scan_reason(attendee) == "unpaid"


def test_webhook_of_an_unknown_type_is_acknowledged():
    assert send_webhook({}, content_type="dispute_details").status_code == 200


def test_malformed_webhook_is_refused():
    assert send_webhook({"payment_id": "pay_1"}).json()["code"] == "invalid_webhook"


def test_pass_stays_valid_until_the_refund_is_confirmed(owner_client, attendee, refund_path):
    statement = owner_client.post(refund_path).json()

    assert statement["payments"][0]["refundStatus"] == "pending"
    assert get_scan_reason(attendee) is None


def test_refund_webhook_cancels_the_pass(hyperswitch, owner_client, attendee, refund_path):
    owner_client.post(refund_path)
    [refund] = hyperswitch.list_resources("/refunds")

    send_webhook(refund | {"status": "succeeded"}, content_type="refund_details")

    assert get_scan_reason(attendee) == "cancelled"


def test_failed_refund_is_flagged_and_can_be_repeated(hyperswitch, owner_client, refund_path):
    hyperswitch.refund_status = "failed"

    [payment] = owner_client.post(refund_path).json()["payments"]

    assert (payment["reviewReason"], payment["isRefundable"]) == ("refund_failed", True)


def test_refund_that_timed_out_is_completed_once(hyperswitch, owner_client, attendee, refund_path):
    hyperswitch.refund_status = "succeeded"
    hyperswitch.errors_after_write.append(httpx.ReadTimeout("timed out"))
    owner_client.post(refund_path)

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        tasks.poll_pending_payments()

    assert len(hyperswitch.list_resources("/refunds")) == 1
    assert get_scan_reason(attendee) == "cancelled"

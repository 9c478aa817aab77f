"""PaymentProvider for a self-hosted Hyperswitch, API v1."""

import hmac
import json
from collections.abc import Mapping
from dataclasses import replace
from typing import Any

import httpx
from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from turnout.core.errors import ServiceError
from turnout.payments.provider import (
    CheckoutRequest,
    Outcome,
    ProviderRefusalError,
    ProviderReport,
    ProviderUnavailableError,
)

TIMEOUT_SECONDS = 5
SIGNATURE_HEADER = "X-Webhook-Signature-512"
DUPLICATE_ID_CODE = "HE_01"
MIN_SESSION_SECONDS = 60
# Hyperswitch's exponent for these differs from ISO 4217 in at least one of its releases.
UNSUPPORTED_CURRENCIES = frozenset({"IQD", "IRR", "ISK", "LYD", "MGA"})

# Every other payment status means that the payer has finished and the result is not known yet.
PAYMENT_OUTCOMES = {
    "requires_payment_method": Outcome.OPEN,
    "requires_confirmation": Outcome.OPEN,
    "requires_customer_action": Outcome.OPEN,
    "succeeded": Outcome.SUCCEEDED,
    "failed": Outcome.FAILED,
    "cancelled": Outcome.FAILED,
    "expired": Outcome.EXPIRED,
}
REFUND_OUTCOMES = {"succeeded": Outcome.REFUND_SUCCEEDED, "failed": Outcome.REFUND_FAILED}

Resource = dict[str, Any]


class HyperswitchProvider:
    def create_checkout(self, request: CheckoutRequest) -> str:
        if request.currency in UNSUPPORTED_CURRENCIES:
            raise ProviderRefusalError(f"Currency {request.currency} is not supported.")
        seconds_left = int((request.expires_at - timezone.now()).total_seconds())
        body = {
            "payment_id": request.provider_ref,
            "amount": request.amount_cents,
            "currency": request.currency.upper(),
            "description": request.description,
            "payment_link": True,
            "return_url": request.return_url,
            "session_expiry": max(seconds_left, MIN_SESSION_SECONDS),
        }
        payment = _create_resource("/payments", resource_id=request.provider_ref, body=body)
        if not payment.get("payment_link"):
            raise ProviderRefusalError(f"Payment {request.provider_ref} has no payment_link.")
        return str(payment["payment_link"]["link"])

    def fetch_payment(self, provider_ref: str) -> ProviderReport | None:
        response = _send_request("GET", f"/payments/{provider_ref}", params={"force_sync": True})
        return None if response.status_code == 404 else _parse_payment(_read_resource(response))

    def create_refund(self, *, provider_ref: str, refund_ref: str) -> ProviderReport:
        # Hyperswitch may check the refundable amount before the id, so a repeat looks first.
        response = _send_request("GET", f"/refunds/{refund_ref}", params={"force_sync": True})
        if response.status_code != 404:
            return _parse_refund(_read_resource(response))
        body = {"payment_id": provider_ref, "refund_id": refund_ref}
        return _parse_refund(_create_resource("/refunds", resource_id=refund_ref, body=body))

    def handle_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> ProviderReport | None:
        signature = hmac.new(settings.HYPERSWITCH_WEBHOOK_KEY.encode(), body, "sha512").hexdigest()
        if not constant_time_compare(signature, headers.get(SIGNATURE_HEADER, "").lower()):
            raise ServiceError("invalid_signature", f"{SIGNATURE_HEADER} does not match the body.")
        parsers = {"payment_details": _parse_payment, "refund_details": _parse_refund}
        try:
            webhook = json.loads(body)
            parse_object = parsers.get(webhook["content"]["type"])
            if parse_object is None:
                return None
            report = parse_object(webhook["content"]["object"])
            return replace(report, webhook_event_id=webhook["event_id"])
        except (KeyError, TypeError, ValueError) as error:
            raise ServiceError("invalid_webhook", f"The body is malformed: {error!r}") from error


def _parse_payment(payment: Resource) -> ProviderReport:
    return ProviderReport(
        provider_ref=payment["payment_id"],
        outcome=PAYMENT_OUTCOMES.get(payment["status"], Outcome.PROCESSING),
        amount_cents=int(payment["amount"]),
        currency=payment["currency"],
    )


def _parse_refund(refund: Resource) -> ProviderReport:
    return ProviderReport(
        provider_ref=refund["payment_id"],
        outcome=REFUND_OUTCOMES.get(refund["status"], Outcome.REFUND_PENDING),
        amount_cents=int(refund["amount"]),
        currency=refund["currency"],
        refund_ref=refund["refund_id"],
    )


def _create_resource(path: str, *, resource_id: str, body: Resource) -> Resource:
    """POST `body`. If an earlier request already created `resource_id`, return that resource."""
    response = _send_request("POST", path, json=body)
    if response.status_code == 400 and DUPLICATE_ID_CODE in response.text:
        response = _send_request("GET", f"{path}/{resource_id}")
    return _read_resource(response)


def _send_request(method: str, path: str, **options: Any) -> httpx.Response:
    # The transport repeats only a failed connection, for which no request was sent.
    with httpx.Client(
        base_url=settings.HYPERSWITCH_URL,
        headers={"api-key": settings.HYPERSWITCH_API_KEY},
        timeout=TIMEOUT_SECONDS,
        transport=httpx.HTTPTransport(retries=1),
    ) as client:
        try:
            return client.request(method, path, **options)
        except httpx.RequestError as error:
            raise ProviderUnavailableError(f"{method} {path}: {type(error).__name__}") from error


def _read_resource(response: httpx.Response) -> Resource:
    summary = f"{response.request.method} {response.url.path} returned {response.status_code}"
    if response.is_client_error and response.status_code not in (408, 409, 423, 429):
        raise ProviderRefusalError(f"{summary}: {response.text[:200]}")
    if not response.is_success or "json" not in response.headers.get("Content-Type", ""):
        raise ProviderUnavailableError(f"{summary} without a JSON resource.")
    return dict(response.json())

"""The interface to a payment provider. Amounts are ISO 4217 minor units."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from django.conf import settings

from turnout.core.errors import UnavailableError
from turnout.core.providers import load_provider


class Outcome(StrEnum):
    # The checkout is waiting for the payer.
    OPEN = "open"
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    EXPIRED = "expired"
    REFUND_PENDING = "refund_pending"
    REFUND_SUCCEEDED = "refund_succeeded"
    REFUND_FAILED = "refund_failed"


@dataclass(frozen=True)
class CheckoutRequest:
    provider_ref: str
    amount_cents: int
    currency: str
    description: str
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class ProviderReport:
    """What the provider says about a payment or its refund, in a webhook or a response."""

    provider_ref: str
    outcome: Outcome
    amount_cents: int
    currency: str
    refund_ref: str | None = None
    webhook_event_id: str | None = None


class ProviderUnavailableError(UnavailableError):
    """The request may or may not have been carried out. Repeating it is safe."""

    def __init__(self, message: str) -> None:
        super().__init__("payment_provider_unavailable", message)


class ProviderRefusalError(UnavailableError):
    """The provider refused the request and did not carry it out."""

    def __init__(self, message: str) -> None:
        super().__init__("payment_provider_refused", message)


class PaymentProvider(Protocol):
    def create_checkout(self, request: CheckoutRequest) -> str:
        """Return the URL of the checkout page. A repeated `provider_ref` creates nothing."""

    def fetch_payment(self, provider_ref: str) -> ProviderReport | None:
        """Return the payment's current state, or None if the provider does not know it."""

    def create_refund(self, *, provider_ref: str, refund_ref: str) -> ProviderReport:
        """Refund the whole charge. A repeated `refund_ref` returns that refund's current state."""

    def handle_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> ProviderReport | None:
        """Verify and parse a webhook. Return None for one that concerns no payment or refund."""


def get_payment_provider() -> PaymentProvider:
    provider: PaymentProvider | None = load_provider(settings.PAYMENT_PROVIDER)
    if provider is None:
        raise UnavailableError("payment_provider_missing", "No payment provider is configured.")
    return provider

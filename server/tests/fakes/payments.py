"""A PaymentProvider that confirms or fails on demand.

Its records are in Django's file storage, so the web and worker processes see the same ones.
"""

import json
import uuid
from collections.abc import Mapping
from dataclasses import asdict, dataclass, replace

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils.crypto import constant_time_compare, salted_hmac

from turnout.core.errors import ServiceError
from turnout.payments.provider import (
    CheckoutRequest,
    Outcome,
    ProviderRefusalError,
    ProviderReport,
)

SIGNATURE_HEADER = "X-Fake-Signature"


@dataclass(frozen=True)
class FakeCheckout:
    provider_ref: str
    amount_cents: int
    currency: str
    description: str
    return_url: str
    outcome: str = Outcome.OPEN

    def build_report(self) -> ProviderReport:
        outcome = Outcome(self.outcome)
        return ProviderReport(self.provider_ref, outcome, self.amount_cents, self.currency)


class FakePaymentProvider:
    def create_checkout(self, request: CheckoutRequest) -> str:
        if load_checkout(request.provider_ref) is None:
            fields = asdict(request)
            del fields["expires_at"]
            save_checkout(FakeCheckout(**fields))
        return f"{settings.PUBLIC_URL}/dev/checkout/{request.provider_ref}"

    def fetch_payment(self, provider_ref: str) -> ProviderReport | None:
        checkout = load_checkout(provider_ref)
        return checkout.build_report() if checkout else None

    def create_refund(self, *, provider_ref: str, refund_ref: str) -> ProviderReport:
        report = self.fetch_payment(provider_ref)
        if report is None or report.outcome != Outcome.SUCCEEDED:
            raise ProviderRefusalError(f"Payment {provider_ref} has no charge to refund.")
        return replace(report, outcome=Outcome.REFUND_SUCCEEDED, refund_ref=refund_ref)

    def handle_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> ProviderReport | None:
        if not constant_time_compare(_sign_body(body), headers.get(SIGNATURE_HEADER, "")):
            raise ServiceError("invalid_signature", f"{SIGNATURE_HEADER} does not match the body.")
        fields = json.loads(body)
        return ProviderReport(**fields | {"outcome": Outcome(fields["outcome"])})


def load_checkout(provider_ref: str) -> FakeCheckout | None:
    if not default_storage.exists(_get_file_name(provider_ref)):
        return None
    with default_storage.open(_get_file_name(provider_ref)) as file:
        return FakeCheckout(**json.load(file))


def save_checkout(checkout: FakeCheckout) -> None:
    file_name = _get_file_name(checkout.provider_ref)
    default_storage.delete(file_name)
    default_storage.save(file_name, ContentFile(json.dumps(asdict(checkout)).encode()))


def finish_checkout(checkout: FakeCheckout, outcome: Outcome) -> ProviderReport:
    """Store the outcome at the provider and return the report for its webhook."""
    finished_checkout = replace(checkout, outcome=outcome)
    save_checkout(finished_checkout)
    return replace(finished_checkout.build_report(), webhook_event_id=str(uuid.uuid4()))


def build_webhook(report: ProviderReport) -> tuple[bytes, dict[str, str]]:
    """Return the body and the headers of a signed webhook."""
    body = json.dumps(asdict(report)).encode()
    return body, {SIGNATURE_HEADER: _sign_body(body)}


def _sign_body(body: bytes) -> str:
    return salted_hmac("fake_payment_webhook", body, algorithm="sha256").hexdigest()


def _get_file_name(provider_ref: str) -> str:
    return f"fake-payments/{provider_ref}.json"

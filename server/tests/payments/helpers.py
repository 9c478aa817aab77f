from dataclasses import replace

from django.test import Client

from tests.factories import build_check_in_operation, create_client, create_event, send_operations
from tests.fakes.payments import build_webhook, finish_checkout, load_checkout
from turnout.payments.provider import Outcome


def create_paid_event(*, price_cents=4500, currency="EUR", **fields):
    ticket_type = {"name": "Workshop", "price_cents": price_cents, "currency": currency}
    return create_event(ticket_types=[ticket_type], **fields)


def get_page_path(attendee):
    return f"/p/{attendee.portal_token}/payment"


def read_page(attendee):
    return Client().get(get_page_path(attendee)).text


def start_payment(attendee):
    """Press Pay and return the attendee's latest payment."""
    Client().post(get_page_path(attendee))
    return attendee.payments.latest("created_at")


def send_webhook(report):
    body, headers = build_webhook(report)
    return Client().post("/payments/webhook", body, "application/json", headers=headers)


def finish_payment(payment, outcome=Outcome.SUCCEEDED, **report_changes):
    """End the checkout at the provider, deliver its webhook and return the webhook's report."""
    report = finish_checkout(load_checkout(payment.provider_ref), outcome)
    report = replace(report, **report_changes)
    assert send_webhook(report).status_code == 200
    payment.refresh_from_db()
    return report


def pay_online(attendee):
    payment = start_payment(attendee)
    finish_payment(payment)
    attendee.refresh_from_db()
    return payment


def get_scan_reason(attendee):
    """Scan the pass and return why it is refused, or None if it is accepted."""
    client = create_client(attendee.event.owner)
    [result] = send_operations(client, build_check_in_operation(attendee))
    return result["reason"]

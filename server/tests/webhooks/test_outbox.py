from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from django.utils import timezone

from turnout.webhooks.messages import DeliveryError
from turnout.webhooks.models import Destination, FailureReason, WebhookDelivery
from turnout.webhooks.outbox import LEASE, MAX_ATTEMPT_COUNT, send_due_deliveries
from turnout.webhooks.tasks import RETENTION, delete_old_deliveries

REFUSAL = DeliveryError(FailureReason.REFUSED, "The response status is 500.")


@pytest.fixture
def clock():
    with time_machine.travel(timezone.now()) as traveller:
        yield traveller


def queue_delivery(event, destination=Destination.CRM):
    return event.webhook_deliveries.create(destination=destination, type="test")


def run_outbox(side_effect=None, destination=Destination.CRM):
    """Return the ids of the messages that were attempted."""
    send_message = Mock(side_effect=side_effect)
    send_due_deliveries(
        destination,
        deliveries=WebhookDelivery.objects.all(),
        build_data=lambda delivery: {},
        send_message=send_message,
    )
    return [call.args[0].id for call in send_message.call_args_list]


def test_deliveries_are_sent_once_in_order(event):
    expected_ids = [queue_delivery(event).id for _ in range(3)]

    assert run_outbox() + run_outbox() == expected_ids


def test_failed_delivery_is_retried_with_the_same_id(event, clock):
    delivery = queue_delivery(event)
    run_outbox(REFUSAL)

    clock.shift(timedelta(seconds=11))

    assert run_outbox() == [delivery.id]


def test_retry_delay_doubles(event, clock):
    queue_delivery(event)
    run_outbox(REFUSAL)
    clock.shift(timedelta(seconds=11))
    run_outbox(REFUSAL)

    clock.shift(timedelta(seconds=11))

    assert run_outbox() == []


def test_retry_after_holds_all_deliveries_of_the_destination(event, clock):
    queue_delivery(event)
    queue_delivery(event)
    run_outbox(DeliveryError(FailureReason.REFUSED, "429", retry_after=timedelta(minutes=10)))

    clock.shift(timedelta(minutes=9))
    assert run_outbox() == []
    clock.shift(timedelta(minutes=2))
    assert len(run_outbox()) == 2


def test_refused_delivery_does_not_block_later_ones(event, clock):
    queue_delivery(event)
    later_delivery = queue_delivery(event)
    run_outbox(REFUSAL)

    clock.shift(timedelta(seconds=11))

    assert run_outbox()[0] == later_delivery.id


def test_failure_does_not_pause_the_other_destination(event):
    queue_delivery(event)
    signage_delivery = queue_delivery(event, Destination.SIGNAGE)
    run_outbox(REFUSAL)

    assert run_outbox(destination=Destination.SIGNAGE) == [signage_delivery.id]


def test_delivery_fails_after_its_last_attempt(event, clock):
    delivery = queue_delivery(event)
    attempted_ids = []

    for _ in range(MAX_ATTEMPT_COUNT + 2):
        attempted_ids += run_outbox(REFUSAL)
        clock.shift(timedelta(hours=2))

    delivery.refresh_from_db()
    assert (delivery.status, len(attempted_ids)) == ("failed", MAX_ATTEMPT_COUNT)


def test_delivery_of_a_crashed_attempt_is_sent_after_its_lease(event, clock):
    delivery = queue_delivery(event)
    with pytest.raises(SystemExit):
        run_outbox(SystemExit)

    clock.shift(LEASE)

    assert run_outbox() == [delivery.id]


def test_second_worker_sends_nothing_while_the_first_is_sending(event):
    queue_delivery(event)
    queue_delivery(event)
    second_worker_ids = []

    run_outbox(lambda message: second_worker_ids.extend(run_outbox()))

    assert second_worker_ids == []


def test_cleanup_deletes_only_delivered_rows(event, clock):
    queue_delivery(event)
    run_outbox()
    pending_delivery = queue_delivery(event)

    clock.shift(RETENTION + timedelta(days=1))
    delete_old_deliveries()

    assert list(WebhookDelivery.objects.all()) == [pending_delivery]

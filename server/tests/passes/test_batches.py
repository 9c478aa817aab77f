from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from tests.factories import create_attendee, create_client, create_event
from tests.passes.helpers import read_qr_codes
from turnout.events.signals import event_erased
from turnout.passes import batches, tasks
from turnout.passes.models import BadgeBatch


@pytest.fixture(autouse=True)
def _use_small_parts(monkeypatch):
    monkeypatch.setattr(batches, "PART_SIZE", 2)


@pytest.fixture
def attendees(event):
    return [create_attendee(event, last_name=name) for name in ("Zhou", "adeyemi", "Moreau")]


def request_batch(event, size="4x3"):
    return create_client(event.owner).post(f"/events/{event.id}/badges", {"size": size})


def get_batch(event):
    return create_client(event.owner).get(f"/events/{event.id}/badges").json()["batch"]


def test_pdf_has_one_badge_per_attendee_by_last_name(client, event, attendees):
    create_attendee(event, status="cancelled")
    request_batch(event)

    tasks.render_badge_batches()

    codes = read_qr_codes(client.get(get_batch(event)["pdfUrl"]).content)
    assert [code.text for code in codes] == [attendees[index].qr_payload for index in (1, 2, 0)]


def test_progress_is_reported_between_runs(monkeypatch, event, attendees):
    monkeypatch.setattr(batches, "RUN_DURATION", timedelta())
    request_batch(event)

    progress = []
    for _ in range(3):
        tasks.render_badge_batches()
        batch = get_batch(event)
        progress.append((batch["status"], batch["renderedCount"]))

    assert progress == [("rendering", 2), ("rendering", 3), ("ready", 3)]


def test_new_request_replaces_the_earlier_pdf(client, event, attendees):
    request_batch(event)
    tasks.render_badge_batches()
    earlier_url = get_batch(event)["pdfUrl"]

    request_batch(event, "a6")

    assert client.get(earlier_url).status_code == 404


def test_batch_fails_after_three_interrupted_runs(event, attendees):
    request_batch(event)
    BadgeBatch.objects.update(attempt_count=3)

    tasks.render_badge_batches()

    assert get_batch(event)["status"] == "failed"


def test_virtual_event_has_no_badges():
    event = create_event(format="virtual")
    create_attendee(event)

    assert request_batch(event).json()["code"] == "no_badges"


def test_request_beyond_the_limit_is_refused(monkeypatch, event, attendees):
    monkeypatch.setattr(batches, "MAX_BADGE_COUNT", 2)

    assert request_batch(event).json()["code"] == "too_many_badges"


def test_pdf_is_deleted_after_a_day(event, attendees):
    request_batch(event)

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        tasks.delete_old_badge_batches()

    assert get_batch(event) is None


def test_erasure_deletes_the_pdf(event, attendees):
    request_batch(event)

    event_erased.send(sender=None, event=event)

    assert get_batch(event) is None

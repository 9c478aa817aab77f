from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_event,
    send_operations,
)
from tests.fakes.crm import FakeCrmExport
from tests.webhooks.receiver import SECRET, run_receiver
from turnout.attendees.services import delete_attendee
from turnout.attendees.writes import stamp_attendees
from turnout.checkins.online import join_online
from turnout.crm import services
from turnout.crm.tasks import export_crm_changes
from turnout.events.locking import advance_revision, lock_event
from turnout.events.services import update_event
from turnout.webhooks import outbox
from turnout.webhooks.messages import DeliveryError
from turnout.webhooks.models import FailureReason


@pytest.fixture
def event():
    return create_event(format="hybrid", crm_sync_enabled=True)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(timezone.now()) as traveller:
        yield traveller


def run_export(key="attendees"):
    """Run the task against a working CRM, and return the records of `key` that it received."""
    FakeCrmExport.reset_state()
    export_crm_changes()
    return [record for message in FakeCrmExport.messages for record in message.data.get(key, [])]


def run_failing_export(clock):
    """Run the task against an unreachable CRM, and advance the time until the retry is due."""
    FakeCrmExport.error = DeliveryError(FailureReason.UNREACHABLE, "Connection refused.")
    export_crm_changes()
    clock.shift(timedelta(seconds=11))


def create_lead(attendee, **fields):
    event = attendee.event
    sponsor, _ = event.sponsors.get_or_create(name="Orbit", contact_email="leo@example.org")
    with lock_event(event.id):
        revision = advance_revision(event.id)
        return event.leads.create(sponsor=sponsor, attendee=attendee, revision=revision, **fields)


def get_status(client, event):
    return client.get(f"/events/{event.id}/crm").json()


def test_event_without_sync_sends_nothing():
    create_attendee(create_event())

    assert run_export() == []


def test_enabling_sync_sends_the_existing_attendees():
    event = create_event()
    attendee = create_attendee(event)

    update_event(event=event, crm_sync_enabled=True)

    assert [record["email"] for record in run_export()] == [attendee.email]


def test_only_changed_attendees_are_sent_again(event):
    create_attendee(event)
    run_export()

    attendee = create_attendee(event)

    assert [record["id"] for record in run_export()] == [attendee.id]


def test_records_are_split_into_messages(event, monkeypatch):
    monkeypatch.setattr(services, "RECORDS_PER_MESSAGE", 2)
    for _ in range(5):
        create_attendee(event)

    run_export()

    assert sorted(len(item.data["attendees"]) for item in FakeCrmExport.messages) == [1, 2, 2]


def test_check_in_is_sent_as_attendance(event, owner_client):
    attendee = create_attendee(event)
    run_export()
    scanned_at = timezone.now() - timedelta(minutes=5)

    send_operations(
        owner_client, build_check_in_operation(attendee, admitted=True, scanned_at=scanned_at)
    )

    [record] = run_export()
    assert record["attendance"] == {"checkedInAt": scanned_at, "joinedOnlineAt": None}


def test_joining_online_is_sent_as_attendance(event):
    attendee = create_attendee(event)
    run_export()

    join_online(event=event, attendee_id=attendee.id)

    [record] = run_export()
    assert record["attendance"]["joinedOnlineAt"] == attendee.online_attendance.joined_at


def test_deleted_attendee_is_sent_without_personal_data(event):
    delete_attendee(event=event, attendee_id=create_attendee(event).id)

    [record] = run_export()

    assert set(record) == {"id", "revision", "deletedAt"}


def test_lead_is_sent_with_its_sponsor_note_and_rating(event):
    create_lead(create_attendee(event), note="Wants a demo", rating=5)

    [lead] = run_export("leads")

    assert (lead["sponsor"]["name"], lead["note"], lead["rating"]) == ("Orbit", "Wants a demo", 5)


def test_attendee_who_opted_out_is_in_no_lead_message(event):
    create_lead(create_attendee(event, shares_with_sponsors=False))

    assert run_export("leads") == []


def test_opting_out_removes_a_lead_that_is_waiting(event, clock):
    attendee = create_attendee(event)
    create_lead(attendee)
    other_lead = create_lead(create_attendee(event))
    run_failing_export(clock)

    with lock_event(event.id):
        stamp_attendees(event_id=event.id, attendee_ids=[attendee.id], shares_with_sponsors=False)

    assert [lead["id"] for lead in run_export("leads")] == [other_lead.id]


def test_disabling_sync_holds_waiting_deliveries_until_it_is_enabled(event, clock):
    create_attendee(event)
    run_failing_export(clock)

    update_event(event=event, crm_sync_enabled=False)
    assert run_export() == []
    update_event(event=event, crm_sync_enabled=True)
    assert len(run_export()) == 1


def test_adapter_sends_signed_payloads_without_credentials(event, settings):
    attendee = create_attendee(event)
    create_lead(attendee, pass_code_prefix=attendee.pass_code[:8])

    with run_receiver() as receiver:
        settings.CRM_EXPORT = "turnout.crm.export.WebhookCrmExport"
        settings.CRM_WEBHOOK_URL = receiver.url
        settings.CRM_WEBHOOK_SECRET = SECRET
        export_crm_changes()

    payloads = receiver.list_verified_payloads()
    assert [payload["type"] for payload in payloads] == ["attendees.updated", "leads.updated"]
    assert attendee.pass_code[:8] not in str(payloads)
    assert attendee.portal_token not in str(payloads)


def test_status_lists_a_delivery_with_its_record_count(event, owner_client):
    create_attendee(event)
    create_attendee(event)
    run_export()

    [delivery] = get_status(owner_client, event)["deliveries"]

    assert (delivery["status"], delivery["recordCount"]) == ("delivered", 2)


def test_status_tells_why_a_delivery_is_waiting(event, owner_client, clock):
    create_attendee(event)
    run_failing_export(clock)

    [delivery] = get_status(owner_client, event)["deliveries"]

    assert (delivery["status"], delivery["failureReason"]) == ("pending", "unreachable")


def test_retry_sends_a_failed_delivery(event, owner_client, clock, monkeypatch):
    monkeypatch.setattr(outbox, "MAX_ATTEMPT_COUNT", 1)
    create_attendee(event)
    run_failing_export(clock)
    assert get_status(owner_client, event)["failedCount"] == 1

    owner_client.post(f"/events/{event.id}/crm/retry")

    assert len(run_export()) == 1


def test_unconfigured_crm_is_reported_and_queues_nothing(event, owner_client, settings):
    settings.CRM_EXPORT = ""
    create_attendee(event)

    export_crm_changes()

    status = get_status(owner_client, event)
    assert (status["isConfigured"], status["deliveries"]) == (False, [])

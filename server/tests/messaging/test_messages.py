import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import create_attendee, create_client, create_event
from tests.fakes.sms import list_sent_sms
from tests.messaging.helpers import (
    create_upcoming_event,
    get_html,
    post_message,
    read_deliveries,
    read_log,
    run_worker,
    run_worker_after,
)
from turnout.checkins.models import OnlineAttendance
from turnout.events.services import archive_event, publish_event, update_event
from turnout.messaging import selectors
from turnout.messaging.models import Message
from turnout.messaging.push_log import record_push
from turnout.portal.links import build_portal_url

HOUR = timedelta(hours=1)
VALID_BODY = {"channel": "email", "template": "announcement", "subject": "News", "body": "Hello"}


def schedule_message(client, event, **fields):
    return post_message(client, event, scheduledAt=timezone.now() + HOUR, **fields)


def test_scheduled_reminder_sends_one_email_and_no_sms(event, owner_client, mailoutbox):
    create_attendee(event, phone=None)
    schedule_message(owner_client, event, template="reminder")

    run_worker()
    assert read_log(owner_client, event)[0]["status"] == "scheduled"

    run_worker_after(HOUR)
    [entry] = read_log(owner_client, event)
    assert (entry["status"], entry["sentCount"]) == ("sent", 1)
    assert (len(mailoutbox), list_sent_sms()) == (1, [])


def test_sms_skips_attendees_with_no_phone(event, owner_client):
    create_attendee(event, first_name="Ada", phone="+447700900123")
    create_attendee(event, first_name="Bo")

    message = post_message(owner_client, event, channel="sms", body="Hi {first_name}")
    run_worker()

    deliveries = read_deliveries(owner_client, event, message)
    assert list_sent_sms() == [("+447700900123", "Hi Ada")]
    assert [(row["status"], row["reason"]) for row in deliveries] == [
        ("sent", None),
        ("skipped", "no_phone"),
    ]


def test_audience_is_resolved_at_send_time(event, owner_client, mailoutbox):
    schedule_message(owner_client, event)
    late_attendee = create_attendee(event)

    run_worker_after(HOUR)

    assert [email.to for email in mailoutbox] == [[late_attendee.email]]


@pytest.mark.parametrize(
    ("audience_filter", "expected_names"),
    [
        ({}, ["Invited", "Joined", "Venue"]),
        ({"statuses": ["invited", "cancelled"]}, ["Cancelled", "Invited"]),
        ({"attendanceMode": "virtual"}, ["Joined"]),
        ({"hasAttended": True}, ["Joined"]),
        ({"statuses": ["registered"], "hasAttended": False}, ["Venue"]),
    ],
)
def test_audience_filter_selects_recipients(audience_filter, expected_names, mailoutbox):
    event = create_event(format="hybrid")
    create_attendee(event, first_name="Venue")
    create_attendee(event, first_name="Invited", status="invited")
    create_attendee(event, first_name="Cancelled", status="cancelled")
    create_attendee(event, first_name="Deleted", deleted_at=timezone.now())
    viewer = create_attendee(event, first_name="Joined", ticket_type=event.ticket_types.last())
    OnlineAttendance.objects.create(event=event, attendee=viewer)

    client = create_client(event.owner)
    post_message(client, event, subject="{first_name}", audienceFilter=audience_filter)
    run_worker()

    assert sorted(email.subject for email in mailoutbox) == expected_names


def test_audience_filter_selects_a_ticket_type(mailoutbox):
    event = create_event(ticket_types=[{"name": "General"}, {"name": "Speaker"}])
    create_attendee(event)
    speaker = create_attendee(event, ticket_type=event.ticket_types.last())

    audience_filter = {"ticketTypeIds": [speaker.ticket_type_id]}
    post_message(create_client(event.owner), event, audienceFilter=audience_filter)
    run_worker()

    assert [email.to for email in mailoutbox] == [[speaker.email]]


@pytest.mark.parametrize("template", ["survey", "content", "certificate"])
def test_follow_up_template_links_to_its_page(event, owner_client, template, mailoutbox):
    attendee = create_attendee(event)

    post_message(owner_client, event, template=template)
    run_worker()

    assert build_portal_url(attendee, f"portal-{template}") in mailoutbox[0].body


def test_thank_you_lists_only_the_organizers_public_events(event, owner_client, mailoutbox):
    create_attendee(event)
    create_upcoming_event(owner=event.owner, name="Open Day", registration_enabled=True)
    create_upcoming_event(owner=event.owner, name="Board Dinner")
    create_upcoming_event(name="Rival Expo", registration_enabled=True)

    post_message(owner_client, event, template="thank_you")
    run_worker()

    names = ["Open Day", "Board Dinner", "Rival Expo"]
    assert [name for name in names if name in get_html(mailoutbox[0])] == ["Open Day"]


def test_scheduled_message_can_be_edited(event, owner_client, mailoutbox):
    create_attendee(event)
    message = schedule_message(owner_client, event)

    url = f"/events/{event.id}/messages/{message['id']}"
    owner_client.put(url, VALID_BODY | {"subject": "Edited"})
    run_worker()

    assert [email.subject for email in mailoutbox] == ["Edited"]


def test_cancelled_message_is_not_sent(event, owner_client, mailoutbox):
    create_attendee(event)
    message = schedule_message(owner_client, event)

    owner_client.delete(f"/events/{event.id}/messages/{message['id']}")
    run_worker_after(HOUR)

    assert (mailoutbox, read_log(owner_client, event)) == ([], [])


@pytest.mark.parametrize("method", ["put", "delete"])
def test_started_message_cannot_be_changed(event, owner_client, method):
    message = post_message(owner_client, event)
    run_worker()

    url = f"/events/{event.id}/messages/{message['id']}"
    response = getattr(owner_client, method)(url, VALID_BODY)

    assert (response.status_code, response.json()["code"]) == (409, "message_started")


def test_message_of_another_event_is_not_found(event, owner_client):
    other_event = create_event()
    message = schedule_message(create_client(other_event.owner), other_event)

    response = owner_client.delete(f"/events/{event.id}/messages/{message['id']}")

    assert response.status_code == 404


def test_repeated_request_sends_once(event, owner_client, mailoutbox):
    create_attendee(event)
    message_id = uuid.uuid4()

    for _ in range(2):
        post_message(owner_client, event, id=message_id)
        run_worker()

    assert len(mailoutbox) == 1


def test_message_for_a_draft_waits_for_publication(mailoutbox):
    event = create_upcoming_event(published_at=None)
    create_attendee(event)

    message = post_message(create_client(event.owner), event)
    run_worker()
    assert (message["status"], mailoutbox) == ("draft", [])

    publish_event(event=event)
    run_worker()
    assert len(mailoutbox) == 1


def test_archiving_stops_a_scheduled_message(event, owner_client, mailoutbox):
    create_attendee(event)
    schedule_message(owner_client, event)

    archive_event(event=event)
    run_worker_after(HOUR)

    assert (mailoutbox, read_log(owner_client, event)[0]["skippedCount"]) == ([], 1)


@pytest.mark.parametrize(("template", "expected_days"), [("reminder", 2), ("announcement", 0)])
def test_moving_the_event_moves_only_reminders(template, expected_days):
    event = create_upcoming_event()
    schedule_message(create_client(event.owner), event, template=template)
    original_time = Message.objects.get().scheduled_at

    shift = timedelta(days=2)
    update_event(event=event, starts_at=event.starts_at + shift, ends_at=event.ends_at + shift)

    assert Message.objects.get().scheduled_at - original_time == timedelta(days=expected_days)


@pytest.mark.parametrize(
    ("fields", "field", "code"),
    [
        ({"subject": " "}, "subject", "required"),
        ({"body": ""}, "body", "blank"),
        ({"channel": "sms", "body": "x" * 501}, "body", "max_length"),
        ({"scheduledAt": "2020-01-01T00:00:00Z"}, "scheduledAt", "scheduled_in_past"),
        ({"template": "receipt"}, "template", "invalid_choice"),
    ],
)
def test_invalid_message_names_the_field(event, owner_client, fields, field, code):
    response = owner_client.post(f"/events/{event.id}/messages", VALID_BODY | fields)

    [error] = response.json()["details"]["fields"]
    assert (error["field"], error["code"]) == (field, code)
    assert not Message.objects.exists()


def test_sms_is_refused_when_no_gateway_is_configured(event, owner_client, settings):
    settings.SMS_SENDER = ""

    response = owner_client.post(f"/events/{event.id}/messages", VALID_BODY | {"channel": "sms"})

    assert response.json()["code"] == "sms_unavailable"


def test_push_appears_in_the_log(event, owner_client):
    record_push(event=event, text="Lunch is served", recipient_count=4)

    [entry] = read_log(owner_client, event)

    assert (entry["channel"], entry["status"], entry["sentCount"]) == ("push", "sent", 4)


def test_log_takes_a_constant_number_of_queries(event, owner_client, django_assert_max_num_queries):
    create_attendee(event)
    for _ in range(5):
        post_message(owner_client, event)
    run_worker()

    with django_assert_max_num_queries(4):
        read_log(owner_client, event)


def test_deliveries_are_paginated(event, owner_client, monkeypatch):
    monkeypatch.setattr(selectors, "DELIVERY_PAGE_SIZE", 2)
    for name in "CAB":
        create_attendee(event, first_name=name, last_name="")
    message = post_message(owner_client, event)
    run_worker()

    url = f"/events/{event.id}/messages/{message['id']}/deliveries"
    pages = [owner_client.get(url, {"offset": offset}).json() for offset in (0, 2)]

    assert [row["attendeeName"] for page in pages for row in page["results"]] == ["A", "B", "C"]
    assert [page["nextOffset"] for page in pages] == [2, None]

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import create_attendee, create_client
from tests.fakes.sms import list_sent_sms
from tests.messaging.helpers import create_upcoming_event, find_part, run_worker, run_worker_after
from turnout.events.services import publish_event, update_event
from turnout.messaging.passes import queue_invitations

DAY = timedelta(days=1)
MINUTE = timedelta(minutes=1)


def switch_automation(event, automation, *, is_enabled):
    body = {"automation": automation, "isEnabled": is_enabled}
    return create_client(event.owner).post(f"/events/{event.id}/automations", body).json()


def move_event(event, shift):
    update_event(event=event, starts_at=event.starts_at + shift, ends_at=event.ends_at + shift)


@pytest.fixture
def event():
    event = create_upcoming_event(starts_in=7 * DAY)
    create_attendee(event, phone="+447700900123")
    return event


def test_reminder_is_not_sent_early(event, mailoutbox):
    run_worker_after(6 * DAY - MINUTE)

    assert mailoutbox == []


def test_reminder_goes_out_once_by_email_and_sms(event, mailoutbox):
    run_worker_after(6 * DAY)
    run_worker_after(7 * DAY - 5 * MINUTE)

    assert (len(mailoutbox), len(list_sent_sms())) == (1, 1)


def test_in_person_reminder_has_the_venue_and_qr_code(event, mailoutbox):
    run_worker_after(6 * DAY)

    assert "Where: Harbour Hall" in mailoutbox[0].body
    assert find_part(mailoutbox[0], "image/png") is not None


def test_reminder_goes_only_to_seat_holders(event, mailoutbox):
    create_attendee(event, status="invited")
    create_attendee(event, status="cancelled")

    run_worker_after(6 * DAY)

    assert len(mailoutbox) == 1


def test_only_virtual_tickets_get_the_15_minute_reminder(mailoutbox):
    event = create_upcoming_event(starts_in=7 * DAY, format="hybrid")
    create_attendee(event)
    viewer = create_attendee(event, ticket_type=event.ticket_types.last())
    run_worker_after(6 * DAY)
    mailoutbox.clear()

    run_worker_after(7 * DAY - 15 * MINUTE)

    [email] = mailoutbox
    assert email.to == [viewer.email]
    assert "Open your join page" in email.body


def test_draft_gets_no_reminder(mailoutbox):
    create_attendee(create_upcoming_event(starts_in=7 * DAY, published_at=None))

    run_worker_after(6 * DAY)

    assert mailoutbox == []


def test_event_published_after_the_reminder_time_gets_none(mailoutbox):
    create_attendee(create_upcoming_event(starts_in=DAY / 2, published_at=timezone.now()))

    run_worker()

    assert mailoutbox == []


def test_unsent_reminder_moves_with_the_event(event, mailoutbox):
    move_event(event, 3 * DAY)

    run_worker_after(6 * DAY)
    assert mailoutbox == []

    run_worker_after(9 * DAY)
    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("shift", "expected_count"), [(30 * MINUTE, 1), (30 * DAY, 2)])
def test_only_a_long_postponement_repeats_the_reminder(event, shift, expected_count, mailoutbox):
    run_worker_after(6 * DAY)

    move_event(event, shift)
    run_worker_after(6 * DAY + shift)

    assert len(mailoutbox) == expected_count


def test_each_channel_of_a_reminder_has_its_own_switch(event, mailoutbox):
    switch_automation(event, "day_before_sms", is_enabled=False)

    run_worker_after(6 * DAY)

    assert (len(mailoutbox), list_sent_sms()) == (1, [])


def test_automation_can_be_switched_on_again(event, mailoutbox):
    switch_automation(event, "day_before_email", is_enabled=False)
    switch_automation(event, "day_before_email", is_enabled=True)

    run_worker_after(6 * DAY)

    assert len(mailoutbox) == 1


def test_no_invitation_is_sent_while_switched_off(event, mailoutbox):
    switch_automation(event, "invitation", is_enabled=False)

    queue_invitations(event=event, attendees=[create_attendee(event, status="invited")])
    run_worker()

    assert mailoutbox == []


def test_switching_off_cancels_the_invitations_of_a_draft(mailoutbox):
    event = create_upcoming_event(published_at=None)
    queue_invitations(event=event, attendees=[create_attendee(event, status="invited")])

    switch_automation(event, "invitation", is_enabled=False)
    publish_event(event=event)
    run_worker()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("event_format", "expected_automations"),
    [
        ("in_person", ["invitation", "day_before_email"]),
        ("virtual", ["invitation", "day_before_email", "starting_soon_email"]),
    ],
)
def test_settings_list_the_automations_that_apply(settings, event_format, expected_automations):
    settings.SMS_SENDER = ""
    event = create_upcoming_event(format=event_format)

    body = create_client(event.owner).get(f"/events/{event.id}/messaging").json()

    assert [item["automation"] for item in body["automations"]] == expected_automations

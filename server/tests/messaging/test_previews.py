import pytest
from django.utils import timezone

from tests.factories import create_attendee
from tests.fakes.sms import list_sent_sms
from tests.messaging.helpers import find_part
from turnout.core.qr_codes import render_qr_png

REMINDER = {
    "channel": "email",
    "template": "reminder",
    "subject": "Hi {first_name}",
    "body": "{ticket} at {venue}: {link}",
}


@pytest.fixture
def preview_message(event, owner_client):
    url = f"/events/{event.id}/messages/preview"
    return lambda **fields: owner_client.post(url, REMINDER | fields).json()


@pytest.fixture
def send_test(event, owner_client):
    url = f"/events/{event.id}/messages/test"
    return lambda **fields: owner_client.post(url, REMINDER | fields)


def test_preview_counts_recipients_and_skipped_attendees(event, preview_message):
    create_attendee(event)
    create_attendee(event, email=None)
    create_attendee(event, unsubscribed_at=timezone.now())

    preview = preview_message()

    assert preview["recipientCount"] == 1
    assert preview["skipped"] == [
        {"reason": "no_email", "count": 1},
        {"reason": "unsubscribed", "count": 1},
    ]


def test_preview_cycles_through_real_recipients(event, preview_message):
    create_attendee(event, first_name="Ada")
    create_attendee(event, first_name="Bo")

    subjects = [preview_message(recipientIndex=index)["subject"] for index in range(3)]

    assert subjects == ["Hi Ada", "Hi Bo", "Hi Ada"]


def test_preview_of_an_empty_audience_shows_the_organizer(preview_message):
    assert preview_message()["subject"] == "Hi Maya"


def test_preview_does_not_reveal_the_personal_link(event, preview_message):
    attendee = create_attendee(event)

    assert attendee.portal_token not in str(preview_message())


def test_preview_counts_segments_with_the_personal_link(event, preview_message):
    create_attendee(event, phone="+447700900123")

    preview = preview_message(channel="sms", body="x" * 120 + "{link}")

    assert len(preview["body"]) <= 160
    assert preview["segmentCount"] == 2


def test_preview_lists_unknown_merge_fields(preview_message):
    assert preview_message(body="{first_name} {nickname}")["unknownFields"] == ["nickname"]


def test_test_email_goes_only_to_the_organizer(event, send_test, mailoutbox):
    create_attendee(event, first_name="Ada")

    send_test()

    assert [(item.to, item.subject) for item in mailoutbox] == [
        ([event.owner.email], "[Test] Hi Ada")
    ]


def test_test_email_reveals_neither_link_nor_pass(event, send_test, mailoutbox):
    attendee = create_attendee(event)

    send_test()

    png = find_part(mailoutbox[0], "image/png").get_payload(decode=True)
    assert attendee.portal_token not in mailoutbox[0].message().as_string()
    assert png != render_qr_png(attendee.qr_payload)


def test_test_sms_goes_to_the_given_number(send_test):
    send_test(channel="sms", phone="07700 900123")

    assert [sms.to for sms in list_sent_sms()] == ["+447700900123"]


@pytest.mark.parametrize(
    ("phone", "code"), [("12", "validation_error"), ("+447700900000", "sms_failed")]
)
def test_failed_test_sms_is_reported(send_test, phone, code):
    assert send_test(channel="sms", phone=phone).json()["code"] == code

import io

import pytest
import zxingcpp
from PIL import Image

from tests.factories import create_attendee, create_client, create_event, create_member
from tests.fakes.sms import list_sent_sms
from tests.messaging.helpers import create_upcoming_event, find_part, get_html, run_worker
from turnout.attendees.services import cancel_attendee
from turnout.checkins.models import OnlineAttendance
from turnout.events.services import publish_event
from turnout.messaging.notices import queue_schedule_change_notice
from turnout.messaging.passes import queue_invitations, queue_pass_deliveries
from turnout.messaging.receipts import queue_receipt
from turnout.portal.links import build_portal_url


def send_pass(attendee):
    queue_pass_deliveries(event=attendee.event, attendees=[attendee])
    run_worker()


def test_pass_email_has_the_scannable_qr_code(event, mailoutbox):
    attendee = create_attendee(event)

    send_pass(attendee)

    [email] = mailoutbox
    png = find_part(email, "image/png").get_payload(decode=True)
    assert email.subject == "Your pass for Product Summit"
    assert zxingcpp.read_barcode(Image.open(io.BytesIO(png))).text == attendee.qr_payload


def test_qr_code_is_inline_and_calendar_file_is_attached(event, mailoutbox):
    send_pass(create_attendee(event))

    [email] = mailoutbox
    assert [part.get_content_type() for part in email.message().walk()] == [
        "multipart/mixed",
        "multipart/related",
        "multipart/alternative",
        "text/plain",
        "text/html",
        "image/png",
        "text/calendar",
    ]
    assert 'src="cid:pass-qr"' in get_html(email)


def test_replies_go_to_the_organizer(event, mailoutbox):
    send_pass(create_attendee(event))

    assert mailoutbox[0].reply_to == [event.owner.email]


def test_virtual_ticket_gets_its_join_page_and_never_the_virtual_url(mailoutbox):
    attendee = create_attendee(create_event(format="virtual"))

    send_pass(attendee)

    [email] = mailoutbox
    assert f"Open your join page: {build_portal_url(attendee)}" in email.body
    assert find_part(email, "image/png") is None
    assert "stream.example.org" not in email.message().as_string()


def test_unpaid_attendee_gets_the_payment_link_and_no_qr_code(mailoutbox):
    attendee = create_attendee(create_event(ticket_types=[{"name": "VIP", "price_cents": 900}]))

    send_pass(attendee)

    [email] = mailoutbox
    assert f"Pay for your ticket: {build_portal_url(attendee, 'portal-payment')}" in email.body
    assert find_part(email, "image/png") is None


def test_invitation_to_a_priced_ticket_states_the_price(mailoutbox):
    event = create_event(ticket_types=[{"name": "VIP", "price_cents": 900, "currency": "EUR"}])

    send_pass(create_attendee(event, status="invited"))

    assert "To pay: €9.00" in mailoutbox[0].body


def test_unpaid_attendee_is_told_when_the_seat_hold_ends(mailoutbox):
    event = create_event(time_zone="Asia/Tokyo", ticket_types=[{"name": "VIP", "price_cents": 900}])
    attendee = create_attendee(event)
    event.attendees.update(hold_expires_at="2036-05-14T09:30:00Z")

    send_pass(attendee)

    assert "Pay by 18:30 Tokyo time to keep your seat." in mailoutbox[0].body


def test_invited_attendee_gets_the_accept_link_and_no_qr_code(event, mailoutbox):
    attendee = create_attendee(event, status="invited")

    send_pass(attendee)

    [email] = mailoutbox
    assert f"Accept the invitation: {build_portal_url(attendee)}" in email.body
    assert find_part(email, "image/png") is None


def test_attendee_with_only_a_phone_gets_the_link_by_sms(event):
    attendee = create_attendee(event, email=None, phone="+447700900123")

    send_pass(attendee)

    [sms] = list_sent_sms()
    assert sms.to == "+447700900123"
    assert sms.text.endswith(build_portal_url(attendee))


def test_invitations_fall_back_to_sms(event, mailoutbox):
    attendees = [
        create_attendee(event, status="invited", email="a@example.org", phone="+447700900111"),
        create_attendee(event, status="invited", email=None, phone="+447700900222"),
    ]
    create_attendee(event, status="invited")

    queue_invitations(event=event, attendees=attendees)
    run_worker()

    assert [email.to for email in mailoutbox] == [["a@example.org"]]
    assert [sms.to for sms in list_sent_sms()] == ["+447700900222"]


@pytest.mark.parametrize("queue", [queue_pass_deliveries, queue_invitations])
@pytest.mark.parametrize("attendee_count", [1, 3])
def test_draft_sends_nothing_until_it_is_published(queue, attendee_count, mailoutbox):
    event = create_upcoming_event(published_at=None)
    queue(event=event, attendees=[create_attendee(event) for _ in range(attendee_count)])

    run_worker()
    assert mailoutbox == []

    publish_event(event=event)
    run_worker()
    assert len(mailoutbox) == attendee_count


def test_pass_queued_twice_for_a_draft_is_sent_once(mailoutbox):
    event = create_upcoming_event(published_at=None)
    attendee = create_attendee(event)
    send_pass(attendee)
    send_pass(attendee)

    publish_event(event=event)
    run_worker()

    assert len(mailoutbox) == 1


def test_attendee_cancelled_after_queueing_gets_no_pass(event, mailoutbox):
    attendee = create_attendee(event)
    queue_pass_deliveries(event=event, attendees=[attendee])

    cancel_attendee(event=event, attendee_id=attendee.id)
    run_worker()

    assert mailoutbox == []


def test_queueing_many_passes_takes_one_query(event, django_assert_num_queries):
    attendees = [create_attendee(event) for _ in range(5)]

    with django_assert_num_queries(1):
        queue_pass_deliveries(event=event, attendees=attendees)


@pytest.mark.parametrize(
    ("is_refund", "line"), [(False, "Paid: €16.50"), (True, "Refunded: €16.50")]
)
def test_receipt_states_the_amount(event, is_refund, line, mailoutbox):
    attendee = create_attendee(event)

    queue_receipt(attendee=attendee, amount_cents=1650, currency="EUR", is_refund=is_refund)
    run_worker()

    assert line in mailoutbox[0].body


def test_schedule_change_notice_omits_cancelled_attendees(event, mailoutbox):
    attendee = create_attendee(event)
    create_attendee(event, status="cancelled")

    queue_schedule_change_notice(event=event)
    run_worker()

    assert [email.to for email in mailoutbox] == [[attendee.email]]


def test_staff_resend_reports_the_sms_channel(event):
    attendee = create_attendee(event, email=None, phone="+447700900123")
    staff_client = create_client(create_member(event).user)

    response = staff_client.post(f"/events/{event.id}/attendees/{attendee.id}/resend")
    run_worker()

    assert response.json() == {"channel": "sms"}
    assert len(list_sent_sms()) == 1


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"status": "cancelled"}, "pass_cancelled"),
        ({"email": None}, "attendee_unreachable"),
        ({"email": None, "phone": "+447700900123"}, "sms_unavailable"),
    ],
)
def test_resend_says_why_it_cannot_send(event, owner_client, settings, fields, code):
    settings.SMS_SENDER = ""
    attendee = create_attendee(event, **fields)

    response = owner_client.post(f"/events/{event.id}/attendees/{attendee.id}/resend")

    assert (response.status_code, response.json()["code"]) == (409, code)


def test_resend_is_limited_per_attendee(event, owner_client):
    url = f"/events/{event.id}/attendees/{create_attendee(event).id}/resend"

    status_codes = [owner_client.post(url).status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]


def test_links_are_resent_only_to_those_who_have_not_attended(mailoutbox):
    event = create_event(format="virtual")
    absent_attendee = create_attendee(event)
    OnlineAttendance.objects.create(event=event, attendee=create_attendee(event))

    response = create_client(event.owner).post(f"/events/{event.id}/resend-links")
    run_worker()

    assert response.json() == {"recipientCount": 1}
    assert [email.to for email in mailoutbox] == [[absent_attendee.email]]

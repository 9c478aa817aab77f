import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from tests.factories import create_attendee, create_event
from turnout.attendees import services
from turnout.attendees.seats import SeatLedger
from turnout.core.errors import ServiceError


@pytest.fixture
def pass_recipients(monkeypatch):
    """The first names of the attendees whose pass was queued."""
    names = []
    monkeypatch.setattr(
        services,
        "queue_pass_deliveries",
        lambda *, event, attendees: names.extend(attendee.first_name for attendee in attendees),
    )
    return names


def register(event, **fields):
    return services.register_attendee(event=event, source="manual", first_name="Ada", **fields)


def update(attendee, **fields):
    return services.update_attendee(event=attendee.event, attendee_id=attendee.id, **fields)


def add_ticket_type(event, **fields):
    defaults = {"name": "VIP", "attendance_mode": "in_person", "position": 9}
    return event.ticket_types.create(**defaults | fields)


def expect_error(code):
    return pytest.raises(ServiceError, check=lambda error: error.code == code)


class TestRegistration:
    def test_attendee_takes_a_seat_and_gets_a_pass(self, event, pass_recipients):
        attendee = register(event, email="ada@example.org")

        assert attendee.status == "registered"
        assert pass_recipients == ["Ada"]

    def test_contacts_are_normalized(self, event):
        attendee = register(event, email="Ada@Example.org", phone="020 7946 0018")

        assert (attendee.email, attendee.phone) == ("ada@example.org", "+442079460018")

    def test_repeated_id_returns_the_first_attendee(self, event, pass_recipients):
        attendee_id = uuid.uuid4()
        for _ in range(2):
            register(event, id=attendee_id, email="ada@example.org")

        assert event.attendees.count() == len(pass_recipients) == 1

    def test_id_of_another_event_is_refused(self, event):
        with expect_error("id_conflict"):
            register(event, id=create_attendee(create_event()).id)

    def test_known_email_names_the_existing_attendee(self, event):
        existing = create_attendee(event, email="ada@example.org")

        with expect_error("duplicate_email") as error:
            register(event, email="ADA@example.org")

        assert error.value.details == {"attendeeId": str(existing.id)}

    def test_price_is_copied_to_the_attendee(self, event):
        attendee = register(event, ticket_type_id=add_ticket_type(event, price_cents=500).id)

        assert (attendee.amount_due_cents, attendee.payment_status) == (500, "pending")


class TestSeats:
    def test_full_event_refuses_a_registration(self):
        event = create_event(capacity=1)
        create_attendee(event)

        with expect_error("capacity_full"):
            register(event)

    def test_full_quota_refuses_a_registration(self, event):
        ticket_type = add_ticket_type(event, quota=1)
        create_attendee(event, ticket_type=ticket_type)

        with expect_error("capacity_full"):
            register(event, ticket_type_id=ticket_type.id)

    def test_invited_cancelled_and_deleted_attendees_hold_no_seat(self):
        event = create_event(capacity=5)
        create_attendee(event, status="invited")
        services.cancel_attendee(event=event, attendee_id=create_attendee(event).id)
        services.delete_attendee(event=event, attendee_id=create_attendee(event).id)

        assert SeatLedger(event).count_seats_left(event.ticket_types.first()) == 5

    def test_hybrid_capacity_counts_only_in_person_seats(self):
        event = create_event(format="hybrid", capacity=2)
        venue_type, online_type = event.ticket_types.order_by("attendance_mode")
        create_attendee(event, ticket_type=online_type)

        ledger = SeatLedger(event)

        assert ledger.count_seats_left(venue_type) == 2
        assert ledger.count_seats_left(online_type) is None

    def test_invited_attendee_is_refused_when_no_seat_is_left(self):
        event = create_event(capacity=1)
        create_attendee(event)

        with expect_error("capacity_full"):
            services.take_seat(event=event, attendee_id=create_attendee(event, status="invited").id)

    def test_confirming_a_registration_twice_sends_one_pass(self, event, pass_recipients):
        attendee = create_attendee(event, status="invited")

        for _ in range(2):
            services.confirm_registration(event=event, attendee_id=attendee.id)

        assert pass_recipients == ["Amara"]

    @pytest.mark.django_db(transaction=True)
    def test_concurrent_requests_for_the_last_seat_give_one_seat(self):
        event = create_event(capacity=1)
        invitees = [create_attendee(event, status="invited") for _ in range(10)]

        def request_seat(invitee):
            try:
                if invitee:
                    return services.take_seat(event=event, attendee_id=invitee.id).status
                return register(event).status
            except ServiceError as error:
                return error.code
            finally:
                connection.close()

        with ThreadPoolExecutor(20) as executor:
            outcomes = list(executor.map(request_seat, [*invitees, *[None] * 10]))

        assert sorted(outcomes) == ["capacity_full"] * 19 + ["registered"]


class TestTicketTypeChange:
    def test_seat_holder_may_switch_on_an_overbooked_event(self):
        event = create_event(capacity=1)
        attendee, _ = create_attendee(event), create_attendee(event)
        vip = add_ticket_type(event)

        assert update(attendee, ticket_type_id=vip.id).ticket_type == vip

    def test_full_quota_refuses_the_switch(self, event):
        vip = add_ticket_type(event, quota=1)
        create_attendee(event, ticket_type=vip)

        with expect_error("capacity_full"):
            update(create_attendee(event), ticket_type_id=vip.id)

    def test_full_venue_refuses_a_virtual_ticket_holder(self):
        event = create_event(format="hybrid", capacity=1)
        venue_type, online_type = event.ticket_types.order_by("attendance_mode")
        create_attendee(event, ticket_type=venue_type)

        with expect_error("capacity_full"):
            update(create_attendee(event, ticket_type=online_type), ticket_type_id=venue_type.id)

    def test_link_and_pass_code_are_kept(self, event):
        attendee = create_attendee(event)

        updated = update(attendee, ticket_type_id=add_ticket_type(event).id)

        assert updated.portal_token == attendee.portal_token
        assert updated.pass_code == attendee.pass_code

    def test_dearer_ticket_makes_a_paid_attendee_unpaid(self, event):
        standard = add_ticket_type(event, name="Standard", price_cents=500)
        attendee = create_attendee(event, ticket_type=standard, amount_paid_cents=500)

        updated = update(attendee, ticket_type_id=add_ticket_type(event, price_cents=900).id)

        assert (updated.status, updated.payment_status) == ("registered", "pending")

    def test_refund_is_kept(self, event):
        attendee = create_attendee(event, status="cancelled")
        event.attendees.update(payment_status="refunded")

        updated = update(attendee, ticket_type_id=add_ticket_type(event).id)

        assert updated.payment_status == "refunded"


class TestEdits:
    def test_new_email_gets_the_pass(self, event, pass_recipients):
        update(create_attendee(event), email="new@example.org")

        assert pass_recipients == ["Amara"]

    def test_first_phone_gets_the_pass_when_there_is_no_email(self, event, pass_recipients):
        update(create_attendee(event, email=None), phone="020 7946 0018")

        assert pass_recipients == ["Amara"]

    def test_new_name_sends_nothing(self, event, pass_recipients):
        update(create_attendee(event), first_name="Amy")

        assert pass_recipients == []

    def test_email_of_another_attendee_is_refused(self, event):
        with expect_error("duplicate_email"):
            update(create_attendee(event), email=create_attendee(event).email)

    def test_reissue_remembers_the_replaced_code(self, event):
        attendee = create_attendee(event)

        reissued = services.reissue_pass(event=event, attendee_id=attendee.id)

        assert reissued.replaced_pass_codes == [attendee.pass_code] != [reissued.pass_code]


class TestQueuedChanges:
    def test_registration_beyond_capacity_with_a_known_email_is_kept(self):
        event = create_event(capacity=1)

        register(event, email=create_attendee(event).email, is_queued=True)

        assert event.attendees.filter_seat_holders().count() == 2

    def test_unreadable_phone_moves_to_the_staff_note(self, event):
        attendee = register(event, phone="12345", is_queued=True)

        assert (attendee.phone, attendee.staff_note) == (None, "12345")

    def test_registration_for_a_deleted_ticket_type_takes_the_first(self, event):
        attendee = register(event, ticket_type_id=uuid.uuid4(), is_queued=True)

        assert attendee.ticket_type == event.ticket_types.first()

    def test_edit_with_a_deleted_ticket_type_keeps_its_other_fields(self, event):
        attendee = create_attendee(event)

        updated = update(attendee, first_name="Amy", ticket_type_id=uuid.uuid4(), is_queued=True)

        assert (updated.first_name, updated.ticket_type) == ("Amy", attendee.ticket_type)

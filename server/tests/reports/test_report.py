import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.content.helpers import check_in
from tests.factories import create_attendee, create_event
from tests.reports.helpers import create_payment, export_rows, get_report
from tests.surveys.helpers import submit_survey
from turnout.checkins.online import join_online
from turnout.reports.exports import TABLE_BUILDERS


def create_priced_event(currency="EUR"):
    return create_event(ticket_types=[{"name": "Full", "price_cents": 12500, "currency": currency}])


def create_sponsor(event, name):
    return event.sponsors.create(name=name, contact_email="leads@example.org")


def test_event_without_attendees_has_no_rate(event):
    assert get_report(event)["attendance"]["total"]["rate"] is None


@pytest.mark.parametrize("part", TABLE_BUILDERS)
def test_each_part_exports_for_an_event_without_attendees(event, part):
    assert len(export_rows(event, part)[0]) >= 2


def test_unknown_part_is_refused(event, owner_client):
    assert owner_client.get(f"/events/{event.id}/reports/export?part=tokens").status_code == 400


def test_rate_of_a_virtual_event_is_its_join_rate():
    event = create_event(format="virtual")
    attendees = [create_attendee(event) for _ in range(4)]
    join_online(event=event, attendee_id=attendees[0].id)

    assert get_report(event)["attendance"]["total"]["rate"] == 0.25


def test_reentry_on_a_multi_use_pass_is_one_arrival():
    event = create_event(pass_rule="multi_use")
    attendee = create_attendee(event)
    check_in(attendee)
    check_in(attendee)

    [bucket] = get_report(event)["arrivals"]["buckets"]

    assert bucket["atVenueCount"] == 1


def test_walk_ins_are_counted(event):
    create_attendee(event)
    create_attendee(event, source="walk_in")

    assert get_report(event)["attendance"]["total"]["walkInCount"] == 1


def test_attendance_export_of_a_hybrid_event_has_subtotals_and_a_total():
    event = create_event(format="hybrid")
    in_person_type, virtual_type = event.ticket_types.all()
    check_in(create_attendee(event, ticket_type=in_person_type))
    create_attendee(event, ticket_type=virtual_type)

    assert export_rows(event, "attendance")[-3:] == [
        ["Subtotal", "In person", "1", "1", "1", "0", "0", "100.0"],
        ["Subtotal", "Online", "1", "0", "0", "0", "1", "0.0"],
        ["Total", "", "2", "1", "1", "0", "1", "50.0"],
    ]


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_unfinished_payment_is_not_revenue(status):
    event = create_priced_event()
    create_payment(create_attendee(event), status)

    assert get_report(event)["revenue"]["grossCents"] == 0


def test_complimentary_ticket_has_no_payer():
    event = create_priced_event()
    create_payment(create_attendee(event), amount_cents=0, waived_cents=12500)

    assert get_report(event)["revenue"]["byTicketType"][0]["payerCount"] == 0


def test_payment_for_a_deleted_ticket_type_is_still_revenue():
    event = create_priced_event()
    create_payment(create_attendee(event), ticket_type=None)

    row = get_report(event)["revenue"]["byTicketType"][-1]

    assert (row["ticketTypeId"], row["netCents"]) == (None, 12500)


@pytest.mark.parametrize(
    ("currency", "expected"), [("EUR", "125.00"), ("JPY", "12500"), ("KWD", "12.500")]
)
def test_revenue_export_uses_the_decimals_of_the_currency(currency, expected):
    event = create_priced_event(currency)
    create_payment(create_attendee(event))

    assert export_rows(event, "revenue")[1][-2:] == [expected, currency]


def test_leads_are_counted_per_sponsor_with_their_average_rating(event):
    create_sponsor(event, "Acme")
    sponsor = create_sponsor(event, "Orbit")
    for rating in [5, 4, None]:
        sponsor.leads.create(event=event, attendee=create_attendee(event), rating=rating)

    assert export_rows(event, "leads")[1:] == [["Orbit", "3", "4.5"], ["Acme", "0", ""]]


def test_attendee_who_opted_out_is_not_a_lead(event):
    attendee = create_attendee(event, shares_with_sponsors=False)
    create_sponsor(event, "Orbit").leads.create(event=event, attendee=attendee)

    assert get_report(event)["leads"][0]["leadCount"] == 0


def test_query_count_does_not_grow_with_the_attendees(event, owner_client):
    def count_queries_after_adding(attendee_count):
        for _ in range(attendee_count):
            attendee = create_attendee(event)
            check_in(attendee)
            submit_survey(attendee)
        with CaptureQueriesContext(connection) as context:
            owner_client.get(f"/events/{event.id}/reports")
        return len(context)

    assert count_queries_after_adding(1) == count_queries_after_adding(6)

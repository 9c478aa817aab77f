"""Compares the report with counts over a table that says what happened to each person."""

from datetime import timedelta
from typing import NamedTuple

import pytest
from django.utils import timezone

from tests.content.helpers import check_in
from tests.factories import (
    build_check_in_operation,
    build_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)
from tests.reports.helpers import export_rows, get_report
from turnout.checkins.online import join_online

PRICES = {"General": 0, "Workshop": 5000, "Livestream": 1500}


class Person(NamedTuple):
    name: str
    ticket: str
    actions: str
    # "venue", "online" or "no_show", or None for someone who holds no seat.
    outcome: str | None
    net_cents: int = 0


PEOPLE = [
    Person("Admitted", "General", "admit", "venue"),
    Person("Absent", "General", "", "no_show"),
    Person("Two offline doors", "General", "admit admit", "venue"),
    Person("Amber card", "General", "scan scan", "venue"),
    Person("Undone", "General", "admit undo", "no_show"),
    Person("Undone and readmitted", "General", "admit undo admit", "venue"),
    Person("Duplicate undone", "General", "admit admit undo", "venue"),
    Person("Undone and joined", "General", "admit undo join", "online"),
    Person("Joined with a venue ticket", "General", "join", "online"),
    Person("Joined and admitted", "General", "join admit", "venue"),
    Person("Deleted", "General", "admit delete", None),
    Person("Cancelled", "General", "join cancel", None),
    Person("Paid", "Workshop", "pay scan", "venue", 5000),
    Person("Paid and absent", "Workshop", "pay", "no_show", 5000),
    Person("Unpaid", "Workshop", "scan", "no_show"),
    Person("Refunded", "Workshop", "pay scan refund", None),
    Person("Paid and deleted", "Workshop", "pay delete", None, 5000),
    Person("Joined twice", "Livestream", "pay join join", "online", 1500),
    Person("Turned away at the venue", "Livestream", "pay scan", "no_show", 1500),
    Person("Refunded online", "Livestream", "pay join refund", None),
]


def perform_actions(attendee, actions):
    event = attendee.event
    client = create_client(event.owner)
    url = f"/events/{event.id}/attendees/{attendee.id}"
    for action in actions:
        match action:
            case "admit":
                check_in_id = check_in(attendee)
            case "scan":
                send_operations(client, build_check_in_operation(attendee))
            case "undo":
                payload = {"checkInIds": [check_in_id]}
                send_operations(client, build_operation(event, "undo_check_in", payload))
            case "join":
                join_online(event=event, attendee_id=attendee.id)
            case "pay":
                client.post(f"{url}/payments", {"method": "cash"})
            case "refund":
                client.post(f"/events/{event.id}/payments/{attendee.payments.get().id}/refund")
            case "cancel":
                client.delete(f"{url}/registration")
            case "delete":
                client.delete(url)


@pytest.fixture
def event():
    modes = {"Livestream": "virtual"}
    ticket_types = [
        {"name": name, "price_cents": price, "attendance_mode": modes.get(name, "in_person")}
        for name, price in PRICES.items()
    ]
    event = create_event(format="hybrid", ticket_types=ticket_types)
    create_attendee(event, status="invited")
    check_in(create_attendee(create_event()))
    for index, person in enumerate(PEOPLE):
        attendee = create_attendee(
            event,
            ticket_type=event.ticket_types.get(name=person.ticket),
            first_name=person.name,
            created_at=timezone.now() - timedelta(days=index),
        )
        perform_actions(attendee, person.actions.split())
    return event


def count_people(*tickets):
    outcomes = [person.outcome for person in PEOPLE if person.ticket in tickets and person.outcome]
    attended_count = len(outcomes) - outcomes.count("no_show")
    return {
        "registeredCount": len(outcomes),
        "attendedCount": attended_count,
        "atVenueCount": outcomes.count("venue"),
        "onlineCount": outcomes.count("online"),
        "noShowCount": outcomes.count("no_show"),
        "walkInCount": 0,
        "rate": attended_count / len(outcomes),
    }


def test_attendance_equals_the_independent_count(event):
    attendance = get_report(event)["attendance"]

    assert attendance["total"] == count_people(*PRICES)
    assert attendance["byMode"] == [
        {"mode": "in_person", "counts": count_people("General", "Workshop")},
        {"mode": "virtual", "counts": count_people("Livestream")},
    ]
    assert {row["name"]: row["counts"] for row in attendance["byTicketType"]} == {
        ticket: count_people(ticket) for ticket in PRICES
    }


def test_timelines_add_up_to_the_independent_count(event):
    report = get_report(event)

    expected = count_people(*PRICES)
    assert report["registrations"]["buckets"][-1]["cumulativeCount"] == expected["registeredCount"]
    for key in ["atVenueCount", "onlineCount"]:
        assert sum(bucket[key] for bucket in report["arrivals"]["buckets"]) == expected[key]


def test_revenue_equals_the_independent_sum(event):
    revenue = get_report(event)["revenue"]

    assert {row["name"]: row["netCents"] for row in revenue["byTicketType"]} == {
        ticket: sum(person.net_cents for person in PEOPLE if person.ticket == ticket)
        for ticket in ["Workshop", "Livestream"]
    }
    assert revenue["refundedCents"] == 5000 + 1500
    assert (revenue["unpaidCount"], revenue["outstandingCents"]) == (1, 5000)


def test_no_show_export_lists_the_absent_seat_holders(event):
    names = {row[0] for row in export_rows(event, "no_shows")[1:]}

    assert names == {person.name for person in PEOPLE if person.outcome == "no_show"}


def test_duplicate_scans_are_amber_cards_and_conflicts_that_were_not_undone(event):
    assert get_report(event)["duplicateScanCount"] == 2


def test_totals_equal_the_counts_of_the_event(event, owner_client):
    total = get_report(event)["attendance"]["total"]

    assert owner_client.get(f"/events/{event.id}").json()["counts"] == {
        "registered": total["registeredCount"],
        "attended": total["attendedCount"],
    }

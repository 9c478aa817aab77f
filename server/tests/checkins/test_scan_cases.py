"""Runs `scan_cases.json`, which the app's `decideScan` also runs, through POST /sync."""

import json
from datetime import timedelta
from pathlib import Path

import pytest
from django.utils import timezone

from tests.factories import (
    build_check_in_operation,
    build_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)
from turnout.attendees.models import Attendee, generate_pass_code
from turnout.checkins.models import OnlineAttendance

CASES = json.loads(Path(__file__).with_name("scan_cases.json").read_bytes())


def create_case_event(case):
    now, day = timezone.now(), timedelta(days=1)
    fields_by_status = {
        "live": {},
        "draft": {"published_at": None},
        "published": {"starts_at": now + day, "ends_at": now + 2 * day},
        "closed": {"starts_at": now - 2 * day, "ends_at": now - day},
        "archived": {"archived_at": now - day},
    }
    return create_event(
        format="hybrid",
        capacity=case.get("capacity"),
        pass_rule=case.get("passRule", "single_use"),
        ticket_types=[
            {"name": "General", "attendance_mode": "in_person", "quota": case.get("quota")},
            {"name": "Online", "attendance_mode": "virtual"},
        ],
        **fields_by_status[case.get("event", "live")],
    )


def create_case_attendee(case, event):
    in_person, virtual = event.ticket_types.all()
    for _ in range(case.get("otherInPersonSeats", 0)):
        create_attendee(event, ticket_type=in_person)
    for _ in range(case.get("otherVirtualSeats", 0)):
        create_attendee(event, ticket_type=virtual)
    attendee = create_attendee(
        event,
        ticket_type=virtual if case.get("mode") == "virtual" else in_person,
        status=case.get("status", "registered"),
        replaced_pass_codes=[generate_pass_code()],
        deleted_at=timezone.now() if case.get("isDeleted") else None,
    )
    Attendee.objects.filter(id=attendee.id).update(payment_status=case.get("paymentStatus", "none"))
    if case.get("hasJoinedOnline"):
        OnlineAttendance.objects.create(event=event, attendee=attendee)
    return attendee


def send_earlier_scan(client, attendee, kind):
    operation = build_check_in_operation(attendee, admitted=kind != "refused")
    send_operations(client, operation)
    if kind == "undone":
        payload = {"checkInIds": [operation["id"]]}
        send_operations(client, build_operation(attendee.event, "undo_check_in", payload))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_scan_case(case):
    event = create_case_event(case)
    attendee = create_case_attendee(case, event)
    client = create_client(event.owner)
    if "earlierScan" in case:
        send_earlier_scan(client, attendee, case["earlierScan"])
    operation = build_check_in_operation(attendee)
    operation["payload"]["passCode"] = {
        "current": attendee.pass_code,
        "replaced": attendee.replaced_pass_codes[0],
        "unknown": generate_pass_code(),
    }[case.get("code", "current")]

    [result] = send_operations(client, operation)

    expected_results = {None: "accepted", "already_checked_in": "duplicate"}
    assert result["reason"] == case["reason"]
    assert result["result"] == expected_results.get(case["reason"], "rejected")

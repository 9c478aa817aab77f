"""Races on PostgreSQL, with one thread and one connection for each request."""

import threading
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection

from tests.checkins.operations import build_walk_in_operation, get_past_time
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)
from turnout.checkins.online import join_online
from turnout.core.errors import ConflictError

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(tasks):
    """Start all tasks at the same moment, and return their results in order."""
    barrier = threading.Barrier(len(tasks))

    def run_task(task):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return task()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(tasks)) as executor:
        return list(executor.map(run_task, tasks))


def send_concurrently(event, operations):
    tasks = [partial(send_operations, create_client(event.owner), item) for item in operations]
    return [result for [result] in run_concurrently(tasks)]


def test_32_simultaneous_scans_of_one_pass_give_one_green(event):
    attendee = create_attendee(event)

    results = send_concurrently(event, [build_check_in_operation(attendee) for _ in range(32)])

    reasons = [result["reason"] for result in results]
    assert (reasons.count(None), reasons.count("already_checked_in")) == (1, 31)
    assert attendee.check_ins.filter(admitted=True).count() == 1


def test_simultaneous_offline_uploads_accept_the_earliest_admission(event):
    attendee = create_attendee(event)
    scans = [
        build_check_in_operation(attendee, admitted=True, scanned_at=get_past_time(minutes=minutes))
        for minutes in range(1, 9)
    ]

    send_concurrently(event, scans)

    assert str(attendee.check_ins.get(result="accepted").id) == scans[-1]["id"]
    assert attendee.check_ins.filter(result="duplicate", admitted=True).count() == 7


def test_simultaneous_replays_of_one_walk_in_register_one_guest(event):
    results = send_concurrently(event, [build_walk_in_operation(event)] * 8)

    assert {result["result"] for result in results} == {"accepted"}
    assert event.attendees.count() == 1


def build_seat_requests(event):
    """Return one task for each route to a seat. Each task returns its refusal, or None."""
    attendees_path = f"/events/{event.id}/attendees"
    scanned, registered, joining = (create_attendee(event, status="invited") for _ in range(3))

    def send_scan(client, operation):
        return send_operations(client, operation)[0]["reason"]

    def post_request(client, path, body=None):
        return client.post(path, body).json().get("code")

    def join_event():
        try:
            join_online(event=event, attendee_id=joining.id)
        except ConflictError as error:
            return error.code
        return None

    clients = [create_client(event.owner) for _ in range(4)]
    return [
        partial(send_scan, clients[0], build_walk_in_operation(event)),
        partial(send_scan, clients[1], build_check_in_operation(scanned)),
        partial(post_request, clients[2], attendees_path, {"firstName": "Mei"}),
        partial(post_request, clients[3], f"{attendees_path}/{registered.id}/registration"),
        join_event,
    ]


def test_20_requests_for_the_last_seat_through_five_routes_give_one_seat():
    event = create_event(format="hybrid", capacity=2)
    create_attendee(event)

    refusals = run_concurrently([task for _ in range(4) for task in build_seat_requests(event)])

    assert (refusals.count(None), refusals.count("capacity_full")) == (1, 19)
    assert event.attendees.filter_seat_holders().count() == 2


def test_a_feed_reader_misses_no_change_of_concurrent_writers(event):
    attendees = [create_attendee(event) for _ in range(12)]
    reader = create_client(event.owner)
    rows_by_id, cursors = {}, [""]

    def read_changes(request_count):
        for _ in range(request_count):
            page = reader.get(f"/events/{event.id}/attendees", {"cursor": cursors[-1]}).json()
            rows_by_id.update({row["id"]: row for row in page["results"]})
            cursors.append(page["cursor"])

    writers = [
        partial(send_operations, create_client(event.owner), build_check_in_operation(attendee))
        for attendee in attendees
    ]
    run_concurrently([*writers, partial(read_changes, 20)])
    read_changes(1)

    assert [len(row["checkIns"]) for row in rows_by_id.values()] == [1] * 12

"""Drives the sync service from several phones under reordering, replays and lost responses."""

import uuid
from dataclasses import dataclass, field
from datetime import timedelta

from django.db import transaction
from djangorestframework_camel_case.util import underscoreize
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.checkins.operations import build_undo_operation, decide_on_phone
from tests.factories import build_check_in_operation, create_attendee, create_event, create_member
from turnout.attendees.feed import FeedCursor, read_feed_page
from turnout.attendees.services import cancel_attendee
from turnout.sync.services import apply_operations

PHONE_COUNT = 3
ATTENDEE_STATUSES = ["registered", "invited"]

phone_indexes = st.integers(0, PHONE_COUNT - 1)
attendee_indexes = st.integers(0, len(ATTENDEE_STATUSES) - 1)
scan_steps = st.tuples(
    st.just("scan"),
    phone_indexes,
    attendee_indexes,
    st.sampled_from(["answered", "response_lost", "request_delayed", "offline"]),
    # The card that the phone shows if it must decide, and the scan's minute, which may repeat.
    st.sampled_from([True, True, False]),
    st.integers(0, 5),
)
steps = st.one_of(
    scan_steps,
    scan_steps,
    st.tuples(st.just("undo"), phone_indexes, st.integers(0, 20)),
    st.tuples(st.just("deliver"), st.integers(0, 40)),
    st.tuples(st.just("cancel"), attendee_indexes),
)


@dataclass
class Simulation:
    """Several phones at one single-use event, and the cards that their staff have seen."""

    # Each request that the network may still deliver, once or repeatedly.
    requests: list = field(default_factory=list)
    green_scans: list = field(default_factory=list)
    undone_ids: set = field(default_factory=set)

    def __post_init__(self):
        self.event = create_event()
        self.users = [create_member(self.event).user for _ in range(PHONE_COUNT)]
        self.attendees = [create_attendee(self.event, status=item) for item in ATTENDEE_STATUSES]
        self.scan_count = 0

    def scan(self, phone_index, attendee_index, delivery, is_green_offline, minute):
        self.scan_count += 1
        attendee = self.attendees[attendee_index]
        scan = build_check_in_operation(
            attendee,
            scanned_at=self.event.starts_at + timedelta(minutes=minute),
            id=uuid.uuid5(uuid.NAMESPACE_OID, str(self.scan_count)),
        )
        is_green = is_green_offline
        if delivery != "offline":
            self.requests.append((phone_index, scan))
        if delivery == "response_lost":
            self.send_operation(phone_index, scan)
        if delivery == "answered":
            was_admitted = attendee.check_ins.filter(is_first_admission=True).exists()
            is_green = self.send_operation(phone_index, scan)["reason"] is None
            assert not (is_green and was_admitted)
        else:
            self.requests.append((phone_index, decide_on_phone(scan, admitted=is_green)))
        if is_green:
            self.green_scans.append(scan)

    def undo(self, phone_index, scan_index):
        if self.green_scans:
            scan = self.green_scans[scan_index % len(self.green_scans)]
            self.undone_ids.add(scan["id"])
            self.requests.append((phone_index, build_undo_operation(self.event, scan)))

    def deliver(self, request_index):
        if self.requests:
            self.send_operation(*self.requests[request_index % len(self.requests)])

    def cancel(self, attendee_index):
        cancel_attendee(event=self.event, attendee_id=self.attendees[attendee_index].id)

    def send_operation(self, phone_index, operation):
        [result] = apply_operations(
            user=self.users[phone_index],
            device_id=f"door-{phone_index}",
            raw_operations=[underscoreize(operation)],
        )
        assert result["status"] == "applied"
        return result

    def list_expected_admission_ids(self, pass_code):
        """Return the ids of the pass's green, not undone scans, earliest first."""
        scans = [
            scan
            for scan in self.green_scans
            if scan["payload"]["passCode"] == pass_code and scan["id"] not in self.undone_ids
        ]
        scans.sort(key=lambda scan: (scan["payload"]["scannedAt"], scan["id"]))
        return [scan["id"] for scan in scans]


@settings(max_examples=40)
@given(steps=st.lists(steps, min_size=6, max_size=20), random=st.randoms(use_true_random=False))
def test_no_admission_is_lost_and_only_the_earliest_is_accepted(steps, random):
    with transaction.atomic():
        simulation = Simulation()
        for name, *arguments in steps:
            getattr(simulation, name)(*arguments)
        for request in random.sample(simulation.requests, len(simulation.requests)):
            simulation.send_operation(*request)
        rows = read_feed_page(event=simulation.event, cursor=FeedCursor())["results"]
        transaction.set_rollback(True)

    assert sum(len(row["checkIns"]) for row in rows) == simulation.scan_count
    for row in rows:
        expected_ids = simulation.list_expected_admission_ids(row["passCode"])
        admissions = [item for item in row["checkIns"] if item["admitted"] and not item["undoneAt"]]
        accepted = [item for item in row["checkIns"] if item["result"] == "accepted"]
        assert [str(item["id"]) for item in admissions] == expected_ids
        assert [str(item["id"]) for item in accepted] == expected_ids[:1]
        assert not (admissions and row["status"] == "invited")

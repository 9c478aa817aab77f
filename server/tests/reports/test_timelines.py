from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from tests.content.helpers import check_in
from tests.factories import create_attendee, create_event
from tests.reports.helpers import export_rows, get_report
from turnout.reports.buckets import DAY, HOUR, QUARTER_HOUR, WEEK, WIDTHS, list_bucket_starts
from turnout.reports.timelines import find_busiest_window

BERLIN = ZoneInfo("Europe/Berlin")
START = datetime(2025, 6, 2, 9, tzinfo=UTC)


def create_past_event(**fields):
    return create_event(starts_at=START, ends_at=START + 8 * HOUR, **fields)


def record_arrivals(event, minute_offsets):
    for offset in minute_offsets:
        check_in(create_attendee(event), scanned_at=START + timedelta(minutes=offset))


def test_registration_days_are_those_of_the_events_zone():
    event = create_past_event(time_zone="Asia/Calcutta")
    # Midnight in that zone is 18:30 UTC.
    for created_at in ["2025-04-01T06:00Z", "2025-05-10T18:29Z", "2025-05-10T18:31Z"]:
        create_attendee(event, created_at=datetime.fromisoformat(created_at))

    assert export_rows(event, "registrations")[-2:] == [
        ["2025-05-10 00:00", "1", "2"],
        ["2025-05-11 00:00", "1", "3"],
    ]


def test_registration_line_starts_at_zero(event):
    create_attendee(event)

    buckets = get_report(event)["registrations"]["buckets"]

    assert [bucket["cumulativeCount"] for bucket in buckets] == [0, 1]


def test_busiest_registration_day_starts_at_local_midnight():
    event = create_past_event(time_zone="America/New_York")
    for created_at in ["2025-05-01T12:00Z", "2025-05-02T12:00Z", "2025-05-03T03:00Z"]:
        create_attendee(event, created_at=datetime.fromisoformat(created_at))

    busiest_day = get_report(event)["registrations"]["busiestDay"]

    assert busiest_day == {"startsAt": "2025-05-02T04:00:00Z", "count": 2}


def test_arrivals_include_the_empty_buckets_between_them():
    event = create_past_event()
    record_arrivals(event, [1, 4, 16])

    buckets = get_report(event)["arrivals"]["buckets"]

    assert [bucket["atVenueCount"] for bucket in buckets] == [2, 0, 0, 1]


def test_hourly_arrivals_start_on_the_local_hour():
    event = create_past_event(time_zone="Asia/Kathmandu")
    record_arrivals(event, [0, 24 * 60])

    assert export_rows(event, "arrivals")[1] == ["2025-06-02 14:00", "1", "0"]


def test_busiest_quarter_hour_can_start_at_any_minute():
    event = create_past_event()
    record_arrivals(event, [-20, 8, 14, 16, 22, 23])

    busiest = get_report(event)["arrivals"]["busiestQuarterHour"]

    assert busiest == {"startsAt": "2025-06-02T09:08:00Z", "count": 4}


def test_arrival_at_the_start_is_not_before_it():
    event = create_past_event()
    record_arrivals(event, [-10, -0.5, 0, 5])

    assert get_report(event)["arrivals"]["beforeStartCount"] == 2


def test_day_on_which_clocks_go_back_is_one_bucket():
    first = datetime(2025, 10, 26, 12, tzinfo=UTC)

    today, tomorrow = list_bucket_starts(first=first, last=first + DAY, width=DAY, zone=BERLIN)

    assert tomorrow - today == 25 * HOUR


def test_hour_that_repeats_is_two_buckets():
    first = datetime(2025, 10, 26, 0, 30, tzinfo=UTC)

    starts = list_bucket_starts(first=first, last=first + HOUR, width=HOUR, zone=BERLIN)

    assert [start.astimezone(BERLIN).hour for start in starts] == [2, 2]


@given(
    clock_change=st.sampled_from(
        [
            ("Europe/Berlin", "2025-03-30T01:00Z"),
            ("Europe/Berlin", "2025-10-26T01:00Z"),
            ("America/Santiago", "2025-04-06T03:00Z"),
            ("America/Santiago", "2025-09-07T04:00Z"),
            ("Europe/Helsinki", "2025-03-30T01:00Z"),
            ("Europe/Helsinki", "2025-10-26T01:00Z"),
            ("Australia/Lord_Howe", "2025-10-04T15:30Z"),
        ]
    ),
    offset_minutes=st.integers(-180, 180),
    width=st.sampled_from([*WIDTHS, WEEK]),
)
def test_buckets_cover_the_range_in_order_across_a_clock_change(
    clock_change, offset_minutes, width
):
    zone_name, instant = clock_change
    first = datetime.fromisoformat(instant) + timedelta(minutes=offset_minutes)
    last = first + 3 * width

    starts = list_bucket_starts(first=first, last=last, width=width, zone=ZoneInfo(zone_name))

    assert starts == sorted(set(starts))
    assert starts[0] <= first
    assert starts[-1] <= last


@given(st.dictionaries(st.integers(0, 90), st.integers(1, 9), min_size=1))
def test_busiest_window_equals_the_maximum_over_every_start(counts_by_minute):
    counts = {START + timedelta(minutes=key): count for key, count in counts_by_minute.items()}
    window_sums = [
        sum(counts_by_minute.get(minute, 0) for minute in range(start, start + 15))
        for start in range(91)
    ]

    assert find_busiest_window(counts, QUARTER_HOUR).count == max(window_sums)

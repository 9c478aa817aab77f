"""Registrations and arrivals over time. Each seat holder counts at most once in each."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import accumulate
from zoneinfo import ZoneInfo

from django.db.models import Count
from django.db.models.functions import Coalesce

from turnout.events.models import Event
from turnout.reports.attendance import ArrivalGroup
from turnout.reports.buckets import (
    DAY,
    MINUTE,
    QUARTER_HOUR,
    TimeBin,
    choose_width,
    list_bucket_starts,
    sum_into_buckets,
)

MAX_REGISTRATION_BUCKET_COUNT = 90
MAX_ARRIVAL_BUCKET_COUNT = 40
MIN_ARRIVAL_WIDTH = 5 * MINUTE


@dataclass(frozen=True)
class Period:
    starts_at: datetime
    count: int


@dataclass(frozen=True)
class RegistrationBucket:
    starts_at: datetime
    count: int
    cumulative_count: int


@dataclass(frozen=True)
class Registrations:
    bucket_minutes: int = DAY // MINUTE
    buckets: list[RegistrationBucket] = field(default_factory=list)
    busiest_day: Period | None = None


@dataclass(frozen=True)
class ArrivalBucket:
    starts_at: datetime
    at_venue_count: int
    online_count: int


@dataclass(frozen=True)
class Arrivals:
    bucket_minutes: int = MIN_ARRIVAL_WIDTH // MINUTE
    buckets: list[ArrivalBucket] = field(default_factory=list)
    busiest_quarter_hour: Period | None = None
    before_start_count: int = 0


def measure_registrations(event: Event) -> Registrations:
    time_bin = TimeBin(Coalesce("seat_taken_at", "created_at"), QUARTER_HOUR)
    seat_holders = event.attendees.filter_seat_holders()
    counts = dict(seat_holders.values_list(time_bin).annotate(count=Count("*")))
    if not counts:
        return Registrations()

    first, last = min(counts), max(counts)
    width = choose_width(
        span=last - first, min_width=QUARTER_HOUR, max_count=MAX_REGISTRATION_BUCKET_COUNT
    )
    # The empty first bucket starts the cumulative line at zero.
    starts = list_bucket_starts(first=first - width, last=last, width=width, zone=event.zone)
    totals = sum_into_buckets(counts, starts)
    return Registrations(
        bucket_minutes=width // MINUTE,
        buckets=list(map(RegistrationBucket, starts, totals, accumulate(totals))),
        busiest_day=_find_busiest_day(counts, event.zone),
    )


def measure_arrivals(*, event: Event, groups: Sequence[ArrivalGroup]) -> Arrivals:
    counts: Counter[datetime] = Counter()
    venue_counts: Counter[datetime] = Counter()
    for group in groups:
        if group.minute:
            counts[group.minute] += group.counts.attended_count
            venue_counts[group.minute] += group.counts.at_venue_count
    if not counts:
        return Arrivals()

    first, last = min(counts), max(counts)
    width = choose_width(
        span=last - first, min_width=MIN_ARRIVAL_WIDTH, max_count=MAX_ARRIVAL_BUCKET_COUNT
    )
    starts = list_bucket_starts(first=first, last=last, width=width, zone=event.zone)
    totals = zip(
        starts,
        sum_into_buckets(counts, starts),
        sum_into_buckets(venue_counts, starts),
        strict=True,
    )
    return Arrivals(
        bucket_minutes=width // MINUTE,
        buckets=[ArrivalBucket(start, venue, total - venue) for start, total, venue in totals],
        busiest_quarter_hour=find_busiest_window(counts, QUARTER_HOUR),
        before_start_count=sum(counts[minute] for minute in counts if minute < event.starts_at),
    )


def find_busiest_window(counts: dict[datetime, int], width: timedelta) -> Period:
    """Return the earliest window of `width` with the highest sum. It starts at any key."""
    instants = sorted(counts)
    busiest = Period(instants[0], 0)
    end_index = window_count = 0
    for start in instants:
        while end_index < len(instants) and instants[end_index] < start + width:
            window_count += counts[instants[end_index]]
            end_index += 1
        if window_count > busiest.count:
            busiest = Period(start, window_count)
        window_count -= counts[start]
    return busiest


def _find_busiest_day(counts: dict[datetime, int], zone: ZoneInfo) -> Period:
    days = list_bucket_starts(first=min(counts), last=max(counts), width=DAY, zone=zone)
    return max(map(Period, days, sum_into_buckets(counts, days)), key=lambda day: day.count)

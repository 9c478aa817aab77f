"""Time buckets that follow the wall clock of the event's zone.

SQL groups rows into small UTC bins, and this module merges the bins. PostgreSQL's zone data may
lack a legacy name that Python has, so no query names a zone.
"""

import math
from bisect import bisect_right
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import FloatField, Func, Value
from django.db.models.expressions import Combinable

MINUTE = timedelta(minutes=1)
# Every UTC offset is a multiple of this, so such a bin never spans two local hours or days.
QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)
WIDTHS = (5 * MINUTE, QUARTER_HOUR, 30 * MINUTE, HOUR, 3 * HOUR, 6 * HOUR, DAY)
BIN_ORIGIN = datetime(1970, 1, 1, tzinfo=UTC)


class TimeBin(Func):
    """Rounds `instant` down to a multiple of `width`.

    It travels as epoch seconds, because Django loads thousands of timestamps slowly.
    """

    template = "date_part('epoch', date_bin(%(expressions)s))"
    output_field = FloatField()

    def __init__(self, instant: Combinable, width: timedelta) -> None:
        super().__init__(Value(width), instant, Value(BIN_ORIGIN))

    def convert_value(self, value: float | None, *_: Any) -> datetime | None:
        return None if value is None else datetime.fromtimestamp(value, UTC)


def choose_width(*, span: timedelta, min_width: timedelta, max_count: int) -> timedelta:
    """Return the smallest width that divides `span` into about `max_count` buckets or fewer."""
    widths = (width for width in WIDTHS if width >= min_width and span / width < max_count)
    return next(widths, WEEK * math.ceil(span / WEEK / max_count))


def list_bucket_starts(
    *, first: datetime, last: datetime, width: timedelta, zone: ZoneInfo
) -> list[datetime]:
    """Return the UTC starts of the consecutive buckets that contain `first` through `last`."""
    start = _round_down(first.astimezone(zone), width)
    if width <= HOUR:
        # Steps in UTC keep the hour that repeats when clocks go back. Wider buckets step in
        # wall-clock time, so that a day of 23 or 25 hours is one bucket.
        start = start.astimezone(UTC)
    starts = []
    while start.astimezone(UTC) <= last:
        starts.append(start.astimezone(UTC))
        start += width
    return starts


def sum_into_buckets(counts: Mapping[datetime, int], starts: Sequence[datetime]) -> list[int]:
    totals = [0] * len(starts)
    for instant, count in counts.items():
        totals[bisect_right(starts, instant) - 1] += count
    return totals


def _round_down(local_time: datetime, width: timedelta) -> datetime:
    midnight = local_time.replace(hour=0, minute=0, second=0, microsecond=0, fold=0)
    if width >= DAY:
        return midnight
    # Arithmetic within one zone is wall-clock arithmetic, which resets `fold`.
    start = local_time - (local_time - midnight) % width
    return start.replace(fold=local_time.fold) if width <= HOUR else start

"""Reference data for Event Setup. Hermes cannot list time zones or currencies itself."""

from collections import defaultdict
from datetime import date
from functools import cache
from importlib.resources import files
from typing import NamedTuple

import holidays
from babel import Locale
from babel.dates import get_timezone_name
from babel.numbers import get_territory_currencies

ENGLISH = Locale("en")


class TimeZoneOption(NamedTuple):
    name: str
    country_code: str | None
    country_name: str | None
    generic_name: str
    aliases: list[str]


class CurrencyOption(NamedTuple):
    code: str
    name: str
    country_codes: list[str]


class Holiday(NamedTuple):
    date: date
    name: str


UTC_OPTION = TimeZoneOption("UTC", None, None, "Coordinated Universal Time", ["Etc/UTC", "GMT"])


@cache
def list_time_zones() -> list[TimeZoneOption]:
    """Return the zones of every country, and UTC, each with its legacy names."""
    country_by_zone = {
        name: country_code for country_code, _, name, *_ in _read_tzdata_rows("zone.tab")
    }
    aliases_by_zone = defaultdict(list)
    for row in _read_tzdata_rows("tzdata.zi"):
        if row[0] == "L" and row[2] not in country_by_zone:
            aliases_by_zone[row[1]].append(row[2])
    zones = [
        TimeZoneOption(
            name=name,
            country_code=country_code,
            country_name=ENGLISH.territories[country_code],
            generic_name=get_timezone_name(name, locale=ENGLISH),
            aliases=aliases_by_zone[name],
        )
        for name, country_code in country_by_zone.items()
    ]
    return [*zones, UTC_OPTION]


@cache
def list_currencies() -> list[CurrencyOption]:
    """Return each country's current currency."""
    countries_by_currency = defaultdict(list)
    for country_code in sorted({zone.country_code or "" for zone in list_time_zones()}):
        for code in get_territory_currencies(country_code)[-1:]:
            countries_by_currency[code].append(country_code)
    return [
        CurrencyOption(code=code, name=ENGLISH.currencies[code], country_codes=country_codes)
        for code, country_codes in sorted(countries_by_currency.items())
    ]


def list_holidays(*, country_code: str, first_day: date, last_day: date) -> list[Holiday]:
    """Return the country's nationwide public holidays from `first_day` to `last_day` inclusive."""
    try:
        calendar = holidays.country_holidays(
            country_code, years=range(first_day.year, last_day.year + 1), language="en_US"
        )
    except NotImplementedError:
        return []
    return [
        Holiday(day, name) for day, name in sorted(calendar.items()) if first_day <= day <= last_day
    ]


def _read_tzdata_rows(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if line and not line.startswith("#")]

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import icalendar
import pytest

from tests.factories import create_attendee, create_event
from tests.messaging.helpers import run_worker
from tests.portal.helpers import get_page, get_url
from turnout.events.formatting import format_zone_name
from turnout.events.models import Event
from turnout.messaging.passes import queue_pass_deliveries


def download_entry(client, attendee):
    [entry] = icalendar.Calendar.from_ical(client.get(get_url(attendee, "calendar")).content).events
    return entry


@pytest.mark.parametrize(("day", "expected_utc_hour"), [(27, 17), (28, 16)])
def test_page_email_and_calendar_agree_across_a_daylight_saving_change(
    client, mailoutbox, time_machine, day, expected_utc_hour
):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC))
    starts_at = datetime(2027, 3, day, 17, tzinfo=ZoneInfo("Europe/London"))
    event = create_event(starts_at=starts_at, ends_at=starts_at + timedelta(hours=2))
    attendee = create_attendee(event)
    queue_pass_deliveries(event=event, attendees=[attendee])
    run_worker()

    expected_text = f"{day} Mar, 17:00 – 19:00 London time"
    assert expected_text in get_page(client, attendee)
    assert expected_text in mailoutbox[0].body
    assert download_entry(client, attendee).start == datetime(
        2027, 3, day, expected_utc_hour, tzinfo=UTC
    )


def test_updated_event_replaces_the_earlier_entry(client, event):
    attendee = create_attendee(event)
    first_entry = download_entry(client, attendee)
    Event.objects.filter(id=event.id).update(calendar_sequence=1)

    second_entry = download_entry(client, attendee)

    assert second_entry["uid"] == first_entry["uid"]
    assert second_entry["sequence"] > first_entry["sequence"]


def test_description_cannot_add_calendar_properties(client):
    description = "Talks; food, drinks\r\nATTACH:https://example.org/file"
    entry = download_entry(client, create_attendee(create_event(description=description)))

    assert "attach" not in entry
    assert "Talks; food, drinks" in entry["description"]


@pytest.mark.parametrize(
    ("time_zone", "expected_name"),
    [
        ("America/Argentina/Buenos_Aires", "Buenos Aires time"),
        ("UTC", "UTC"),
        ("Etc/GMT+5", "GMT-5"),
    ],
)
def test_zone_name(time_zone, expected_name):
    assert format_zone_name(time_zone) == expected_name

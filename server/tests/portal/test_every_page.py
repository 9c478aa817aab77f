"""Rules that hold for every route under /p/ and /e/, whichever app defines it."""

import re
import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import URLResolver, get_resolver

from tests.agenda.factories import create_session, create_speaker, post_announcement
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_user,
    send_operations,
)
from tests.portal.helpers import build_schedule, create_hybrid_event
from turnout.events.models import Event

MARKUP = "<i>&</i>"
CONTENT_ITEM_ID = uuid.uuid4()
SPONSOR_ID = uuid.uuid4()
TICKET_TYPES = [
    {"name": f"General {MARKUP}"},
    {"name": f"Livestream {MARKUP}", "attendance_mode": "virtual"},
    {"name": f"Dinner {MARKUP}", "price_cents": 12000},
]


def list_routes(patterns, prefix=""):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        elif route.startswith(("p/", "e/")):
            yield route


ROUTES = list(list_routes(get_resolver().url_patterns))


def build_path(route, attendee, **overrides):
    """Fill in a route. A route with a new parameter needs a value here."""
    values = {
        "portal_token": attendee.portal_token,
        "event_id": attendee.event_id,
        "item_id": CONTENT_ITEM_ID,
        "sponsor_id": SPONSOR_ID,
        "wallet_name": "apple",
        "paper": "a4",
        **overrides,
    }
    return "/" + re.sub(r"<(?:\w+:)?(\w+)>", lambda match: str(values[match[1]]), route)


def create_event_at(days):
    """Create a hybrid event whose first attendee was admitted, then move it `days` from now."""
    event = create_hybrid_event(
        owner=create_user(display_name=MARKUP),
        name=f"Summit {MARKUP}",
        description=MARKUP,
        venue_name=MARKUP,
        venue_address=MARKUP,
        registration_enabled=True,
        capacity=100,
        ticket_types=TICKET_TYPES,
    )
    event.content_items.create(
        id=CONTENT_ITEM_ID, kind="link", title=MARKUP, file_url="https://example.org/slides"
    )
    event.sponsors.create(id=SPONSOR_ID, name=MARKUP, contact_email="sales@example.org")
    create_session(event, title=MARKUP, room=MARKUP).speakers.add(
        create_speaker(event, name=MARKUP)
    )
    post_announcement(event, MARKUP)
    general, livestream, dinner = event.ticket_types.all()
    names = {"first_name": MARKUP, "last_name": MARKUP, "company": MARKUP}
    attendees = [
        create_attendee(event, ticket_type=general, **names),
        create_attendee(event, ticket_type=general, **names),
        create_attendee(event, ticket_type=livestream, **names),
        create_attendee(event, ticket_type=dinner, **names),
        create_attendee(event, ticket_type=dinner, amount_paid_cents=12000, **names),
        create_attendee(event, ticket_type=livestream, status="invited", **names),
        create_attendee(event, ticket_type=general, status="cancelled", **names),
    ]
    send_operations(create_client(event.owner), build_check_in_operation(attendees[0]))
    Event.objects.filter(id=event.id).update(**build_schedule(days=days))
    return event, attendees


@pytest.fixture(params=[3, 0, -3], ids=["upcoming", "live", "ended"])
def paths(request):
    """The path of every route for an attendee in every state."""
    _, attendees = create_event_at(request.param)
    return sorted({build_path(route, attendee) for route in ROUTES for attendee in attendees})


def test_routes_are_discovered():
    assert {"e/<uuid:event_id>", "p/<slug:portal_token>/join"} <= set(ROUTES)


@pytest.mark.parametrize("method", ["get", "head"])
def test_reading_a_page_writes_nothing(client, paths, method):
    for path in paths:
        with CaptureQueriesContext(connection) as queries:
            getattr(client, method)(path)
        statements = [query["sql"] for query in queries]
        assert [sql for sql in statements if not sql.lstrip("(").startswith("SELECT")] == [], path


def test_virtual_link_is_in_no_page(client, paths):
    for path in paths:
        assert b"secret-room" not in serialize(client.get(path)), path


def test_virtual_link_is_in_no_post_response_before_the_window_opens(client):
    _, attendees = create_event_at(days=3)
    for route in ROUTES:
        for attendee in attendees:
            response = client.post(build_path(route, attendee))
            assert b"secret-room" not in serialize(response), route


def test_markup_in_names_and_descriptions_stays_text(client, paths):
    responses = {path: client.get(path) for path in paths}
    pages = {path: item for path, item in responses.items() if "html" in item["Content-Type"]}

    assert [path for path, page in pages.items() if MARKUP in page.text] == []
    assert any("&lt;i&gt;&amp;&lt;/i&gt;" in page.text for page in pages.values())


@pytest.mark.parametrize("method", ["get", "post"])
def test_pass_code_opens_no_page(client, event, method):
    attendee = create_attendee(event)
    for route in (route for route in ROUTES if route.startswith("p/")):
        for code in (attendee.pass_code, attendee.qr_payload):
            response = getattr(client, method)(build_path(route, attendee, portal_token=code))
            assert response.status_code == 404, route


def test_query_counts_do_not_grow_with_the_event(client):
    event, attendees = create_event_at(days=0)

    def count_queries():
        counts = {}
        for path in (build_path(route, attendees[1]) for route in ROUTES):
            with CaptureQueriesContext(connection) as queries:
                client.get(path)
            counts[path] = len(queries)
        return counts

    initial_counts = count_queries()
    for index in range(5):
        ticket_type = event.ticket_types.create(
            name=f"Extra {index}", attendance_mode="in_person", position=9, quota=5
        )
        create_attendee(event, ticket_type=ticket_type)
        create_session(event).speakers.add(create_speaker(event))
        event.sponsors.create(name=f"Sponsor {index}", contact_email="sales@example.org")

    assert count_queries() == initial_counts


def serialize(response):
    # Calendar files fold long lines.
    return response.serialize_headers() + response.getvalue().replace(b"\r\n ", b"")

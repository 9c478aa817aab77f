"""Checks every API route against every role. Each test package lists its routes in `routes.py`."""

import re
import uuid
from importlib import import_module
from pathlib import Path

import pytest
from drf_spectacular.generators import EndpointEnumerator
from rest_framework.test import APIClient

from tests.factories import create_client, create_member, create_user
from tests.roles import ANONYMOUS, NON_MEMBER, REMOVED_MEMBER, SPONSOR_REP, STAFF
from tests.roles import PUBLIC as ALL_CALLERS
from turnout.sponsors.models import Sponsor

ROUTES = {
    route: callers
    for path in sorted(Path(__file__).parent.glob("*/routes.py"))
    for route, callers in import_module(f"tests.{path.parent.name}.routes").ROUTES.items()
}
DENIAL_CODES = {"not_authenticated", "event_not_found", "forbidden"}


def create_caller_client(event, caller):
    if caller == ANONYMOUS:
        return APIClient()
    if caller == NON_MEMBER:
        return create_client(create_user())
    if caller == REMOVED_MEMBER:
        return create_client(create_member(event, removed_at=event.created_at).user)
    if caller == STAFF:
        return create_client(create_member(event).user)
    if caller == SPONSOR_REP:
        sponsor = Sponsor.objects.create(event=event, name="Orbit", contact_email="a@example.org")
        return create_client(create_member(event, SPONSOR_REP, sponsor=sponsor).user)
    return create_client(event.owner)


def get_error_code(response):
    return response.json()["code"] if response.status_code >= 400 else None


def test_table_lists_every_api_route():
    endpoints = EndpointEnumerator().get_api_endpoints()

    assert {f"{method} {path}" for path, _, method, _ in endpoints} == set(ROUTES)


@pytest.mark.parametrize("route", ROUTES)
def test_route_admits_only_its_listed_callers(event, route):
    method, path = route.split()
    url = re.sub(r"{\w+}", str(uuid.uuid4()), path.replace("{event_id}", str(event.id)))
    clients = {caller: create_caller_client(event, caller) for caller in ALL_CALLERS}

    # The owner comes last, because the owner's request may delete the event.
    error_codes = {
        caller: get_error_code(client.generic(method, url)) for caller, client in clients.items()
    }

    admitted_callers = {caller for caller, code in error_codes.items() if code not in DENIAL_CODES}
    assert admitted_callers == set(ROUTES[route])


def test_non_member_cannot_tell_that_an_event_exists(event):
    response = create_client(create_user()).get(f"/events/{event.id}")

    assert response.status_code == 404

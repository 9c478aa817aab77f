import time

import pytest

from tests.agenda.factories import create_session, post_announcement
from tests.realtime.client import TIMEOUT_SECONDS
from tests.realtime.credentials import build_credentials
from turnout.agenda.models import PushRegistration


@pytest.fixture
def device(event, open_socket):
    return open_socket(build_credentials(event, "staff"))


def wait_until(is_met):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_met() and time.monotonic() < deadline:
        time.sleep(0.05)
    return is_met()


def test_registered_device_gets_a_push(event, device):
    device.call_event("register_device", "door-1")

    post_announcement(event)

    assert device.receive_names(2) == ["announcement", "push"]


def test_device_that_opted_out_gets_no_push(event, device):
    device.call_event("register_device", "door-1")
    device.call_event("unregister_device")

    post_announcement(event)
    create_session(event)

    assert device.receive_names(2) == ["announcement", "agenda:update"]


def test_registration_ends_with_its_connection(device):
    assert device.call_event("register_device", "door-1") == [True]

    device.websocket.close()

    assert wait_until(lambda: not PushRegistration.objects.exists())


@pytest.mark.parametrize("caller", ["attendee", "display"])
def test_only_a_member_can_register(event, open_socket, caller):
    client = open_socket(build_credentials(event, caller))

    assert client.call_event("register_device", "door-1") == [False]


def test_invalid_device_id_is_refused(device):
    results = [device.call_event("register_device", value) for value in [None, {}, "a" * 65]]

    assert results == [[False]] * 3

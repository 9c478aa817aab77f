"""Runs the ASGI application in uvicorn, in its own process and on the test database."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from tests.factories import create_event
from tests.realtime.client import SocketClient

STARTUP_TIMEOUT_SECONDS = 120


@pytest.fixture(scope="package")
def server_port(django_db_setup):
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=f"/{connection.settings_dict['NAME']}"
    )
    environment = {
        "DJANGO_SETTINGS_MODULE": "tests.settings",
        "DATABASE_URL": database_url.geturl(),
    }
    # Connections wait in the listener's backlog until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = ["-m", "uvicorn", "config.asgi:application", "--fd", str(listener.fileno())]
        with subprocess.Popen(
            [sys.executable, *command, "--log-level", "warning"],
            cwd=settings.BASE_DIR,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        ) as process:
            yield listener.getsockname()[1]
            process.kill()


@pytest.fixture
def event(transactional_db):
    return create_event(signage_enabled=True)


@pytest.fixture
def open_socket(server_port, transactional_db):
    url = f"ws://127.0.0.1:{server_port}/socket.io/?EIO=4&transport=websocket"
    with ExitStack() as websockets:

        def connect_client(credentials):
            websocket = connect(url, proxy=None, open_timeout=STARTUP_TIMEOUT_SECONDS)
            return SocketClient(websockets.enter_context(websocket), credentials)

        yield connect_client

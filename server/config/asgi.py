import gc
import os
import sys

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

from turnout.core.body_limit import limit_body_size

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Every view is synchronous. Django's own ASGI handler would start a thread for each request and
# switch to it for each middleware, which costs a third of a scan's time.
django_application = WSGIMiddleware(
    get_wsgi_application(),  # type: ignore[arg-type]
    workers=settings.WEB_THREAD_COUNT,
)

# These import models, which requires the app registry that the call above loads.
import config.urls  # noqa: E402, F401
from turnout.realtime.server import create_socket_server  # noqa: E402

application = socketio.ASGIApp(
    create_socket_server(), other_asgi_app=limit_body_size(django_application)
)

# The loaded code never becomes garbage, so a full collection during a request need not visit it.
gc.freeze()
# A request's objects are mostly freed by reference counting. At the default of 700 allocations,
# an import or a long page starts collections that find nothing.
gc.set_threshold(10_000)
# The thread that holds an event's lock needs the GIL after each query. At the default of 5 ms,
# it waits that long each time while every other scan waits for it.
sys.setswitchinterval(0.0005)

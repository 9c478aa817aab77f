import os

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

# The socket server imports models, which requires the app registry that the call above loads.
from turnout.realtime.server import create_socket_server  # noqa: E402

application = socketio.ASGIApp(
    create_socket_server(), other_asgi_app=limit_body_size(django_application)
)

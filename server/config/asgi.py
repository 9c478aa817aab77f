import os

import socketio
from django.core.asgi import get_asgi_application

from turnout.core.body_limit import limit_body_size

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# The socket server imports models, which requires the app registry that the call above loads.
from turnout.realtime.server import create_socket_server  # noqa: E402

application = socketio.ASGIApp(
    create_socket_server(), other_asgi_app=limit_body_size(django_application)
)

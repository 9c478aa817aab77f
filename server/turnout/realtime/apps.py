from django.apps import AppConfig


class RealtimeConfig(AppConfig):
    name = "turnout.realtime"

    def ready(self) -> None:
        from turnout.realtime import receivers  # noqa: F401

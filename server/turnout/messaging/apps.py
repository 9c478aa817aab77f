from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "turnout.messaging"

    def ready(self) -> None:
        from turnout.messaging import receivers  # noqa: F401

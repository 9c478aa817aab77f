from django.apps import AppConfig


class AgendaConfig(AppConfig):
    name = "turnout.agenda"

    def ready(self) -> None:
        from turnout.agenda import receivers  # noqa: F401

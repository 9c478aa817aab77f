from django.apps import AppConfig


class SignageConfig(AppConfig):
    name = "turnout.signage"

    def ready(self) -> None:
        from turnout.signage import receivers  # noqa: F401

from django.apps import AppConfig


class PassesConfig(AppConfig):
    name = "turnout.passes"

    def ready(self) -> None:
        from turnout.passes import receivers  # noqa: F401

from importlib import import_module

from django.apps import AppConfig


class ContentConfig(AppConfig):
    name = "turnout.content"

    def ready(self) -> None:
        import_module("turnout.content.receivers")

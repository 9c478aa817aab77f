"""How other Django apps add to the personal page without the portal importing them.

An app may have a `portal_extension.py` module with either or both of these functions:

    def get_links(attendee: Attendee) -> list[PortalLink]
    def get_sections(attendee: Attendee) -> list[PortalSection]

They run on every GET, in INSTALLED_APPS order and for every state of the attendee and the event,
so each decides for itself whether it applies, and must not write.
"""

from dataclasses import dataclass, field
from functools import cache
from importlib import import_module
from types import ModuleType
from typing import Any, Literal

from django.apps import apps
from django.utils.module_loading import module_has_submodule

from turnout.attendees.models import Attendee

EXTENSION_MODULE_NAME = "portal_extension"


@dataclass(frozen=True)
class PortalLink:
    # A Lucide icon name.
    icon: str
    label: str
    url: str
    # "event" links follow the ticket, and "manage" links end the page.
    group: Literal["event", "manage"] = "event"


@dataclass(frozen=True)
class PortalSection:
    """A template that is rendered with `context`, `attendee`, `event` and the CSRF token."""

    template_name: str
    context: dict[str, Any] = field(default_factory=dict)
    # "notice" is above the ticket, "ticket" is inside an unpaid one, "actions" is right below the
    # ticket, and "details" follows the links.
    slot: Literal["notice", "ticket", "actions", "details"] = "details"


def collect_links(attendee: Attendee) -> list[PortalLink]:
    modules = [module for module in _load_extensions() if hasattr(module, "get_links")]
    return [link for module in modules for link in module.get_links(attendee)]


def collect_sections(attendee: Attendee) -> list[PortalSection]:
    modules = [module for module in _load_extensions() if hasattr(module, "get_sections")]
    return [section for module in modules for section in module.get_sections(attendee)]


@cache
def _load_extensions() -> list[ModuleType]:
    return [
        import_module(f"{app.name}.{EXTENSION_MODULE_NAME}")
        for app in apps.get_app_configs()
        if module_has_submodule(app.module, EXTENSION_MODULE_NAME)
    ]

from typing import Any

from django.utils.module_loading import import_string


def load_provider(class_path: str) -> Any | None:
    """Instantiate the provider class that a setting names. Return None for an empty setting."""
    return import_string(class_path)() if class_path else None

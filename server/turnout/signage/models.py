from django.db import models
from django.utils.crypto import get_random_string

from turnout.events.models import Event

# The link is typed with a remote control, so it has no capitals and no look-alike characters.
TOKEN_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def generate_signage_token() -> str:
    return "-".join(get_random_string(4, TOKEN_ALPHABET) for _ in range(3))


class SignageLink(models.Model):
    """The secret of an event's display page. It works while the event has `signage_enabled`."""

    event = models.OneToOneField(
        Event, primary_key=True, on_delete=models.CASCADE, related_name="signage_link"
    )
    token = models.CharField(max_length=14, unique=True, default=generate_signage_token)

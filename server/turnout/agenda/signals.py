"""Signals with an `event` argument, sent inside the transaction of the change."""

from django.dispatch import Signal

# A session or a speaker was saved or deleted, or an announcement was deleted.
agenda_changed = Signal()
# Also passes `announcement`.
announcement_posted = Signal()

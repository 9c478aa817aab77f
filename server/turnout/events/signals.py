"""Signals with an `event` argument, sent inside the transaction that holds the event's lock."""

from django.dispatch import Signal

event_published = Signal()
# Also passes `changed_fields`, the set of model field names whose value changed.
event_updated = Signal()
# Sent before the event's attendees are deleted. A receiver deletes the personal data that its app
# keeps outside the rows that cascade from Attendee.
event_erased = Signal()

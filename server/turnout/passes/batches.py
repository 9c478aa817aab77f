"""The PDF of all badges. It is rendered in parts, so that no task run holds a worker for long."""

import time
from datetime import timedelta

from django.db import transaction
from django.db.models.functions import Lower
from django.utils import timezone

from turnout.attendees.models import AttendeeQuerySet, AttendeeStatus, PaymentStatus
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import AttendanceMode, Event
from turnout.passes.badges import render_badges
from turnout.passes.models import BadgeBatch, BadgeSize
from turnout.passes.pdf_tools import merge_pdfs

MAX_BADGE_COUNT = 20_000
PART_SIZE = 200
RUN_DURATION = timedelta(seconds=5)
MAX_ATTEMPT_COUNT = 3


def filter_badge_holders(event: Event) -> AttendeeQuerySet:
    """The queryset form of `badges.has_badge`."""
    return (
        event.attendees.exclude_deleted()
        .filter(ticket_type__attendance_mode=AttendanceMode.IN_PERSON)
        .exclude(status=AttendeeStatus.CANCELLED)
        .exclude(payment_status=PaymentStatus.REFUNDED)
    )


def request_badge_batch(*, event: Event, size: BadgeSize) -> None:
    attendees = filter_badge_holders(event).order_by(Lower("last_name"), Lower("first_name"), "id")
    attendee_ids = list(attendees.values_list("id", flat=True)[: MAX_BADGE_COUNT + 1])
    if not attendee_ids:
        raise ConflictError("no_badges", f"Event {event.id} has no in-person attendee.")
    if len(attendee_ids) > MAX_BADGE_COUNT:
        raise ConflictError(
            "too_many_badges",
            f"One PDF holds at most {MAX_BADGE_COUNT} badges.",
            {"limit": MAX_BADGE_COUNT},
        )
    with lock_event(event.id):
        BadgeBatch.objects.filter(event=event).only("id").delete()
        BadgeBatch.objects.create(
            event=event, size=size, attendee_ids=attendee_ids, total_count=len(attendee_ids)
        )


def continue_badge_batch(*, batch: BadgeBatch) -> None:
    """Render a claimed batch for up to RUN_DURATION, then finish it or make it due again."""
    # An update matches no row once a new request has replaced the batch.
    batch_row = BadgeBatch.objects.filter(id=batch.id)
    if batch.attempt_count > MAX_ATTEMPT_COUNT:
        batch_row.update(status=BadgeBatch.Status.FAILED, due_at=None)
        return

    deadline = time.monotonic() + RUN_DURATION.total_seconds()
    for start_index in range(batch.rendered_count, batch.total_count, PART_SIZE):
        if not _render_part(batch, start_index):
            return
        if time.monotonic() > deadline:
            batch_row.update(due_at=timezone.now(), attempt_count=0)
            return

    parts = batch.parts.order_by("start_index").values_list("content", flat=True)
    content = merge_pdfs(bytes(part) for part in parts.iterator(chunk_size=1))
    with transaction.atomic():
        batch_row.update(status=BadgeBatch.Status.READY, content=content, due_at=None)
        batch.parts.all().delete()


def _render_part(batch: BadgeBatch, start_index: int) -> bool:
    """Render and store one part. Return False if the batch no longer exists."""
    attendee_ids = batch.attendee_ids[start_index : start_index + PART_SIZE]
    attendees = (
        filter_badge_holders(batch.event).select_related("ticket_type").in_bulk(attendee_ids)
    )
    pages = [attendees[attendee_id] for attendee_id in attendee_ids if attendee_id in attendees]
    content = render_badges(pages, size=batch.size)
    with transaction.atomic():
        rendered_count = start_index + len(attendee_ids)
        if not BadgeBatch.objects.filter(id=batch.id).update(rendered_count=rendered_count):
            return False
        if pages:
            batch.parts.update_or_create(start_index=start_index, defaults={"content": content})
    return True

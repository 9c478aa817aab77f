from datetime import datetime
from uuid import UUID

from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.attendees.selectors import get_attendee
from turnout.attendees.writes import save_attendee
from turnout.checkins.services import find_attendees_by_pass_code
from turnout.core.errors import ConflictError, NotFoundError
from turnout.events.locking import advance_revision, lock_event
from turnout.events.models import Event, Membership
from turnout.sponsors.models import PASS_CODE_PREFIX_LENGTH, Lead, Sponsor
from turnout.sponsors.selectors import get_represented_sponsor, list_sponsor_leads


def capture_lead(
    *,
    membership: Membership,
    pass_code: str,
    captured_at: datetime,
    note: str,
    rating: int | None,
) -> Lead:
    """Return the sponsor's lead for a scanned badge, creating it on the first scan.

    A rep who scans offline cannot see an existing lead, so `note` is appended and never replaces.
    """
    event = membership.event
    sponsor = get_represented_sponsor(membership)
    with lock_event(event.id):
        attendee = find_attendees_by_pass_code(event, {pass_code}).get(pass_code)
        if attendee is None or attendee.deleted_at:
            raise NotFoundError("unknown_badge", "No attendee has this pass code.")
        lead = _get_or_build_lead(sponsor, attendee)
        previous_values = (lead.pass_code_prefix, lead.note, lead.rating)
        if not lead.revision:
            lead.captured_by = membership.user
            lead.captured_at = min(captured_at, timezone.now())
        lead.pass_code_prefix = pass_code[:PASS_CODE_PREFIX_LENGTH]
        if note not in lead.note:
            lead.note = note if lead.note in note else f"{lead.note}\n{note}"
        lead.rating = rating or lead.rating
        if (lead.pass_code_prefix, lead.note, lead.rating) != previous_values:
            _save_lead(lead)
    return lead


def update_lead(*, membership: Membership, lead_id: UUID, note: str, rating: int | None) -> Lead:
    with lock_event(membership.event_id):
        lead = list_sponsor_leads(get_represented_sponsor(membership)).filter(id=lead_id).first()
        if lead is None:
            raise NotFoundError("lead_not_found", f"Lead {lead_id} was not found.")
        lead.note = note
        lead.rating = rating
        _save_lead(lead)
    return lead


def share_details(*, sponsor: Sponsor, attendee_id: UUID) -> None:
    """Create a lead at the attendee's own request."""
    with lock_event(sponsor.event_id):
        attendee = get_attendee(event=sponsor.event, attendee_id=attendee_id)
        lead = _get_or_build_lead(sponsor, attendee)
        if not lead.revision:
            _save_lead(lead)


def set_sponsor_sharing(*, event: Event, attendee_id: UUID, is_enabled: bool) -> None:
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        attendee.shares_with_sponsors = is_enabled
        save_attendee(attendee)
        # Readers that follow revisions skipped these leads while sharing was off.
        attendee.leads.update(revision=attendee.revision)


def _get_or_build_lead(sponsor: Sponsor, attendee: Attendee) -> Lead:
    """Return the stored lead, or an unsaved one whose `revision` is 0."""
    if not attendee.shares_with_sponsors:
        raise ConflictError("sharing_declined", "The attendee does not share with sponsors.")
    lead = sponsor.leads.filter(attendee=attendee).first()
    return lead or Lead(event_id=sponsor.event_id, sponsor=sponsor, attendee=attendee)


def _save_lead(lead: Lead) -> None:
    lead.revision = advance_revision(lead.event_id)
    lead.delivered_at = None
    lead.save()

"""Emails each sponsor a CSV file of its leads, when the event closes or on the owner's request."""

import logging
from contextlib import suppress
from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from turnout.core.errors import ConflictError, RateLimitError
from turnout.core.exports import build_csv_name, render_csv
from turnout.core.jobs import claim_due_jobs, get_retry_delay
from turnout.core.mail import build_email
from turnout.events.models import CLOSING_DELAY
from turnout.messaging.daily_limit import consume_daily_send
from turnout.sponsors.exports import LEAD_HEADER, build_lead_rows
from turnout.sponsors.models import Lead, LeadDelivery, Sponsor
from turnout.sponsors.selectors import IS_SHAREABLE, list_sponsor_leads

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 10
# Reps edit notes and upload old scans after an event, which must not cause an email each.
REDELIVERY_DELAY = timedelta(hours=6)


def request_lead_delivery(*, sponsor: Sponsor) -> None:
    if not list_sponsor_leads(sponsor).exists():
        raise ConflictError("no_leads", f"Sponsor {sponsor.id} has no lead to deliver.")
    _queue_delivery(sponsor)


def queue_closing_deliveries() -> None:
    """Queue a delivery for each sponsor of a closed event that has undelivered leads."""
    now = timezone.now()
    undelivered_leads = Lead.objects.filter(IS_SHAREABLE, delivered_at=None)
    sponsors = Sponsor.objects.filter(
        Q(event__ends_at__lte=now - CLOSING_DELAY) | Q(event__archived_at__isnull=False),
        Q(delivery=None) | Q(delivery__due_at=None, delivery__sent_at__lte=now - REDELIVERY_DELAY),
        id__in=undelivered_leads.values("sponsor_id"),
    )
    for sponsor in sponsors.select_related("event"):
        # At the owner's daily limit, the leads stay undelivered and a later run queues them.
        with suppress(RateLimitError):
            _queue_delivery(sponsor)


def send_due_deliveries() -> None:
    deliveries = LeadDelivery.objects.select_related("sponsor__event__owner")
    for delivery in claim_due_jobs(deliveries, limit=10, lease=timedelta(minutes=5)):
        try:
            _send_leads(delivery.sponsor)
            outcome = {"due_at": None, "sent_at": timezone.now()}
        except OSError as error:
            logger.warning("Lead delivery %s failed: %s", delivery.id, type(error).__name__)
            retry_at = timezone.now() + get_retry_delay(delivery.attempt_count)
            outcome = {"due_at": retry_at if delivery.attempt_count < MAX_ATTEMPT_COUNT else None}
        LeadDelivery.objects.filter(id=delivery.id).update(**outcome)


def _queue_delivery(sponsor: Sponsor) -> None:
    consume_daily_send(owner_id=sponsor.event.owner_id)
    LeadDelivery.objects.update_or_create(
        sponsor=sponsor, defaults={"due_at": timezone.now(), "attempt_count": 0, "sent_at": None}
    )


def _send_leads(sponsor: Sponsor) -> None:
    event = sponsor.event
    leads = list(list_sponsor_leads(sponsor))
    if not leads:
        return
    email = build_email(
        to=sponsor.contact_email,
        subject=f"Your leads from {event.name}",
        template_name="emails/leads",
        context={"event": event, "sponsor": sponsor, "lead_count": len(leads)},
        reply_to=[event.owner.email],
    )
    content = render_csv(header=LEAD_HEADER, rows=build_lead_rows(event, leads))
    email.attach(build_csv_name(f"{sponsor.name} leads"), content, "text/csv")
    email.send()
    # A lead that was edited during the send has a higher revision and stays undelivered.
    sponsor.leads.filter(
        id__in=[lead.id for lead in leads], revision__lte=max(lead.revision for lead in leads)
    ).update(delivered_at=timezone.now())

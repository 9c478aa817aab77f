import random
from datetime import timedelta

from dev.seed.events import ENDED_IN_PERSON_ID, LIVE_HYBRID_ID
from dev.seed.people import SPONSOR_REP
from turnout.accounts.models import User
from turnout.attendees.counts import IS_CHECKED_IN
from turnout.events.locking import advance_revision
from turnout.events.models import Event, EventStatus, Role
from turnout.sponsors.models import PASS_CODE_PREFIX_LENGTH, Lead, LeadDelivery, Sponsor

LEAD_COUNTS = {"Northwind Labs": 96, "Fernhill Bank": 71, "Lumen Health": 49}
NOTES = [
    "Wants a demo for the platform team next week.",
    "Renewing their contract in March. Send pricing.",
    "Asked about single sign-on.",
    "",
    "",
]


def seed_sponsors() -> None:
    generator = random.Random(8)
    rep = User.objects.get(email=SPONSOR_REP.email)
    for event in Event.objects.filter(id__in=[LIVE_HYBRID_ID, ENDED_IN_PERSON_ID]):
        sponsors = [_create_sponsor(event, name, rep, generator) for name in LEAD_COUNTS]
        event.memberships.create(user=rep, role=Role.SPONSOR_REP, sponsor=sponsors[0])


def _create_sponsor(event: Event, name: str, rep: User, generator: random.Random) -> Sponsor:
    contact_email = f"events@{name.split()[0].lower()}.example.org"
    sponsor = event.sponsors.create(name=name, contact_email=contact_email)
    delivered_at = event.closes_at if event.status == EventStatus.CLOSED else None
    visitors = list(event.attendees.filter(IS_CHECKED_IN).order_by("email"))
    revision = advance_revision(event.id)
    Lead.objects.bulk_create(
        Lead(
            event=event,
            sponsor=sponsor,
            attendee=attendee,
            captured_by=rep,
            pass_code_prefix=attendee.pass_code[:PASS_CODE_PREFIX_LENGTH],
            note=generator.choice(NOTES),
            rating=generator.choice([None, 2, 3, 4, 4, 5]),
            captured_at=event.starts_at + timedelta(minutes=generator.uniform(0, 60)),
            delivered_at=delivered_at,
            revision=revision,
        )
        for attendee in generator.sample(visitors, LEAD_COUNTS[name])
    )
    if delivered_at:
        LeadDelivery.objects.create(sponsor=sponsor, due_at=None, sent_at=delivered_at)
    return sponsor

from django.utils import timezone

from tests.factories import create_client, create_member
from turnout.events.models import Role


def create_sponsor(event, name="Orbit"):
    return event.sponsors.create(name=name, contact_email=f"{name.lower()}@example.org")


def create_rep_client(sponsor):
    return create_client(create_member(sponsor.event, Role.SPONSOR_REP, sponsor=sponsor).user)


def build_capture(attendee, *, note="", rating=None):
    captured_at = timezone.now().isoformat()
    return {
        "passCode": attendee.pass_code,
        "capturedAt": captured_at,
        "note": note,
        "rating": rating,
    }


def scan_badge(client, attendee, **fields):
    return client.post(f"/events/{attendee.event_id}/leads", build_capture(attendee, **fields))


def list_leads(client, event):
    return client.get(f"/events/{event.id}/leads").json()["leads"]


def opt_out(client, attendee):
    client.post(f"/p/{attendee.portal_token}/sponsors", {"sharing": "off"})

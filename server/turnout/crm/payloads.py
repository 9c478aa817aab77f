"""The data of CRM messages. Fields are listed one by one, so no credential can slip in."""

from datetime import datetime
from typing import Any

from django.db import models

from turnout.attendees.models import Attendee
from turnout.checkins.models import CheckIn, OnlineAttendance
from turnout.sponsors.selectors import filter_shareable_leads
from turnout.webhooks.models import WebhookDelivery


class CrmMessageType(models.TextChoices):
    ATTENDEES = "attendees.updated"
    LEADS = "leads.updated"


def build_crm_data(delivery: WebhookDelivery) -> dict[str, Any] | None:
    if delivery.type == CrmMessageType.LEADS:
        key, records = "leads", _list_lead_records(delivery)
    else:
        key, records = "attendees", _list_attendee_records(delivery)
    if not records:
        return None
    return {"event": {"id": delivery.event_id, "name": delivery.event.name}, key: records}


def _list_attendee_records(delivery: WebhookDelivery) -> list[dict[str, Any]]:
    ids = delivery.record_ids
    attendees = list(Attendee.objects.filter(id__in=ids).select_related("ticket_type"))
    admissions = CheckIn.objects.filter(attendee_id__in=ids, is_first_admission=True)
    check_in_times = dict(admissions.values_list("attendee_id", "scanned_at"))
    online_attendances = OnlineAttendance.objects.filter(attendee_id__in=ids)
    join_times = dict(online_attendances.values_list("attendee_id", "joined_at"))
    return [
        _describe_attendee(
            attendee,
            checked_in_at=check_in_times.get(attendee.id),
            joined_online_at=join_times.get(attendee.id),
        )
        for attendee in attendees
    ]


def _describe_attendee(
    attendee: Attendee, *, checked_in_at: datetime | None, joined_online_at: datetime | None
) -> dict[str, Any]:
    identity = {"id": attendee.id, "revision": attendee.revision, "deletedAt": attendee.deleted_at}
    if attendee.deleted_at:
        return identity
    return {
        **identity,
        **_describe_contact(attendee),
        "phone": attendee.phone,
        "ticketType": attendee.ticket_type.name,
        "attendanceMode": attendee.ticket_type.attendance_mode,
        "status": attendee.status,
        "paymentStatus": attendee.payment_status,
        "source": attendee.source,
        "sharesWithSponsors": attendee.shares_with_sponsors,
        "unsubscribedAt": attendee.unsubscribed_at,
        "createdAt": attendee.created_at,
        "attendance": {"checkedInAt": checked_in_at, "joinedOnlineAt": joined_online_at},
    }


def _list_lead_records(delivery: WebhookDelivery) -> list[dict[str, Any]]:
    leads = filter_shareable_leads(delivery.event).filter(id__in=delivery.record_ids)
    return [
        {
            "id": lead.id,
            "revision": lead.revision,
            "sponsor": {"id": lead.sponsor_id, "name": lead.sponsor.name},
            "attendee": {"id": lead.attendee_id, **_describe_contact(lead.attendee)},
            "note": lead.note,
            "rating": lead.rating,
            "capturedAt": lead.captured_at,
        }
        for lead in leads.select_related("sponsor", "attendee")
    ]


def _describe_contact(attendee: Attendee) -> dict[str, Any]:
    return {
        "firstName": attendee.first_name,
        "lastName": attendee.last_name,
        "email": attendee.email,
        "company": attendee.company,
    }

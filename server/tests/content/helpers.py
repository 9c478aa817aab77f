import base64
from datetime import timedelta

from django.utils import timezone

from tests.factories import build_check_in_operation, create_client, create_event, send_operations

PDF_CONTENT = b"%PDF-1.7 slides"


def create_ended_event(**fields):
    """Create an event that ended an hour ago, so check-in is still open."""
    now = timezone.now()
    schedule = {"starts_at": now - timedelta(hours=4), "ends_at": now - timedelta(hours=1)}
    return create_event(**schedule | fields)


def check_in(attendee, *, scanned_at=None):
    """Admit the attendee as an offline phone does, and return the check-in's id."""
    operation = build_check_in_operation(attendee, admitted=True, scanned_at=scanned_at)
    send_operations(create_client(attendee.event.owner), operation)
    return operation["id"]


def upload_file(client, event, *, file_name="slides.pdf", content=PDF_CONTENT, **fields):
    body = {
        "kind": "presentation",
        "title": "Opening keynote",
        "fileName": file_name,
        "contentBase64": base64.b64encode(content).decode(),
    }
    return client.post(f"/events/{event.id}/content", body | fields)


def add_link(client, event, **fields):
    body = {"kind": "link", "title": "Photos", "fileUrl": "https://photos.example.org/summit"}
    return client.post(f"/events/{event.id}/content", body | fields)

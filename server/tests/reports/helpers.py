import base64
import csv
import io

from tests.factories import create_client


def get_report(event):
    response = create_client(event.owner).get(f"/events/{event.id}/reports")
    assert response.status_code == 200, response.content
    return response.json()


def export_rows(event, part):
    response = create_client(event.owner).get(f"/events/{event.id}/reports/export?part={part}")
    text = base64.b64decode(response.json()["contentBase64"]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text)))


def create_payment(attendee, status="succeeded", **fields):
    ticket_type = attendee.ticket_type
    defaults = {
        "event": attendee.event,
        "ticket_type": ticket_type,
        "amount_cents": ticket_type.price_cents,
        "currency": ticket_type.currency,
    }
    return attendee.payments.create(status=status, **defaults | fields)

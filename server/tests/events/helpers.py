from turnout.payments.models import Payment


def patch_event(client, event, **changes):
    return client.patch(f"/events/{event.id}", changes)


def get_error_code(response):
    """Return the code of the first invalid field, or else the code of the error."""
    body = response.json()
    return body["details"].get("fields", [body])[0]["code"]


def create_payment(attendee, **fields):
    defaults = {"amount_cents": 1000, "currency": "EUR", "status": "succeeded"}
    return Payment.objects.create(event=attendee.event, attendee=attendee, **defaults | fields)

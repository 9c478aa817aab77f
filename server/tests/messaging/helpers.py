from datetime import timedelta

import time_machine
from django.utils import timezone

from tests.factories import create_event
from turnout.messaging import tasks


def run_worker():
    """Run each sending task once, as beat would trigger them."""
    tasks.queue_default_reminders()
    tasks.send_transactional_deliveries()
    tasks.send_bulk_messages()


def create_upcoming_event(*, starts_in=timedelta(days=7), **fields):
    starts_at = timezone.now() + starts_in
    return create_event(starts_at=starts_at, ends_at=starts_at + timedelta(hours=3), **fields)


def find_part(email, content_type):
    parts = email.message().walk()
    return next((part for part in parts if part.get_content_type() == content_type), None)


def get_html(email):
    return email.alternatives[0].content


def post_message(client, event, **fields):
    body = {"channel": "email", "template": "announcement", "subject": "News", "body": "Hello"}
    response = client.post(f"/events/{event.id}/messages", body | fields)
    assert response.status_code == 201, response.content
    return response.json()


def read_log(client, event):
    return client.get(f"/events/{event.id}/messages").json()


def read_deliveries(client, event, message, **query):
    url = f"/events/{event.id}/messages/{message['id']}/deliveries"
    return client.get(url, query).json()["results"]


def run_worker_after(delay):
    with time_machine.travel(timezone.now() + delay):
        run_worker()

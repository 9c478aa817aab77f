"""Default wording. The SMS texts use only GSM-7 characters, which keeps the segment count low."""

from typing import Any, NamedTuple

from turnout.attendees.models import SEAT_HOLDING_STATUSES, AttendeeStatus
from turnout.messaging.models import Template


class Wording(NamedTuple):
    subject: str
    email_body: str
    sms_body: str


COMPOSER_WORDING = {
    Template.INVITATION: Wording(
        "You’re invited to {event_name}",
        "Hi {first_name},\n\nWe’d love to have you at {event_name}. "
        "Let us know if you can come, and we’ll save you a seat.\n\n{organizer}",
        "Hi {first_name}, you're invited to {event_name}, {event_time}. RSVP: {link}",
    ),
    Template.REMINDER: Wording(
        "Reminder: {event_name} is coming up",
        "Hi {first_name},\n\n{event_name} starts on {event_time}. "
        "Everything you need to get in is below.\n\nSee you soon,\n{organizer}",
        "Reminder: {event_name} starts {event_time} ({venue}). Your pass: {link}",
    ),
    Template.ANNOUNCEMENT: Wording(
        "An update about {event_name}",
        "Hi {first_name},\n\nWe have news about {event_name}. "
        "Your event page has the latest details.\n\n{organizer}",
        "There's news about {event_name}. See the latest: {link}",
    ),
    Template.THANK_YOU: Wording(
        "Thank you for joining {event_name}",
        "Hi {first_name},\n\nThank you for being part of {event_name}. "
        "It wouldn’t have been the same without you, and we hope to see you again.\n\n{organizer}",
        "Thank you for joining {event_name}, {first_name}! We hope to see you again. {link}",
    ),
    Template.CONTENT: Wording(
        "Slides and links from {event_name}",
        "Hi {first_name},\n\nThe slides and links from {event_name} are ready. "
        "Catch up on what you missed, or go back to your favourites.\n\n{organizer}",
        "The slides and links from {event_name} are ready: {link}",
    ),
    Template.CERTIFICATE: Wording(
        "Your certificate for {event_name}",
        "Hi {first_name},\n\nThank you for attending {event_name}. "
        "Your certificate of attendance is ready to download.\n\n{organizer}",
        "Hi {first_name}, your certificate for {event_name} is ready: {link}",
    ),
    Template.SURVEY: Wording(
        "How was {event_name}?",
        "Hi {first_name},\n\nHow did we do? The survey takes about a minute, "
        "and your answers shape the next event.\n\nThank you,\n{organizer}",
        "How was {event_name}, {first_name}? Tell us in a minute: {link}",
    ),
}

WORDING = {
    **COMPOSER_WORDING,
    Template.PASS: Wording(
        "Your pass for {event_name}",
        "Hi {first_name},\n\nHere’s your pass for {event_name}. Keep this email handy.",
        "Your pass for {event_name}, {event_time}: {link}",
    ),
    Template.RECEIPT: Wording(
        "Your receipt for {event_name}",
        "Hi {first_name},\n\nThank you. We’ve received your payment for {event_name}.",
        "We've received your payment of {amount} for {event_name}. Your pass: {link}",
    ),
    Template.REFUND: Wording(
        "Your refund for {event_name}",
        "Hi {first_name},\n\nYour payment for {event_name} has been refunded. "
        "It can take a few days to reach you.",
        "Your payment of {amount} for {event_name} has been refunded.",
    ),
    Template.SCHEDULE_CHANGE: Wording(
        "New time for {event_name}",
        "Hi {first_name},\n\n{event_name} has moved, and now starts on {event_time}. "
        "Open the attached file to update your calendar.\n\n{organizer}",
        "{event_name} has moved, and now starts {event_time}. Details: {link}",
    ),
}

STARTING_SOON_WORDING = Wording(
    "{event_name} is about to start",
    "Hi {first_name},\n\n{event_name} starts in a few minutes. Join us from your page.",
    "{event_name} starts in a few minutes. Join here: {link}",
)

UNPAID_PASS_WORDING = Wording(
    "Your pass for {event_name} is waiting for payment",
    "Hi {first_name},\n\nYou’re on the list for {event_name}. There’s one step left.",
    "You're on the list for {event_name}. Pay to activate your pass: {link}",
)

CANCELLED_PASS_WORDING = Wording(
    "Your registration for {event_name}",
    "Hi {first_name},\n\nYour registration for {event_name} is cancelled. "
    "Your page has the details.",
    "Your registration for {event_name} is cancelled. Details: {link}",
)

SEAT_HOLDERS_FILTER: dict[str, Any] = {"statuses": list(SEAT_HOLDING_STATUSES)}

# The audience that the composer suggests for each template.
DEFAULT_AUDIENCE_FILTERS: dict[Template, dict[str, Any]] = {
    Template.INVITATION: {"statuses": [AttendeeStatus.INVITED]},
    Template.REMINDER: SEAT_HOLDERS_FILTER,
    Template.ANNOUNCEMENT: SEAT_HOLDERS_FILTER,
    Template.THANK_YOU: {**SEAT_HOLDERS_FILTER, "has_attended": True},
    Template.CONTENT: SEAT_HOLDERS_FILTER,
    Template.CERTIFICATE: {**SEAT_HOLDERS_FILTER, "has_attended": True},
    Template.SURVEY: {**SEAT_HOLDERS_FILTER, "has_attended": True},
}


def list_composer_templates() -> list[dict[str, Any]]:
    return [
        {"template": key, "audience_filter": DEFAULT_AUDIENCE_FILTERS[key], **wording._asdict()}
        for key, wording in COMPOSER_WORDING.items()
    ]

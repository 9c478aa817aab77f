"""What one attendee reads: the message's text, and the action that their ticket calls for."""

from dataclasses import dataclass
from typing import NamedTuple

from turnout.attendees.models import Attendee
from turnout.core.links import build_public_url
from turnout.core.money import format_money
from turnout.events.formatting import format_zone_name
from turnout.messaging import wording
from turnout.messaging.merge_fields import get_merge_values, substitute_merge_fields
from turnout.messaging.models import Channel, Message, Template
from turnout.portal.links import build_portal_url

# Emails with these templates show the time, the venue and the ticket, and have a calendar file.
TICKET_TEMPLATES = {Template.INVITATION, Template.REMINDER, Template.PASS, Template.SCHEDULE_CHANGE}


class Action(NamedTuple):
    label: str
    url_name: str = "portal-home"
    hint: str = ""


VIEW_PAGE = Action("Open your event page")
ACCEPT = Action("Accept the invitation", hint="Your seat is saved once you accept.")
PAY = Action("Pay for your ticket", "portal-payment", "Your pass works once your payment arrives.")
JOIN = Action(
    "Open your join page", hint="Press Join there when it’s time. The link is yours alone."
)
SHOW_PASS = Action("Open your pass", hint="Show this code at the door.")
ACTIONS_BY_TEMPLATE: dict[str, Action] = {
    Template.CONTENT: Action("Get the slides and links", "portal-content"),
    Template.CERTIFICATE: Action("Get your certificate", "portal-certificate"),
    Template.SURVEY: Action("Answer the survey", "portal-survey"),
}


@dataclass(frozen=True)
class Content:
    subject: str
    body: str
    action: Action
    link_url: str
    has_event_details: bool
    amount_text: str
    # Empty unless the attendee still has to pay for their ticket.
    amount_owed_text: str
    # A preview or a test send, which must reveal neither the attendee's pages nor their pass.
    is_sample: bool

    @property
    def has_qr_code(self) -> bool:
        return self.action == SHOW_PASS


def render_content(
    *,
    message: Message,
    attendee: Attendee,
    channel: str,
    amount_text: str = "",
    is_sample: bool = False,
) -> Content:
    action = _choose_action(message, attendee)
    link_url = (
        build_public_url("message-sample")
        if is_sample
        else build_portal_url(attendee, action.url_name)
    )
    values = get_merge_values(attendee=attendee, link_url=link_url)
    if amount_text:
        values["amount"] = amount_text
    subject, email_body, sms_body = _choose_wording(message, attendee)
    return Content(
        subject=substitute_merge_fields(subject, values),
        body=substitute_merge_fields(sms_body if channel == Channel.SMS else email_body, values),
        action=action,
        link_url=link_url,
        has_event_details=message.template in TICKET_TEMPLATES and not attendee.is_cancelled,
        amount_text=amount_text,
        amount_owed_text=_format_amount_owed(attendee),
        is_sample=is_sample,
    )


def _choose_action(message: Message, attendee: Attendee) -> Action:
    if message.template not in TICKET_TEMPLATES or attendee.is_cancelled:
        return ACTIONS_BY_TEMPLATE.get(message.template, VIEW_PAGE)
    if not attendee.holds_seat:
        return ACCEPT
    if attendee.is_unpaid:
        return _build_pay_action(attendee)
    return JOIN if attendee.ticket_type.is_virtual else SHOW_PASS


def _build_pay_action(attendee: Attendee) -> Action:
    if attendee.hold_expires_at is None:
        return PAY
    event = attendee.event
    deadline = attendee.hold_expires_at.astimezone(event.zone)
    zone_name = format_zone_name(event.time_zone)
    return PAY._replace(hint=f"Pay by {deadline:%H:%M} {zone_name} to keep your seat.")


def _format_amount_owed(attendee: Attendee) -> str:
    if not attendee.is_unpaid:
        return ""
    return format_money(attendee.amount_owed_cents, attendee.ticket_type.currency)


def _choose_wording(message: Message, attendee: Attendee) -> wording.Wording:
    if message.template == Template.PASS:
        if attendee.is_cancelled:
            return wording.CANCELLED_PASS_WORDING
        if not attendee.holds_seat:
            return wording.WORDING[Template.INVITATION]
        if attendee.is_unpaid:
            return wording.UNPAID_PASS_WORDING
    return wording.Wording(message.subject, message.body, message.fallback_sms_body or message.body)

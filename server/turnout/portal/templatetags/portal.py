import math
from datetime import datetime
from typing import Any

from django import template
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.safestring import SafeString, mark_safe

from turnout.core.covers import get_cover
from turnout.core.money import format_money
from turnout.core.qr_codes import render_qr_svg
from turnout.events.formatting import (
    format_event_dates,
    format_event_schedule,
    format_event_time,
    format_zone_name,
)
from turnout.events.models import Event
from turnout.portal.extensions import PortalSection

register = template.Library()
register.filter(format_event_dates)
register.filter(format_event_schedule)
register.filter(format_event_time)
register.filter(format_money)
register.filter(format_zone_name)


@register.inclusion_tag("portal/_cover.html")
def render_cover(event: Event) -> dict[str, Any]:
    return {"event": event, "cover": get_cover(event.id), "schedule": format_event_schedule(event)}


@register.simple_tag
def render_qr_code(payload: str) -> SafeString:
    return mark_safe(render_qr_svg(payload))


@register.simple_tag(takes_context=True)
def render_sections(
    context: template.RequestContext, sections: list[PortalSection], slot: str
) -> SafeString:
    page_context = {"attendee": context["attendee"], "event": context["event"]}
    return mark_safe(
        "".join(
            render_to_string(section.template_name, page_context | section.context, context.request)
            for section in sections
            if section.slot == slot
        )
    )


@register.inclusion_tag("portal/_countdown.html")
def render_countdown(instant: datetime) -> dict[str, int]:
    # Rounded up, so that the page never offers Join before the server accepts it.
    seconds_left = math.ceil((instant - timezone.now()).total_seconds())
    total_minutes, seconds = divmod(seconds_left, 60)
    total_hours, minutes = divmod(total_minutes, 60)
    days, hours = divmod(total_hours, 24)
    return {
        "seconds_left": seconds_left,
        "days": days,
        "hours": hours,
        "minutes": minutes,
        "seconds": seconds,
    }

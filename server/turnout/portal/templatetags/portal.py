from typing import Any

from django import template
from django.utils.safestring import SafeString, mark_safe

from turnout.core.covers import get_cover
from turnout.core.qr_codes import render_qr_svg
from turnout.events.formatting import format_event_schedule
from turnout.events.models import Event

register = template.Library()


@register.inclusion_tag("portal/_cover.html")
def render_cover(event: Event) -> dict[str, Any]:
    return {"event": event, "cover": get_cover(event.id), "schedule": format_event_schedule(event)}


@register.simple_tag
def render_qr_code(payload: str) -> SafeString:
    return mark_safe(render_qr_svg(payload))

from typing import Any

from django import template
from django.template.loader import render_to_string
from django.utils.safestring import SafeString, mark_safe

from turnout.core.covers import get_cover
from turnout.core.qr_codes import render_qr_svg
from turnout.events.formatting import format_event_schedule
from turnout.events.models import Event
from turnout.portal.extensions import PortalSection

register = template.Library()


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

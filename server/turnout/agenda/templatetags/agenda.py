from django import template
from django.utils.html import format_html
from django.utils.safestring import SafeString

from turnout.agenda.models import Speaker

register = template.Library()


@register.filter
def render_avatar(speaker: Speaker) -> SafeString:
    """An agenda shows hundreds of avatars, and an included template is slower than a filter."""
    if photo_url := speaker.photo_url:
        return format_html('<img class="avatar" src="{}" alt="" loading="lazy">', photo_url)
    return format_html('<span class="avatar" aria-hidden="true">{}</span>', speaker.initials)

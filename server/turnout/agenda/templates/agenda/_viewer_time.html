{% if attendee.ticket_type.is_virtual %}<time class="viewer-time" datetime="{{ instant|date:'c' }}" data-event-zone="{{ event.time_zone }}"></time>{% endif %}

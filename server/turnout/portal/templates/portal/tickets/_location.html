{% load portal %}
<footer class="ticket-stub">
  {% if attendee.ticket_type.is_virtual %}
    {% include "portal/_viewer_time.html" %}
    {% include "portal/_fact.html" with icon="video" title="Online" text="You join from this page, so keep its link to yourself." %}
  {% else %}
    {% include "portal/_fact.html" with icon="map-pin" title=event.venue_name text=event.venue_address %}
    {% with opening_time=event|format_event_time:event.opens_at %}
      {% include "portal/_fact.html" with icon="door-open" title="Doors open at "|add:opening_time text=None %}
    {% endwith %}
  {% endif %}
</footer>

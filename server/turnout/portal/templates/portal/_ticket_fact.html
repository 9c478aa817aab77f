{% if ticket_type.is_virtual %}
  {% include "portal/_fact.html" with icon="video" title=ticket_type.name text="Online, with no entry to the venue" %}
{% else %}
  {% include "portal/_fact.html" with icon="map-pin" title=ticket_type.name text="In person at "|add:event.venue_name %}
{% endif %}

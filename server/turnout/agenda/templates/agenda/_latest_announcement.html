{% load lucide %}
<div id="live-region" aria-live="polite" data-url="{% url 'portal-announcement' attendee.portal_token %}" data-portal-token="{{ attendee.portal_token }}">
  {% if announcement %}
    <a class="announcement" href="{% url 'portal-agenda' attendee.portal_token %}">
      {% include "agenda/_announcement.html" %}
      {% lucide "chevron-right" aria_hidden="true" %}
    </a>
  {% endif %}
</div>

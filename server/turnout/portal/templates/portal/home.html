{% extends "portal/base.html" %}
{% load portal %}

{% block content %}
  {% render_sections sections "notice" %}
  <article class="ticket">
    {% render_cover event %}
    <div class="ticket-body">
      {% if not attendee.ticket_type.is_virtual %}
        <div class="qr-code" role="img" aria-label="Your QR pass">{% render_qr_code attendee.qr_payload %}</div>
      {% endif %}
      <h2>{{ attendee.full_name }}</h2>
      <p class="secondary">{{ attendee.ticket_type.name }}</p>
    </div>
  </article>
  {% render_sections sections "actions" %}
  <nav class="link-list" aria-label="More about your ticket">
    {% for link in links %}{% include "portal/_link_row.html" with icon=link.icon label=link.label url=link.url %}{% endfor %}
  </nav>
  {% render_sections sections "details" %}
{% endblock %}

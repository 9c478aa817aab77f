{% extends "portal/base.html" %}
{% load portal %}

{% block content %}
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
{% endblock %}

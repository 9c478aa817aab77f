{% load lucide portal %}
<div class="ticket-body">
  <div class="qr-code" role="img" aria-label="Your QR pass">{% render_qr_code attendee.qr_payload %}</div>
  {% if event.pass_rule == "single_use" %}
    {% include "portal/tickets/_holder.html" with detail="one entry" %}
  {% else %}
    {% include "portal/tickets/_holder.html" with detail="re-entry allowed" %}
  {% endif %}
  {% if attendance.first_admission %}
    <p class="chip success">{% lucide "check" aria_hidden="true" %}Checked in at {{ event|format_event_time:attendance.first_admission.scanned_at }}</p>
  {% endif %}
</div>
{% include "portal/tickets/_location.html" %}

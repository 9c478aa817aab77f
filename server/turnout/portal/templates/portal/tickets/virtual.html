{% load lucide portal %}
<div class="ticket-body spacious">
  {% include "portal/tickets/_holder.html" %}
  {% if event.status != "live" %}
    <div class="ticket-action" data-before-opening>
      <p class="eyebrow">Join opens in</p>
      {% render_countdown event.opens_at %}
      <p class="secondary">That’s {{ event|format_event_time:event.opens_at }} {{ event.time_zone|format_zone_name }}.<noscript> Reload this page then.</noscript></p>
    </div>
  {% endif %}
  <div class="ticket-action" data-after-opening {% if event.status != "live" %}hidden{% endif %}>
    {% if attendance.is_before_end %}
      <p class="chip success">{% lucide "radio" aria_hidden="true" %}Open now</p>
    {% else %}
      <p class="chip">{% lucide "clock" aria_hidden="true" %}Past its scheduled end</p>
    {% endif %}
    {% include "portal/_join_form.html" %}
    <p class="secondary">If you drop out, come back here to join again.</p>
  </div>
</div>
{% include "portal/tickets/_location.html" %}

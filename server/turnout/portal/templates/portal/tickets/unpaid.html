{% load lucide portal %}
<div class="ticket-body spacious">
  <p class="chip warning">{% lucide "credit-card" aria_hidden="true" %}Payment due</p>
  <p class="amount-due">{{ attendee.amount_owed_cents|format_money:attendee.ticket_type.currency }}</p>
  {% include "portal/tickets/_holder.html" %}
  <div class="ticket-action">
    {% render_sections sections "ticket" %}
    <p class="secondary">
      Your {{ attendee.ticket_type.is_virtual|yesno:"Join button,QR pass" }} appears here once your payment is confirmed.
      {% if attendee.hold_expires_at %}<strong>Your seat is held for {{ attendee.hold_expires_at|timeuntil }}.</strong>{% endif %}
    </p>
  </div>
</div>
{% include "portal/tickets/_location.html" %}

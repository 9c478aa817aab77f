{% load lucide portal %}
<div class="ticket-body spacious">
  <p class="eyebrow">{% if attendee.source == "web" %}Your seat is no longer held{% else %}You’re invited{% endif %}</p>
  {% if attendee.amount_owed_cents %}
    {% include "portal/tickets/_holder.html" with detail=attendee.amount_owed_cents|format_money:attendee.ticket_type.currency %}
  {% else %}
    {% include "portal/tickets/_holder.html" %}
  {% endif %}
  <div class="ticket-action">
    {% if not attendance.can_accept %}
      <p class="notice">{% lucide "clock" aria_hidden="true" %}This event has ended.</p>
    {% else %}
      {% if attendee.source == "web" %}
        {% include "portal/tickets/_accept_form.html" with label="Reserve a seat again" %}
      {% else %}
        {% include "portal/tickets/_accept_form.html" with label="Accept invitation" %}
      {% endif %}
      <form method="post" action="{% url 'portal-cancel' attendee.portal_token %}">
        {% csrf_token %}
        <button class="button outlined">Decline</button>
      </form>
      {% if attendee.amount_owed_cents and attendance.has_seat_left %}<p class="secondary">You pay in the next step.</p>{% endif %}
    {% endif %}
  </div>
</div>
{% include "portal/tickets/_location.html" %}

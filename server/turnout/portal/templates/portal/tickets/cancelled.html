{% load lucide %}
<div class="status">
  {% if attendance.is_refunded %}
    <span class="status-icon info">{% lucide "undo-2" aria_hidden="true" %}</span>
    <h2>Your ticket was refunded</h2>
  {% elif attendance.own_cancellation.was_invitation %}
    <span class="status-icon">{% lucide "calendar-x" aria_hidden="true" %}</span>
    <h2>You declined this invitation</h2>
  {% else %}
    <span class="status-icon danger">{% lucide "ticket-x" aria_hidden="true" %}</span>
    <h2>Your registration is cancelled</h2>
  {% endif %}
  {% if attendance.can_accept %}
    <p class="secondary">Changed your mind? You can still come while seats last.</p>
    <div class="ticket-action">{% include "portal/tickets/_accept_form.html" with label="I’m coming after all" button_class="outlined" %}</div>
  {% else %}
    <p class="secondary">The ticket for <bdi>{{ attendee.full_name }}</bdi> is no longer valid. If that’s unexpected, contact the organizer.</p>
  {% endif %}
</div>

{% load lucide %}
<div class="status">
  {% if event.archived_at and event.archived_at < event.starts_at %}
    <span class="status-icon">{% lucide "calendar-off" aria_hidden="true" %}</span>
    <h2>The organizer has closed this event</h2>
    <p class="secondary">Your ticket can no longer be used. Contact the organizer if you have questions.</p>
  {% elif attendance.has_attended %}
    <span class="status-icon">{% lucide "party-popper" aria_hidden="true" %}</span>
    <h2>This event has ended</h2>
    <p class="secondary">Thank you for coming, <bdi>{{ attendee.first_name }}</bdi>.</p>
  {% else %}
    <span class="status-icon">{% lucide "calendar-check" aria_hidden="true" %}</span>
    <h2>This event has ended</h2>
    <p class="secondary">We hope to see you next time, <bdi>{{ attendee.first_name }}</bdi>.</p>
  {% endif %}
</div>

{% load lucide tz %}
<span class="announcement-icon">{% lucide "megaphone" aria_hidden="true" %}</span>
<div class="announcement-body">
  <p dir="auto">{{ announcement.text }}</p>
  <p class="secondary">{{ announcement.posted_at|timezone:event.zone|date:"D j M, H:i" }}{% if attendee.ticket_type.is_virtual %}{% include "agenda/_viewer_time.html" with instant=announcement.posted_at %}{% endif %}</p>
</div>

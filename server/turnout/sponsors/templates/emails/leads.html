{% extends "emails/base.html" %}

{% block content %}
  <h1 style="margin:0 0 8px;font-size:24px">{{ lead_count }} lead{{ lead_count|pluralize }} for {{ sponsor.name }}</h1>
  <p style="margin:0 0 12px">Thank you for sponsoring {{ event.name }}. The attached spreadsheet has the people you met, with your team’s notes and ratings.</p>
  <p style="margin:0;color:#666666">It is the complete list and replaces any earlier one. Reply to this email to reach the organizer.</p>
{% endblock %}

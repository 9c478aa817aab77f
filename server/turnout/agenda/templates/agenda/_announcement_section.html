{% load static %}
<link rel="stylesheet" href="{% static 'agenda/agenda.css' %}">
<script type="module" src="{% static 'agenda/attendee-page.js' %}"></script>
{% include "agenda/_latest_announcement.html" %}

{% extends "signage/base.html" %}
{% load lucide static %}

{% block title %}Display off{% endblock %}

{% block head %}<script type="module" src="{% static 'signage/inactive.js' %}"></script>{% endblock %}

{% block content %}
  <main class="inactive">
    <span class="inactive-icon">{% lucide "monitor-off" aria_hidden="true" %}</span>
    <h1>This display is off</h1>
    <p>Signage was switched off, or this link was replaced. The organizer finds the current link in Turnout, under Agenda.</p>
  </main>
{% endblock %}

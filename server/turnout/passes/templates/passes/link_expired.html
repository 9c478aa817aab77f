{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Link expired{% endblock %}

{% block content %}
  <section class="card status warning">
    <div class="status-icon">{% lucide "timer-off" aria_hidden="true" %}</div>
    <h1>This link has expired</h1>
    <p class="secondary">Ask the event’s staff for a new one, or open your pass from its email or text message.</p>
  </section>
{% endblock %}

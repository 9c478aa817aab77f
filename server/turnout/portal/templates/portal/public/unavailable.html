{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Registration is closed{% endblock %}

{% block content %}
  <section class="card status">
    <span class="status-icon">{% lucide "calendar-off" aria_hidden="true" %}</span>
    <h1>Registration is closed</h1>
    <p class="secondary">This link isn’t taking registrations. If you already have a ticket, open it from your email.</p>
  </section>
{% endblock %}

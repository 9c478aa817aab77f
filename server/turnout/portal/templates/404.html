{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Link not found{% endblock %}

{% block content %}
  <section class="card status">
    <span class="status-icon">{% lucide "unlink" aria_hidden="true" %}</span>
    <h1>This link doesn’t work</h1>
    <p class="secondary">It may be incomplete or no longer valid. Open it from your latest email, or ask the organizer to send it again.</p>
  </section>
{% endblock %}

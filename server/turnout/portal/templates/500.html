{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
  <section class="card status">
    <span class="status-icon">{% lucide "server-crash" aria_hidden="true" %}</span>
    <h1>Something went wrong</h1>
    <p class="secondary">The problem is on our side. Reload this page in a moment.</p>
  </section>
{% endblock %}

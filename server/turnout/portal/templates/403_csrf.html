{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}That didn’t go through{% endblock %}

{% block content %}
  <section class="card status">
    <span class="status-icon">{% lucide "cookie" aria_hidden="true" %}</span>
    <h1>That didn’t go through</h1>
    <p class="secondary">Nothing has changed. Go back, reload the page and try again. If it happens again, allow cookies for this site.</p>
  </section>
{% endblock %}

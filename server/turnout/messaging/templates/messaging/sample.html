{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Sample link{% endblock %}

{% block content %}
  <div class="card status">
    <div class="status-icon info">{% lucide "flask-conical" aria_hidden="true" %}</div>
    <h1>This is a sample link</h1>
    <p class="secondary">In the real message, it opens each attendee’s own page.</p>
  </div>
{% endblock %}

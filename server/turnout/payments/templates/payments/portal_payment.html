{% extends "portal/subpage.html" %}
{% load lucide static %}

{% block title %}Payment · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'payments/payments.css' %}">{% endblock %}
{% block heading %}Payment{% endblock %}

{% block body %}
  {% include "payments/_payment.html" %}
  {% url "portal-home" attendee.portal_token as home_url %}
  {% if display.needs_organizer %}
    <a class="button outlined" href="mailto:{{ event.owner.email }}">{% lucide "mail" aria_hidden="true" %}Contact the organizer</a>
  {% elif state == "paid" %}
    <a class="button" href="{{ home_url }}">Show my pass</a>
  {% elif not display.action %}
    <a class="button outlined" href="{{ home_url }}">Back to your page</a>
  {% endif %}
{% endblock %}

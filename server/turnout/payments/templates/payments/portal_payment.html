{% extends "portal/subpage.html" %}
{% load static %}

{% block title %}Payment · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'payments/payments.css' %}">{% endblock %}
{% block heading %}Payment{% endblock %}

{% block body %}
  {% include "payments/_payment.html" %}
  {% if state == "paid" %}<a class="button" href="{% url 'portal-home' attendee.portal_token %}">Show my pass</a>{% endif %}
{% endblock %}

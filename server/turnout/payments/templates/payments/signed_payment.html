{% extends "passes/signed_page.html" %}
{% load static %}

{% block title %}Payment · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'payments/payments.css' %}">{% endblock %}
{% block heading %}Payment{% endblock %}

{% block body %}
  {% include "payments/_payment.html" %}
  {% if state == "paid" %}<p class="secondary payment-note">At the door? Staff can check you in now.</p>{% endif %}
{% endblock %}

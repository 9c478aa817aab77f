{% extends "portal/subpage.html" %}
{% load lucide %}

{% block title %}{{ title }} · {{ event.name }}{% endblock %}
{% block heading %}{{ title }}{% endblock %}

{% block body %}
  <section class="card status success">
    <span class="status-icon">{% lucide "check" aria_hidden="true" %}</span>
    <h2>Thank you, <bdi>{{ attendee.first_name }}</bdi></h2>
    <p class="secondary">Your answers are in. You gave the event {{ response.nps_score }} out of 10.</p>
  </section>
  <a class="button" href="{% url 'portal-home' attendee.portal_token %}">Back to your page</a>
  <a class="button outlined" href="?edit">Change my answers</a>
{% endblock %}

{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Get your link · {{ event.name }}{% endblock %}

{% block content %}
  <header class="page-header">
    <a class="round-button" href="{% url 'public-event' event.id %}" aria-label="Back to the event">{% lucide "chevron-left" aria_hidden="true" %}</a>
    <div>
      <h1>Get your link</h1>
      <p class="secondary">{{ event.name }}</p>
    </div>
  </header>
  <form class="card form" method="post">
    {% csrf_token %}
    <p class="secondary">Enter the address you registered with, and we’ll email the link to your ticket again.</p>
    {% include "portal/_form_errors.html" %}
    {% include "portal/_field.html" with field=form.email %}
    <button class="button">Email my link</button>
  </form>
{% endblock %}

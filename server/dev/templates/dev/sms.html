{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Dev SMS inbox{% endblock %}

{% block content %}
  <header>
    <h1>Dev SMS inbox</h1>
    <p class="secondary">Newest first. Nothing here reaches a phone. Numbers that end in {{ refused_suffix }} are refused.</p>
  </header>
  {% for sms in messages %}
    <article class="card">
      <h2>{{ sms.to }}</h2>
      <p dir="auto">{{ sms.text|urlize|linebreaksbr }}</p>
    </article>
  {% empty %}
    <div class="card status">
      <div class="status-icon info">{% lucide "message-square" aria_hidden="true" %}</div>
      <h2>No SMS yet</h2>
      <p class="secondary">Send one from Messages, or add an attendee who has only a phone number.</p>
    </div>
  {% endfor %}
{% endblock %}

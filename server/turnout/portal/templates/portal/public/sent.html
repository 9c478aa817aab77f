{% extends "portal/base.html" %}
{% load lucide portal %}

{% block title %}Check your email · {{ event.name }}{% endblock %}

{% block content %}
  <article class="ticket">
    {% render_cover event %}
    <div class="status">
      <span class="status-icon success">{% lucide "mail-check" aria_hidden="true" %}</span>
      <h2>Check your email</h2>
      <p class="secondary">
        {% if reason == "link" %}
          If that address is registered, the link to your ticket is on its way.
        {% elif reason == "payment" %}
          Your personal link is on its way. Open it and pay within {{ hold_minutes }} minutes to keep your seat.
        {% else %}
          Your personal link is on its way. It opens your ticket, and everything else you need on the day.
        {% endif %}
      </p>
    </div>
    <p class="ticket-stub fine-print">Nothing after a few minutes? Look in your spam folder.</p>
  </article>
  <a class="button outlined" href="{% url 'public-event' event.id %}">Back to the event</a>
{% endblock %}

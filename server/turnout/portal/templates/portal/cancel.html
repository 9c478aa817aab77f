{% extends "portal/subpage.html" %}
{% load lucide portal %}

{% block heading %}Cancel registration{% endblock %}

{% block body %}
  <section class="card status">
    <span class="status-icon danger">{% lucide "ticket-x" aria_hidden="true" %}</span>
    <h2>Give up your seat?</h2>
    <p class="secondary">Your <bdi>{{ attendee.ticket_type.name }}</bdi> ticket stops working, and someone else can take your seat.</p>
  </section>
  {% if attendee.amount_paid_cents %}
    <p class="notice warning">{% lucide "info" aria_hidden="true" %}Cancelling doesn’t refund the {{ attendee.amount_paid_cents|format_money:attendee.ticket_type.currency }} you paid. Ask the organizer about a refund.</p>
  {% endif %}
  <form method="post">
    {% csrf_token %}
    <button class="button destructive">Yes, cancel my registration</button>
  </form>
  <a class="button outlined" href="{% url 'portal-home' attendee.portal_token %}">Keep my seat</a>
{% endblock %}

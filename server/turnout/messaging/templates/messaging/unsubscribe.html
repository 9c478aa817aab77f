{% extends "portal/subpage.html" %}
{% load lucide %}

{% block heading %}Message preferences{% endblock %}

{% block body %}
  <form class="stack" method="post">
    {% if attendee.unsubscribed_at %}
      <div class="card status" role="status">
        <div class="status-icon success">{% lucide "bell-off" aria_hidden="true" %}</div>
        <h2>You’re unsubscribed</h2>
        <p class="secondary">You won’t get reminders or news about this event. Your pass still works, and receipts still reach you.</p>
      </div>
      <button class="button outlined" name="subscribe">Subscribe again</button>
    {% else %}
      <div class="card status" role="status">
        <div class="status-icon info">{% lucide "bell" aria_hidden="true" %}</div>
        <h2>{% if is_saved %}You’re subscribed again{% else %}Stop messages about this event?{% endif %}</h2>
        <p class="secondary">You get reminders and news about this event by email or SMS. Your pass works either way.</p>
      </div>
      <button class="button{% if is_saved %} outlined{% endif %}">Unsubscribe</button>
    {% endif %}
  </form>
{% endblock %}

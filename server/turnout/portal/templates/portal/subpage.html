{% extends "portal/base.html" %}
{% load lucide %}

{% block content %}
  <header class="page-header">
    <a class="round-button" href="{% url 'portal-home' attendee.portal_token %}" aria-label="Back to your pass">{% lucide "chevron-left" aria_hidden="true" %}</a>
    <div>
      <h1>{% block heading %}{% endblock %}</h1>
      <p class="secondary">{{ event.name }}</p>
    </div>
  </header>
  {% block body %}{% endblock %}
{% endblock %}

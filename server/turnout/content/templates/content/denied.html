{% extends "portal/subpage.html" %}
{% load lucide %}

{% block title %}{{ title }} · {{ event.name }}{% endblock %}
{% block heading %}{{ title }}{% endblock %}

{% block body %}
  <section class="card status">
    {% if denial == "no_ticket" %}
      <span class="status-icon">{% lucide "ticket-x" aria_hidden="true" %}</span>
      <h2>This is for ticket holders</h2>
      <p class="secondary">Your ticket isn’t active. Your page shows where it stands.</p>
    {% elif denial == "not_started" %}
      <span class="status-icon">{% lucide "clock" aria_hidden="true" %}</span>
      <h2>Not open yet</h2>
      <p class="secondary">Come back to this link once the event has started.</p>
    {% elif denial == "not_ended" %}
      <span class="status-icon">{% lucide "clock" aria_hidden="true" %}</span>
      <h2>Not ready yet</h2>
      <p class="secondary">Certificates are ready once the event has ended.</p>
    {% elif denial == "not_offered" %}
      <span class="status-icon">{% lucide "award" aria_hidden="true" %}</span>
      <h2>No certificates for this event</h2>
      <p class="secondary">The organizer isn’t issuing certificates.</p>
    {% else %}
      <span class="status-icon">{% lucide "award" aria_hidden="true" %}</span>
      <h2>We have no record of your visit</h2>
      <p class="secondary">Certificates are for people who checked in or joined online. If you were there, please tell the organizer.</p>
    {% endif %}
  </section>
  <a class="button outlined" href="{% url 'portal-home' attendee.portal_token %}">Back to your page</a>
{% endblock %}

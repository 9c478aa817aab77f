{% extends "portal/subpage.html" %}
{% load lucide static %}

{% block title %}{{ title }} · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'content/content.css' %}">{% endblock %}
{% block heading %}{{ title }}{% endblock %}

{% block body %}
  {% if rows %}
    <div class="link-list">
      {% for row in rows %}
        <a class="link-row content-row" href="{{ row.url }}"{% if not row.is_download %} target="_blank" rel="noopener noreferrer"{% endif %}>
          <div class="content-icon">{% lucide row.icon aria_hidden="true" %}</div>
          <span><bdi>{{ row.title }}</bdi><small class="secondary">{{ row.detail }}</small></span>
          {% lucide row.is_download|yesno:"download,external-link" aria_hidden="true" %}
        </a>
      {% endfor %}
    </div>
  {% else %}
    <section class="card status">
      <span class="status-icon">{% lucide "presentation" aria_hidden="true" %}</span>
      <h2>Nothing here yet</h2>
      <p class="secondary">Slides and links will appear here when the organizer shares them.</p>
    </section>
  {% endif %}
{% endblock %}

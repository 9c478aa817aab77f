{% extends "portal/subpage.html" %}
{% load lucide static %}

{% block head %}<link rel="stylesheet" href="{% static 'sponsors/sharing.css' %}">{% endblock %}

{% block heading %}Sponsors{% endblock %}

{% block body %}
  {% if not attendee.shares_with_sponsors %}
    <section class="card status">
      <span class="status-icon">{% lucide "shield-check" aria_hidden="true" %}</span>
      <h2>Sharing is off</h2>
      <p class="secondary">Sponsors get nothing when they scan your badge, and you’re left out of their lists from now on. Lists that were already sent can’t be recalled.</p>
    </section>
    <form method="post">
      {% csrf_token %}
      <button class="button outlined" name="sharing" value="on">Turn sharing on</button>
    </form>
  {% else %}
    <p class="secondary">A sponsor gets your name, company, email and phone number only when you share them here or let it scan your badge.</p>
    {% if sponsors %}
      <ul class="link-list sponsor-list">
        {% for sponsor in sponsors %}
          <li class="link-row">
            <span>{{ sponsor.name }}</span>
            {% if sponsor.id in shared_sponsor_ids %}
              <p class="sponsor-shared">{% lucide "check" aria_hidden="true" %}Shared</p>
            {% else %}
              <form method="post" action="{% url 'portal-share' attendee.portal_token sponsor.id %}">
                {% csrf_token %}
                <button class="button" aria-label="Share my details with {{ sponsor.name }}">Share</button>
              </form>
            {% endif %}
          </li>
        {% endfor %}
      </ul>
    {% endif %}
    <form method="post">
      {% csrf_token %}
      <button class="button outlined" name="sharing" value="off">Don’t share with any sponsor</button>
    </form>
  {% endif %}
{% endblock %}

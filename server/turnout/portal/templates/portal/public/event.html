{% extends "portal/base.html" %}
{% load lucide portal %}

{% block head %}
  <meta name="description" content="{{ event.description|default:event.name|truncatechars:160 }}">
  <meta property="og:title" content="{{ event.name }}">
  <meta property="og:description" content="{{ event|format_event_schedule }}">
{% endblock %}

{% block page_class %}wide{% endblock %}

{% block content %}
  <article class="ticket">
    {% render_cover event %}
    <div class="event-facts">
      {% include "portal/_fact.html" with icon="calendar" title=event|format_event_dates %}
      {% if event.format != "virtual" %}
        {% include "portal/_fact.html" with icon="map-pin" title=event.venue_name text=event.venue_address %}
      {% endif %}
      {% if event.format != "in_person" %}
        {% include "portal/_fact.html" with icon="video" title="Online" text="Join with your personal link" %}
        {% include "portal/_viewer_time.html" %}
      {% endif %}
      {% if event.owner.display_name %}
        {% include "portal/_fact.html" with icon="user-round" title=event.owner.display_name text="Organizer" %}
      {% endif %}
      {% if not is_sold_out and event.description|length > 300 %}
        <a class="button narrow-only" href="#register">Get a ticket</a>
      {% endif %}
    </div>
    {% if event.description %}
      <section class="ticket-stub">
        <h2 class="card-title">About this event</h2>
        <div class="prose" dir="auto">{{ event.description|linebreaks }}</div>
      </section>
    {% endif %}
  </article>

  <div class="stack" id="register">
    {% if not offers %}
      <section class="card status">
        <span class="status-icon">{% lucide "calendar-off" aria_hidden="true" %}</span>
        <h2>Registration is closed</h2>
        <p class="secondary">This event is no longer taking registrations.</p>
      </section>
    {% elif is_sold_out %}
      <section class="card status">
        <span class="status-icon warning">{% lucide "ticket-x" aria_hidden="true" %}</span>
        <h2>Sold out</h2>
        <p class="secondary">All seats are taken. Check back here in case one frees up.</p>
      </section>
    {% else %}
      {% include "portal/public/_registration_form.html" %}
    {% endif %}
    <div class="link-list">
      {% url "public-link" event.id as link_url %}
      {% include "portal/_link_row.html" with icon="mail" label="Already registered?" url=link_url %}
    </div>
  </div>
{% endblock %}

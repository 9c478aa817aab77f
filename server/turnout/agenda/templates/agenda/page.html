{% extends "portal/subpage.html" %}
{% load agenda lucide static %}

{% block title %}Agenda · {{ event.name }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'agenda/agenda.css' %}">
  <script type="module" src="{% static 'agenda/attendee-page.js' %}"></script>
{% endblock %}

{% block heading %}Agenda{% endblock %}

{% block body %}
  <div id="live-region" data-url="{% url 'portal-agenda' attendee.portal_token %}" data-portal-token="{{ attendee.portal_token }}" data-stale-in-seconds="{{ stale_in_seconds }}">
    {% if agenda.announcements %}
      <section class="stack" aria-label="Announcements">
        <div class="announcement">{% include "agenda/_announcement.html" with announcement=agenda.announcements.0 %}</div>
        {% if agenda.announcements|length > 1 %}
          <details id="earlier-announcements" class="earlier-announcements">
            <summary>Earlier announcements ({{ agenda.announcements|length|add:"-1" }}){% lucide "chevron-down" aria_hidden="true" %}</summary>
            <div class="stack">
              {% for announcement in agenda.announcements|slice:"1:" %}<div class="announcement">{% include "agenda/_announcement.html" %}</div>{% endfor %}
            </div>
          </details>
        {% endif %}
      </section>
    {% endif %}

    {% lucide "map-pin" aria_hidden="true" as room_icon %}
    {% regroup cards by day as days %}
    {% for day, day_cards in days %}
      <section class="stack">
        <header class="agenda-heading">
          <h2>{{ day }}</h2>
          <p class="secondary">{{ zone_name }}</p>
        </header>
        <ol class="stack agenda-list">
          {% for session, day, time_range, is_over, is_now in day_cards %}
            <li class="card session{% if is_over %} is-over{% elif is_now %} is-now{% endif %}">
              <p class="session-time">
                <span>{{ time_range }}{% if shows_viewer_time %}{% include "agenda/_viewer_time.html" with instant=session.starts_at %}{% endif %}</span>
                {% if is_over %}<span class="session-chip">Ended</span>{% elif is_now %}<span class="session-chip">Now</span>{% endif %}
              </p>
              <h3 dir="auto">{{ session.title }}</h3>
              {% if session.room %}<p class="secondary session-room">{{ room_icon }}{{ session.room }}</p>{% endif %}
              {% if session.description and not is_over %}<p class="secondary" dir="auto">{{ session.description|linebreaksbr }}</p>{% endif %}
              {% if session.speaker_list %}
                <p class="session-speakers">
                  {% for speaker in session.speaker_list %}<a href="#speaker-{{ speaker.id }}">{{ speaker|render_avatar }}{{ speaker.name }}</a>{% endfor %}
                </p>
              {% endif %}
            </li>
          {% endfor %}
        </ol>
      </section>
    {% empty %}
      <section class="card status">
        <span class="status-icon">{% lucide "list-checks" aria_hidden="true" %}</span>
        <h2>No sessions yet</h2>
        <p class="secondary">The agenda will appear here as soon as the organizer adds it.</p>
      </section>
    {% endfor %}

    {% if agenda.speakers %}
      <section class="stack">
        <header class="agenda-heading"><h2>Speakers</h2></header>
        <ul class="stack agenda-list">
          {% for speaker in agenda.speakers %}
            <li id="speaker-{{ speaker.id }}" class="card speaker">
              {{ speaker|render_avatar }}
              <div>
                <h3>{{ speaker.name }}</h3>
                {% if speaker.headline %}<p class="secondary">{{ speaker.headline }}</p>{% endif %}
              </div>
              {% if speaker.bio %}<p class="speaker-bio" dir="auto">{{ speaker.bio|linebreaksbr }}</p>{% endif %}
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
  </div>
{% endblock %}

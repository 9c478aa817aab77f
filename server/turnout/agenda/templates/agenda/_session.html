{% load lucide %}
<li class="card session{% if session.ends_at <= now %} is-over{% elif session.starts_at <= now %} is-now{% endif %}">
  <p class="session-time">
    <span>{{ session.starts_at|date:"H:i" }} – {% if session.ends_at|date:"Ymd" != session.starts_at|date:"Ymd" %}{{ session.ends_at|date:"D" }} {% endif %}{{ session.ends_at|date:"H:i" }}{% include "agenda/_viewer_time.html" with instant=session.starts_at %}</span>
    {% if session.ends_at <= now %}<span class="session-chip">Ended</span>{% elif session.starts_at <= now %}<span class="session-chip">Now</span>{% endif %}
  </p>
  <h3 dir="auto">{{ session.title }}</h3>
  {% if session.room %}<p class="secondary session-room">{% lucide "map-pin" aria_hidden="true" %}{{ session.room }}</p>{% endif %}
  {% if session.description and session.ends_at > now %}<p class="secondary" dir="auto">{{ session.description|linebreaksbr }}</p>{% endif %}
  {% if session.speakers.all %}
    <p class="session-speakers">
      {% for speaker in session.speakers.all %}<a href="#speaker-{{ speaker.id }}">{% include "agenda/_avatar.html" %}{{ speaker.name }}</a>{% endfor %}
    </p>
  {% endif %}
</li>

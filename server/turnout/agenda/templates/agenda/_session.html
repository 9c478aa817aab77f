<li class="card session{% if is_over %} is-over{% elif is_now %} is-now{% endif %}">
  <p class="session-time">
    <span>{{ time_range }}{% include "agenda/_viewer_time.html" with instant=session.starts_at %}</span>
    {% if is_over %}<span class="session-chip">Ended</span>{% elif is_now %}<span class="session-chip">Now</span>{% endif %}
  </p>
  <h3 dir="auto">{{ session.title }}</h3>
  {% if session.room %}<p class="secondary session-room">{{ room_icon }}{{ session.room }}</p>{% endif %}
  {% if session.description and not is_over %}<p class="secondary" dir="auto">{{ session.description|linebreaksbr }}</p>{% endif %}
  {% if session.speaker_list %}
    <p class="session-speakers">
      {% for speaker in session.speaker_list %}<a href="#speaker-{{ speaker.id }}">{% include "agenda/_avatar.html" %}{{ speaker.name }}</a>{% endfor %}
    </p>
  {% endif %}
</li>

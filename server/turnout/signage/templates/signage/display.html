{% extends "signage/base.html" %}
{% load lucide static %}

{% block title %}{{ event.name }}{% endblock %}

{% block head %}<script type="module" src="{% static 'signage/display.js' %}"></script>{% endblock %}

{% block content %}
  <svg class="backdrop" viewBox="0 0 360 200" preserveAspectRatio="xMaxYMin slice" aria-hidden="true">
    <linearGradient id="cover-fill" x1="0" y1="1" x2="1" y2="0">
      <stop offset="0" stop-color="{{ cover.from }}"/>
      <stop offset="1" stop-color="{{ cover.to }}"/>
    </linearGradient>
    <rect width="360" height="200" fill="url(#cover-fill)"/>
    <g opacity="0.3">{% for shape in cover.shapes %}<path d="{{ shape.d }}" fill="{{ cover.ink }}" opacity="{{ shape.opacity }}"/>{% endfor %}</g>
  </svg>

  <div id="display" class="display" data-url="{% url 'signage-content' signage_token %}" data-signage-token="{{ signage_token }}">
    <header class="masthead">
      <div>
        <h1 data-field="eventName">{{ event.name }}</h1>
        <p data-field="eventDetails"></p>
      </div>
      <p id="connection" class="connection" hidden>{% lucide "wifi-off" aria_hidden="true" %}Reconnecting</p>
      <p class="clock" data-field="clock"></p>
    </header>

    <main class="schedule">
      <section id="now" class="column" hidden>
        <h2 class="now-heading">Happening now <span data-field="pageLabel"></span></h2>
        <div id="now-list" class="now-list"></div>
      </section>
      <section id="interlude" class="interlude">
        <h2 data-field="interludeTitle">Welcome</h2>
        <p data-field="interludeMessage"><noscript>Turn on JavaScript in this browser to show the agenda.</noscript></p>
      </section>
      <section id="next" class="column" hidden>
        <h2>Up next</h2>
        <div id="next-list" class="next-list"></div>
      </section>
    </main>

    <aside id="announcement" class="announcement" hidden>
      <span class="announcement-icon">{% lucide "megaphone" aria_hidden="true" %}</span>
      <p class="announcement-text" data-field="announcementText" dir="auto"></p>
      <p class="announcement-time" data-field="announcementTime"></p>
    </aside>
  </div>

  <template id="now-template">
    <article class="now-card">
      <p class="now-meta"><span class="room" data-field="room"></span><span data-field="times"></span></p>
      <h3 data-field="title" dir="auto"></h3>
      <div class="speakers"><span class="avatars"></span><span class="speaker-names" data-field="speakers"></span></div>
      <div class="remaining"><progress></progress><span data-field="remaining"></span></div>
    </article>
  </template>

  <template id="next-template">
    <article class="next-row">
      <p class="next-time"><strong data-field="start"></strong><span data-field="startsIn"></span></p>
      <div>
        <h3 data-field="title" dir="auto"></h3>
        <p class="next-details" data-field="details"></p>
      </div>
    </article>
  </template>
{% endblock %}

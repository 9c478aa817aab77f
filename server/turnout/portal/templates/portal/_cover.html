<header class="cover">
  <svg viewBox="0 0 360 200" preserveAspectRatio="xMaxYMin slice" aria-hidden="true">
    <linearGradient id="cover-fill" x1="0" y1="1" x2="1" y2="0">
      <stop offset="0" stop-color="{{ cover.from }}"/>
      <stop offset="1" stop-color="{{ cover.to }}"/>
    </linearGradient>
    <rect width="360" height="200" fill="url(#cover-fill)"/>
    {% for shape in cover.shapes %}<path d="{{ shape.d }}" fill="{{ cover.ink }}" opacity="{{ shape.opacity }}"/>{% endfor %}
  </svg>
  <div class="cover-text">
    <h1 dir="auto"{% if event.name|length > 48 %} class="long"{% endif %}>{{ event.name }}</h1>
    <p>{{ schedule }}</p>
  </div>
</header>

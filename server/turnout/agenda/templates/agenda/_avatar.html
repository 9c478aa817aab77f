{% if speaker.photo_url %}<img class="avatar" src="{{ speaker.photo_url }}" alt="" loading="lazy">{% else %}<span class="avatar" aria-hidden="true">{{ speaker.initials }}</span>{% endif %}

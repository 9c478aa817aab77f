{% load lucide %}
<div class="fact">
  <span class="icon-well">{% lucide icon aria_hidden="true" %}</span>
  <div>
    <strong><bdi>{{ title }}</bdi></strong>
    {% if text %}<p class="secondary"><bdi>{{ text }}</bdi></p>{% endif %}
  </div>
</div>

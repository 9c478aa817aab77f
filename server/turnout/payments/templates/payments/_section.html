{% load lucide %}
{% if state != "due" %}
  <p class="notice {{ display.tone }}">{% lucide display.icon aria_hidden="true" %}<span><strong>{{ display.title }}.</strong> {{ display.message }}</span></p>
{% endif %}
{% if display.action %}
  <form method="post" action="{% url 'portal-payment' attendee.portal_token %}">
    {% csrf_token %}
    <button class="button">{% lucide "lock" aria_hidden="true" %}{{ display.action }} {{ amount_owed }}</button>
  </form>
{% endif %}

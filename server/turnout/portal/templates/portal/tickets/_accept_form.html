{% load lucide %}
{% if attendance.has_seat_left %}
  <form method="post" action="{% url 'portal-accept' attendee.portal_token %}">
    {% csrf_token %}
    <button class="button {{ button_class }}">{{ label }}</button>
  </form>
{% else %}
  <p class="notice warning">{% lucide "users" aria_hidden="true" %}All seats are taken for now. Check back here in case one frees up.</p>
{% endif %}

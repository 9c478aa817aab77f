{% load lucide %}
<form method="post" action="{% url 'portal-join' attendee.portal_token %}">
  {% csrf_token %}
  <button class="button {{ button_class }}">{% lucide "video" aria_hidden="true" %}{{ attendance.has_joined_online|yesno:"Join again,Join online" }}</button>
</form>

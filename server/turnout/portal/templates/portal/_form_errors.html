{% load lucide %}
{% if form.errors %}
  <p class="notice danger" role="alert">{% lucide "circle-alert" aria_hidden="true" %}{{ form.non_field_errors.0|default:"Check the details marked below." }}</p>
{% endif %}

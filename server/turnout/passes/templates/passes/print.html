{% extends "passes/signed_page.html" %}
{% load lucide static %}

{% block title %}Badge · {{ attendee.full_name }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{% static 'passes/passes.css' %}">
  <link rel="stylesheet" href="{% static 'passes/print.css' %}" media="print">
  <style>
    @page { size: {{ width }} {{ height }}; margin: 0; }
    :root { --badge-width: {{ width }}; --badge-height: {{ height }}; }
  </style>
  <script src="{% static 'passes/print.js' %}" defer></script>
{% endblock %}
{% block heading %}Print badge{% endblock %}

{% block body %}
  <div class="card preview"><img src="{{ image_url }}" alt="The badge of {{ attendee.full_name }}"></div>
  <button class="button" id="print-button" type="button">{% lucide "printer" aria_hidden="true" %}Print</button>
  <a class="button outlined" href="{% url 'badge-pdf' token size %}">{% lucide "file-text" aria_hidden="true" %}Open as PDF</a>
  <p class="secondary print-note">Choose 100% scale. Go back to Turnout when it has printed.</p>
{% endblock %}

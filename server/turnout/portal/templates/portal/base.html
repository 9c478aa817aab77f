{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="only light">
    <meta name="theme-color" content="#FFF8F3">
    <title>{% block title %}{{ event.name }}{% endblock %}</title>
    <link rel="icon" href="{% static 'portal/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'portal/portal.css' %}">
    <link rel="stylesheet" href="{% static 'portal/ticket.css' %}">
    <link rel="stylesheet" href="{% static 'portal/forms.css' %}">
    <script src="{% static 'portal/portal.js' %}" defer></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main class="page {% block page_class %}{% endblock %}">{% block content %}{% endblock %}</main>
    <footer class="page-footer">Powered by <strong>Turnout</strong></footer>
  </body>
</html>

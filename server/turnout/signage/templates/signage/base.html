{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="{% static 'portal/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'signage/display.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>{% block content %}{% endblock %}</body>
</html>

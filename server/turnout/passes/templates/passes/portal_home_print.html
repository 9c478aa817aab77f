{% extends "portal/subpage.html" %}
{% load static %}

{% block title %}Your badge · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'passes/passes.css' %}">{% endblock %}
{% block heading %}Print your badge{% endblock %}
{% block body %}{% include "passes/_home_print.html" %}{% endblock %}

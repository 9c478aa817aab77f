{% extends "portal/base.html" %}

{% block content %}
  <header class="page-header">
    <div>
      <h1>{% block heading %}{% endblock %}</h1>
      <p class="secondary">{{ event.name }}</p>
    </div>
  </header>
  {% block body %}{% endblock %}
{% endblock %}

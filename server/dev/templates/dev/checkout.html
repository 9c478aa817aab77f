{% extends "portal/base.html" %}
{% load lucide %}

{% block title %}Test checkout{% endblock %}

{% block content %}
  <p class="notice info">{% lucide "flask-conical" aria_hidden="true" %}Test checkout. No money moves: choose what the provider reports.</p>
  <section class="card status">
    <div class="status-icon">{% lucide "credit-card" aria_hidden="true" %}</div>
    <h1>{{ amount }}</h1>
    <p class="secondary">{{ checkout.description }}</p>
  </section>
  <form method="post" class="stack">
    {% csrf_token %}
    <button class="button" name="outcome" value="succeeded">Succeed</button>
    <button class="button outlined" name="outcome" value="failed">Fail</button>
    <button class="button outlined" name="outcome" value="processing">Keep processing</button>
    <button class="button outlined" name="outcome" value="expired">Expire</button>
    <button class="button outlined" name="outcome" value="succeeded" formaction="?is_mismatched">Charge half the amount</button>
    <a class="button outlined" href="{{ checkout.return_url }}">Return without paying</a>
  </form>
{% endblock %}

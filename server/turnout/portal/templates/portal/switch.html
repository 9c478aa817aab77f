{% extends "portal/subpage.html" %}
{% load lucide portal %}

{% block heading %}Switch to {{ ticket_type.is_virtual|yesno:"online,in person" }}{% endblock %}

{% block body %}
  <section class="card stack">
    <h2 class="eyebrow">Your ticket now</h2>
    {% include "portal/_ticket_fact.html" with ticket_type=attendee.ticket_type %}
    <hr>
    <h2 class="eyebrow">After the switch</h2>
    {% include "portal/_ticket_fact.html" %}
  </section>
  {% if has_seat_left %}
    {% if balance_cents > 0 %}
      <p class="notice warning">{% lucide "credit-card" aria_hidden="true" %}You’ll have {{ balance_cents|format_money:ticket_type.currency }} to pay{% if attendee.holds_seat %} within {{ hold_minutes }} minutes. You can’t attend until it’s paid{% endif %}.</p>
    {% elif balance_cents < 0 %}
      <p class="notice warning">{% lucide "info" aria_hidden="true" %}This ticket costs less than you paid. Switching doesn’t refund the difference.</p>
    {% endif %}
    <p class="notice">{% lucide "link" aria_hidden="true" %}Your link stays the same. You can switch back while seats last.</p>
    <form method="post">
      {% csrf_token %}
      <button class="button" name="mode" value="{{ ticket_type.attendance_mode }}">Switch to {{ ticket_type.is_virtual|yesno:"online,in person" }}</button>
    </form>
  {% else %}
    <p class="notice warning">{% lucide "users" aria_hidden="true" %}All {{ ticket_type.is_virtual|yesno:"online,in-person" }} seats are taken for now. Check back here in case one frees up.</p>
  {% endif %}
  <a class="button outlined" href="{% url 'portal-home' attendee.portal_token %}">Keep my ticket</a>
{% endblock %}

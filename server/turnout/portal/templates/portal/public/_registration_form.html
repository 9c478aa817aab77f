{% load portal %}
<form class="card form" method="post" action="#register">
  {% csrf_token %}
  <h2>Register</h2>
  {% include "portal/_form_errors.html" %}
  <fieldset class="stack">
    <legend>Ticket</legend>
    {% for offer in offers %}
      {% with ticket_type=offer.ticket_type %}
        <label class="ticket-option">
          <input type="radio" name="ticket_type_id" value="{{ ticket_type.id }}" required {% if offer.is_sold_out %}disabled{% elif form.ticket_type_id.value == ticket_type.id|stringformat:"s" %}checked{% endif %}>
          <span class="ticket-option-text">
            <strong><bdi>{{ ticket_type.name }}</bdi></strong>
            <span class="secondary">
              {{ ticket_type.is_virtual|yesno:"Online,In person" }}{% if offer.has_few_seats %} · <b>{{ offer.seats_left }} seat{{ offer.seats_left|pluralize }} left</b>{% endif %}
            </span>
          </span>
          <strong>{% if offer.is_sold_out %}Sold out{% elif ticket_type.is_priced %}{{ ticket_type.price_cents|format_money:ticket_type.currency }}{% else %}Free{% endif %}</strong>
        </label>
      {% endwith %}
    {% endfor %}
    {% if form.ticket_type_id.errors %}<p class="field-error">{{ form.ticket_type_id.errors.0 }}</p>{% endif %}
  </fieldset>
  <div class="field-row">
    {% include "portal/_field.html" with field=form.first_name %}
    {% include "portal/_field.html" with field=form.last_name %}
  </div>
  {% include "portal/_field.html" with field=form.email %}
  <div class="field-row">
    {% include "portal/_field.html" with field=form.company %}
    {% include "portal/_field.html" with field=form.phone %}
  </div>
  <div class="stack">
    <button class="button">Register</button>
    <p class="fine-print">We email you a link to your ticket. Your details go to the organizer.</p>
  </div>
</form>

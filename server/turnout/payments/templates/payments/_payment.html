{% load lucide %}
{% if failure %}
  <p class="notice danger" role="alert">
    {% lucide "circle-alert" aria_hidden="true" %}
    {% if failure == "throttled" %}That’s a lot of tries. Wait a while, then try again.
    {% elif failure == "refused" %}The payment service couldn’t take this payment, and you weren’t charged. If it happens again, contact the organizer.
    {% else %}The payment service didn’t answer. Try again: you won’t be charged twice.{% endif %}
  </p>
{% endif %}
<section class="card status {{ display.tone }}" role="status">
  <div class="status-icon">{% lucide display.icon aria_hidden="true" %}</div>
  <h2>{{ display.title }}</h2>
  <p class="secondary">{{ display.message }}</p>
</section>
<dl class="card payment-summary">
  <div><dt>Attendee</dt><dd><bdi>{{ attendee.full_name }}</bdi></dd></div>
  <div><dt>{{ attendee.ticket_type.name }}</dt><dd class="payment-amount">{% if state == "free" %}Free{% else %}{{ price }}{% endif %}</dd></div>
  {% for row in history %}<div><dt>{{ row.label }}</dt><dd class="payment-amount">{{ row.amount }}</dd></div>{% endfor %}
  {% if amount_owed %}<div class="total"><dt>To pay</dt><dd class="payment-amount">{{ amount_owed }}</dd></div>{% endif %}
</dl>
{% if display.action %}
  <form method="post">
    {% csrf_token %}
    <button class="button{% if state == 'pending' %} outlined{% endif %}">{% lucide "lock" aria_hidden="true" %}{{ display.action }} {{ amount_owed }}</button>
  </form>
  {% if hold_minutes %}<p class="secondary payment-note">Your seat is held for {{ hold_minutes }} more minute{{ hold_minutes|pluralize }}.</p>{% endif %}
{% endif %}

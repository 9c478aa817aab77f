{% load lucide %}
<form method="post" class="button-row">
  {% csrf_token %}
  {% for name in wallet_names %}
    <button class="button dark" formaction="{% url 'portal-wallet' attendee.portal_token name %}" aria-label="Add to {{ name|capfirst }} Wallet">
      {% if name == "apple" %}{% lucide "wallet" aria_hidden="true" %}{% else %}{% lucide "wallet-cards" aria_hidden="true" %}{% endif %}{{ name|capfirst }} Wallet
    </button>
  {% endfor %}
</form>

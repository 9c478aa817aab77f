{% extends "emails/base.html" %}

{% block content %}
  <h1 style="margin:0 0 4px;font-size:24px">{{ event.name }}</h1>
  <p style="margin:0 0 16px;color:#666666">{{ schedule }}</p>
  <p style="margin:0">Hi {{ attendee.first_name }}, you’re registered.</p>
  {% if has_qr_code %}
    <img src="cid:pass-qr" width="240" height="240" alt="Your QR pass" style="display:block;margin:16px auto">
  {% endif %}
  <p style="margin:16px 0 0"><a href="{{ portal_url }}" style="color:#B84A00">{{ portal_url }}</a></p>
{% endblock %}

{% extends "emails/base.html" %}

{% block content %}
  <h1 style="margin:0 0 8px;font-size:24px">Your sign-in code</h1>
  <p style="margin:0 0 20px;color:#666666">Enter it in the Turnout app. It works once, for the next {{ lifetime_minutes }} minutes.</p>
  <p style="margin:0;padding:16px;border-radius:16px;background:#FFF3EB;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
{% endblock %}

{% block footer %}If you didn’t ask for this code, you can ignore this email.{% endblock %}

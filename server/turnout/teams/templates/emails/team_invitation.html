{% extends "emails/base.html" %}

{% block content %}
  <h1 style="margin:0 0 8px;font-size:24px">You’re on the team</h1>
  <p style="margin:0 0 20px;color:#666666">{{ inviter_name }} added you. {% include "emails/_team_role.txt" %}</p>
  <p style="margin:0 0 20px;padding:16px;border-radius:16px;background:#FFF3EB">
    <strong style="font-size:18px">{{ event.name }}</strong><br>{{ schedule }}
  </p>
  <ol style="margin:0;padding-left:20px">
    <li>Open the Turnout app on your phone.</li>
    <li>Sign in with <strong>{{ membership.user.email }}</strong>. No password is needed.</li>
    <li>Open the event once while you have signal, so that it is ready on the day.</li>
  </ol>
{% endblock %}

{% block footer %}If you weren’t expecting this, you can ignore this email.{% endblock %}

{% extends "emails/base.html" %}

{% block title %}{{ content.subject }}{% endblock %}

{% block header %}
  <div style="padding:56px 28px 20px;background-color:{{ cover.from }};background-image:radial-gradient(circle at 90% 0,{{ cover.ink }}99 44px,{{ cover.ink }}40 45px,{{ cover.ink }}40 84px,{{ cover.ink }}1A 85px,{{ cover.ink }}1A 126px,transparent 127px),linear-gradient(45deg,{{ cover.from }},{{ cover.to }});color:#FFFFFF;overflow-wrap:anywhere">
    <h1 dir="auto" style="margin:0;font-size:24px;line-height:1.25">{{ event.name }}</h1>
    <p style="margin:4px 0 0;font-size:14px;font-weight:500">{{ schedule }}</p>
  </div>
{% endblock %}

{% block content %}
  {% if content.is_sample %}
    <p style="margin:0 0 20px;padding:10px 14px;border-radius:12px;background:#E3F2FD;color:#1565C0;font-size:14px">This is a test. Each attendee gets their own links{% if content.has_event_details %}, pass and calendar file{% endif %}.</p>
  {% endif %}
  <div dir="auto">{{ content.body|linebreaksbr }}</div>

  {% if content.has_event_details or content.amount_text %}
    <div style="margin:24px 0 0;padding:14px 20px;border:1px solid #EDEDED;border-radius:16px;background:#FAFAFA">
      {% if content.has_qr_code %}
        <img src="cid:pass-qr" width="220" alt="Your QR pass" style="display:block;max-width:100%;margin:8px auto;border-radius:12px;background:#FFFFFF">
        <p style="margin:0 0 8px;padding:0 0 14px;border-bottom:2px dashed #EDEDED;color:#666666;font-size:14px;text-align:center">{{ content.action.hint }}</p>
      {% endif %}
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
        {% include "emails/_detail_row.html" with label="Name" value=attendee.full_name %}
        {% include "emails/_detail_row.html" with label="Ticket" value=attendee.ticket_type.name %}
        {% if content.amount_text %}
          {% include "emails/_detail_row.html" with label=is_refund|yesno:"Refunded,Paid" value=content.amount_text %}
        {% else %}
          {% include "emails/_detail_row.html" with label="When" value=schedule %}
          {% include "emails/_detail_row.html" with label="Where" value=venue %}
          {% if content.amount_owed_text %}{% include "emails/_detail_row.html" with label="To pay" value=content.amount_owed_text %}{% endif %}
        {% endif %}
      </table>
    </div>
  {% endif %}

  {% if content.action.hint and not content.has_qr_code %}
    <p style="margin:20px 0 0;color:#666666;font-size:14px;text-align:center">{{ content.action.hint }}</p>
  {% endif %}
  {% include "emails/_button.html" with label=content.action.label url=content.link_url %}

  {% if upcoming_events %}
    <h2 style="margin:28px 0 4px;font-size:18px">Coming up next</h2>
    {% for item in upcoming_events %}
      <p style="margin:8px 0 0;padding:12px 16px;border:1px solid #EDEDED;border-radius:12px">
        <a href="{{ item.url }}" style="color:#B84A00;font-weight:600">{{ item.name }}</a><br>
        <span style="color:#666666;font-size:14px">{{ item.schedule }}</span>
      </p>
    {% endfor %}
  {% endif %}
{% endblock %}

{% block footer %}
  Sent with Turnout. Replies go to {{ event.owner.display_name|default:"the organizer" }}.
  {% if unsubscribe_url %}<br><a href="{{ unsubscribe_url }}" style="color:#666666">Unsubscribe from messages about this event</a>{% endif %}
{% endblock %}

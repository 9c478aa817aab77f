{% extends "portal/base.html" %}
{% load lucide portal %}

{% block page_class %}wide{% endblock %}

{% block content %}
  <div class="stack">
    {% if success_notice %}<p class="notice success" role="status">{% lucide "circle-check" aria_hidden="true" %}{{ success_notice }}</p>{% endif %}
    {% if error_notice %}<p class="notice danger" role="alert">{% lucide "circle-alert" aria_hidden="true" %}{{ error_notice }}</p>{% endif %}
    {% render_sections sections "notice" %}
    <article class="ticket">
      {% render_cover event %}
      {% include ticket_template_name %}
    </article>
    {% render_sections sections "actions" %}
  </div>

  <div class="stack">
    {% if attendance.has_online_access and attendance.state != "virtual" %}
      <section class="card stack">
        {% if event.status != "live" %}
          {% include "portal/_fact.html" with icon="video" title="Online on the day" text="A Join button appears here when the event opens." %}
        {% else %}
          {% include "portal/_fact.html" with icon="video" title="You can join online now" text=attendee.holds_seat|yesno:"Joining doesn’t use up your pass.,Joining accepts your invitation." %}
          {% include "portal/_join_form.html" with button_class="outlined" %}
        {% endif %}
      </section>
    {% endif %}

    {% if event_links %}
      <nav class="link-list" aria-label="More for this event">
        {% for link in event_links %}{% include "portal/_link_row.html" with icon=link.icon label=link.label url=link.url %}{% endfor %}
      </nav>
    {% endif %}

    {% render_sections sections "details" %}

    {% if event.description %}
      <section class="card stack">
        <h2 class="card-title">About this event</h2>
        <div class="prose" dir="auto">{{ event.description|linebreaks }}</div>
      </section>
    {% endif %}

    <nav class="link-list" aria-label="Manage your ticket">
      {% if attendance.switch_ticket_type %}
        {% url "portal-switch" attendee.portal_token as switch_url %}
        {% include "portal/_link_row.html" with icon="arrow-left-right" label=attendee.ticket_type.is_virtual|yesno:"Switch to in person,Switch to online" url=switch_url %}
      {% endif %}
      {% for link in manage_links %}{% include "portal/_link_row.html" with icon=link.icon label=link.label url=link.url %}{% endfor %}
      {% include "portal/_link_row.html" with icon="mail" label="Contact the organizer" url="mailto:"|add:event.owner.email %}
      {% if attendee.holds_seat and attendance.can_cancel %}
        {% url "portal-cancel" attendee.portal_token as cancel_url %}
        {% include "portal/_link_row.html" with icon="circle-x" label="Cancel my registration" url=cancel_url %}
      {% endif %}
    </nav>
  </div>
{% endblock %}

<h2 dir="auto">{{ attendee.full_name }}</h2>
<p class="secondary"><bdi>{{ attendee.ticket_type.name }}</bdi>{% if detail %} · {{ detail }}{% endif %}</p>

{% load lucide %}
<a class="link-row" href="{{ url }}">{% lucide icon aria_hidden="true" %}<span>{{ label }}</span>{% lucide "chevron-right" aria_hidden="true" %}</a>

{% load lucide %}
{# portal.js fills this in, and shows it when the viewer’s clock differs from the event’s. #}
<div class="fact" data-viewer-time data-starts-at="{{ event.starts_at.isoformat }}" data-ends-at="{{ event.ends_at.isoformat }}" data-time-zone="{{ event.time_zone }}" hidden>
  <span class="icon-well">{% lucide "globe" aria_hidden="true" %}</span>
  <div>
    <strong></strong>
    <p class="secondary">In your time zone</p>
  </div>
</div>

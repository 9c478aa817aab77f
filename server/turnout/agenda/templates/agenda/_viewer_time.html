<time class="viewer-time" datetime="{{ instant|date:'c' }}" data-event-zone="{{ event.time_zone }}"></time>

{% load lucide %}
<div class="card preview"><img src="{{ preview_url }}" width="595" height="842" alt="The sheet with the badge of {{ attendee.full_name }}"></div>
<p class="secondary print-note">Print one sheet at actual size and fold it in four. Your name and QR code show on both sides.</p>
<div class="button-row">
  <a class="button" href="{{ page_path }}/a4.pdf">{% lucide "printer" aria_hidden="true" %}A4 paper</a>
  <a class="button outlined" href="{{ page_path }}/letter.pdf">{% lucide "printer" aria_hidden="true" %}US Letter</a>
</div>

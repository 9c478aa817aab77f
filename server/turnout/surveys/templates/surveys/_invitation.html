<section class="card stack">
  <div>
    <h2>How was it?</h2>
    <p class="secondary">Tell the organizer what you thought. It takes about a minute.</p>
  </div>
  <a class="button" href="{% url 'portal-survey' attendee.portal_token %}">Give feedback</a>
</section>

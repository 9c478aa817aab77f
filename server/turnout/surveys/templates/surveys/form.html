{% extends "portal/subpage.html" %}
{% load lucide static %}

{% block title %}{{ title }} · {{ event.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'surveys/survey.css' %}">{% endblock %}
{% block heading %}{{ title }}{% endblock %}

{% block body %}
  <form class="stack" method="post" action="{% url 'portal-survey' attendee.portal_token %}">
    {% csrf_token %}
    {% if form.errors %}
      <p class="notice danger" role="alert">{% lucide "circle-alert" aria_hidden="true" %}Your answers haven’t been sent yet. Check the question marked below.</p>
    {% endif %}

    <fieldset class="card survey-question">
      <legend>How likely are you to recommend {{ event.name }} to a friend or colleague?</legend>
      <div class="survey-scale">
        {% for score, label in form.nps_score.field.choices %}
          <label><input type="radio" name="nps_score" value="{{ score }}" required{% if form.nps_score.value|stringformat:"s" == score|stringformat:"s" %} checked{% endif %}><span>{{ score }}</span></label>
        {% endfor %}
      </div>
      <p class="secondary survey-scale-ends"><span>0 = Not at all likely</span><span>10 = Extremely likely</span></p>
      {% for error in form.nps_score.errors %}<p class="field-error">{{ error }}</p>{% endfor %}
    </fieldset>

    {% for question, field in form.list_question_fields %}
      <fieldset class="card survey-question">
        <legend id="question-{{ forloop.counter }}"><bdi>{{ question.text }}</bdi> <span class="secondary">Optional</span></legend>
        {% if question.kind == "rating" %}
          <div class="survey-stars">
            {% for value in question.allowed_values %}
              <label><input type="radio" name="{{ field.name }}" value="{{ value }}" aria-label="{{ value }} of 5 stars"{% if field.value == value %} checked{% endif %}><span>{% lucide "star" aria_hidden="true" %}</span></label>
            {% endfor %}
          </div>
        {% elif question.kind == "choice" %}
          {% for value in question.allowed_values %}
            <label class="survey-option"><input type="radio" name="{{ field.name }}" value="{{ value }}"{% if field.value == value %} checked{% endif %}><bdi>{{ value }}</bdi></label>
          {% endfor %}
        {% else %}
          <div class="field">
            <textarea name="{{ field.name }}" rows="4" dir="auto" maxlength="{{ max_text_length }}" aria-labelledby="question-{{ forloop.counter }}"{% if field.errors %} aria-invalid="true"{% endif %}>{{ field.value|default:"" }}</textarea>
          </div>
        {% endif %}
        {% for error in field.errors %}<p class="field-error">{{ error }}</p>{% endfor %}
      </fieldset>
    {% endfor %}

    <button class="button" type="submit">Send feedback</button>
    <p class="secondary survey-note">The organizer sees your answers without your name. You can change them later.</p>
  </form>
{% endblock %}

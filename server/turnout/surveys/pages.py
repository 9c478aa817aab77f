from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from turnout.content.base_views import FollowUpPageView
from turnout.surveys.forms import MAX_TEXT_ANSWER_LENGTH, SurveyForm
from turnout.surveys.selectors import find_response, list_active_questions
from turnout.surveys.services import submit_response


class SurveyPageView(FollowUpPageView):
    title = "Your feedback"

    def get(self, request: HttpRequest) -> HttpResponse:
        if denial := self.find_denial():
            return self.render_denial(denial)
        response = find_response(self.attendee)
        if response and "edit" not in request.GET:
            return self.render_page("surveys/thanks.html", title=self.title, response=response)
        form = SurveyForm(questions=list_active_questions(self.event), response=response)
        return self._render_form(form, status=200)

    def post(self, request: HttpRequest) -> HttpResponse:
        if denial := self.find_denial():
            return self.render_denial(denial)
        form = submit_response(attendee=self.attendee, data=request.POST)
        if form.errors:
            return self._render_form(form, status=400)
        return redirect("portal-survey", portal_token=self.attendee.portal_token)

    def _render_form(self, form: SurveyForm, *, status: int) -> HttpResponse:
        return self.render_page(
            "surveys/form.html",
            status=status,
            title=self.title,
            form=form,
            max_text_length=MAX_TEXT_ANSWER_LENGTH,
        )

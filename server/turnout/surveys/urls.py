from django.urls import path

from turnout.surveys import pages, views

SURVEY_PATH = "events/<uuid:event_id>/survey"

urlpatterns = [
    path(SURVEY_PATH, views.SurveyView.as_view()),
    path(f"{SURVEY_PATH}/questions", views.QuestionListView.as_view()),
    path(f"{SURVEY_PATH}/questions/<uuid:question_id>", views.QuestionDetailView.as_view()),
    path(f"{SURVEY_PATH}/order", views.QuestionOrderView.as_view()),
    path("p/<slug:portal_token>/survey", pages.SurveyPageView.as_view(), name="portal-survey"),
]

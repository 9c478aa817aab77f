from django.urls import path

from turnout.crm import views

urlpatterns = [
    path("events/<uuid:event_id>/crm", views.CrmStatusView.as_view()),
    path("events/<uuid:event_id>/crm/retry", views.CrmRetryView.as_view()),
]

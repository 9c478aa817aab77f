from django.urls import path

from turnout.reports import views

urlpatterns = [
    path("events/<uuid:event_id>/reports", views.ReportView.as_view()),
    path("events/<uuid:event_id>/reports/export", views.ReportExportView.as_view()),
]

from django.urls import path

from turnout.attendees import views

ATTENDEE_PATH = "events/<uuid:event_id>/attendees/<uuid:attendee_id>"

urlpatterns = [
    path("events/<uuid:event_id>/attendees", views.AttendeeListView.as_view()),
    path("events/<uuid:event_id>/attendees/export", views.AttendeeExportView.as_view()),
    path(ATTENDEE_PATH, views.AttendeeDetailView.as_view()),
    path(f"{ATTENDEE_PATH}/registration", views.AttendeeRegistrationView.as_view()),
    path(f"{ATTENDEE_PATH}/reissue", views.PassReissueView.as_view()),
]

from django.urls import path

from turnout.events import setup_views, views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:event_id>", views.EventDetailView.as_view()),
    path("events/<uuid:event_id>/publish", views.EventPublishView.as_view()),
    path("events/<uuid:event_id>/archive", views.EventArchiveView.as_view()),
    path("events/<uuid:event_id>/erase", views.EventErasureView.as_view()),
    path("events/<uuid:event_id>/registration-qr-code", views.RegistrationQrCodeView.as_view()),
    path("setup-options", setup_views.SetupOptionsView.as_view()),
    path("holidays", setup_views.HolidayListView.as_view()),
]

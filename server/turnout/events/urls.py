from django.urls import path

from turnout.events import views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:event_id>", views.EventDetailView.as_view()),
    path("events/<uuid:event_id>/publish", views.EventPublishView.as_view()),
    path("events/<uuid:event_id>/archive", views.EventArchiveView.as_view()),
]

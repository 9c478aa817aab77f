from django.urls import path

from turnout.teams import views

urlpatterns = [
    path("events/<uuid:event_id>/members", views.MemberListView.as_view()),
    path("events/<uuid:event_id>/members/<uuid:membership_id>", views.MemberDetailView.as_view()),
]

from django.urls import path

from turnout.signage import pages, views

urlpatterns = [
    path("events/<uuid:event_id>/signage", views.SignageView.as_view()),
    path("events/<uuid:event_id>/signage/revoke", views.SignageRevokeView.as_view()),
    path("tv/<slug:signage_token>", pages.render_display, name="signage-display"),
    path("tv/<slug:signage_token>/content", pages.get_display_content, name="signage-content"),
]

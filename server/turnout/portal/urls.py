from django.urls import path

from turnout.portal import public_views, views

urlpatterns = [
    path("e/<uuid:event_id>", public_views.EventPageView.as_view(), name="public-event"),
    path("e/<uuid:event_id>/link", public_views.LinkRequestView.as_view(), name="public-link"),
    path("e/<uuid:event_id>/sent", public_views.EmailSentView.as_view(), name="public-sent"),
    path("p/<slug:portal_token>", views.HomeView.as_view(), name="portal-home"),
    path("p/<slug:portal_token>/event.ics", views.CalendarView.as_view(), name="portal-calendar"),
    path("p/<slug:portal_token>/accept", views.AcceptView.as_view(), name="portal-accept"),
    path("p/<slug:portal_token>/cancel", views.CancelView.as_view(), name="portal-cancel"),
    path("p/<slug:portal_token>/switch", views.SwitchView.as_view(), name="portal-switch"),
    path("p/<slug:portal_token>/join", views.JoinView.as_view(), name="portal-join"),
]

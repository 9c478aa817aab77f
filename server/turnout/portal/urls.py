from django.urls import path

from turnout.portal import views

urlpatterns = [
    path("p/<slug:portal_token>", views.HomeView.as_view(), name="portal-home"),
    path("p/<slug:portal_token>/event.ics", views.CalendarView.as_view(), name="portal-calendar"),
]

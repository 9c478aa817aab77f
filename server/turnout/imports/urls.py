from django.urls import path

from turnout.imports import views

urlpatterns = [path("events/<uuid:event_id>/import", views.ImportView.as_view())]

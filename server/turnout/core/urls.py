from django.urls import path

from turnout.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]

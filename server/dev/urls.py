from django.urls import include, path

from config.urls import handler404, handler500
from dev import logins

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/logins", logins.LoginView.as_view()),
    path("dev/passes", logins.SamplePassView.as_view()),
    path("", include("dev.payments")),
    path("", include("dev.sms")),
    path("", include("config.urls")),
]

from django.urls import path
from django.views.generic import TemplateView

from turnout.messaging import views
from turnout.messaging.unsubscribe import UnsubscribeView

EVENT_PATH = "events/<uuid:event_id>"

urlpatterns = [
    path(f"{EVENT_PATH}/attendees/<uuid:attendee_id>/resend", views.PassResendView.as_view()),
    path(f"{EVENT_PATH}/resend-links", views.LinksResendView.as_view()),
    path("p/<slug:portal_token>/unsubscribe", UnsubscribeView.as_view(), name="portal-unsubscribe"),
    path(
        "sample-link",
        TemplateView.as_view(template_name="messaging/sample.html"),
        name="message-sample",
    ),
]

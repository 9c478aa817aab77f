from django.urls import path
from django.views.generic import TemplateView

from turnout.messaging import views
from turnout.messaging.unsubscribe import UnsubscribeView

EVENT_PATH = "events/<uuid:event_id>"
MESSAGE_PATH = f"{EVENT_PATH}/messages/<uuid:message_id>"

urlpatterns = [
    path(f"{EVENT_PATH}/messaging", views.MessagingSettingsView.as_view()),
    path(f"{EVENT_PATH}/automations", views.AutomationSwitchView.as_view()),
    path(f"{EVENT_PATH}/messages", views.MessageListView.as_view()),
    path(f"{EVENT_PATH}/messages/preview", views.MessagePreviewView.as_view()),
    path(f"{EVENT_PATH}/messages/test", views.MessageTestView.as_view()),
    path(MESSAGE_PATH, views.MessageDetailView.as_view()),
    path(f"{MESSAGE_PATH}/retry", views.MessageRetryView.as_view()),
    path(f"{MESSAGE_PATH}/deliveries", views.DeliveryListView.as_view()),
    path(f"{EVENT_PATH}/attendees/<uuid:attendee_id>/resend", views.PassResendView.as_view()),
    path(f"{EVENT_PATH}/resend-links", views.LinksResendView.as_view()),
    path("p/<slug:portal_token>/unsubscribe", UnsubscribeView.as_view(), name="portal-unsubscribe"),
    path(
        "sample-link",
        TemplateView.as_view(template_name="messaging/sample.html"),
        name="message-sample",
    ),
]

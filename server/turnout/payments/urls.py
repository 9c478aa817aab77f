from django.urls import path

from turnout.attendees.urls import ATTENDEE_PATH
from turnout.payments import pages, views

PAYMENT_PATH = "events/<uuid:event_id>/payments/<uuid:payment_id>"

urlpatterns = [
    path("payments/settings", views.PaymentSettingsView.as_view()),
    path("payments/webhook", views.PaymentWebhookView.as_view()),
    path(f"{ATTENDEE_PATH}/payments", views.AttendeePaymentsView.as_view()),
    path(f"{ATTENDEE_PATH}/payment-link", views.PaymentLinkView.as_view()),
    path("events/<uuid:event_id>/payments/flagged", views.FlaggedPaymentsView.as_view()),
    path(f"{PAYMENT_PATH}/refund", views.RefundView.as_view()),
    path(f"{PAYMENT_PATH}/review", views.PaymentReviewView.as_view()),
    path("p/<slug:portal_token>/payment", pages.PortalPaymentView.as_view(), name="portal-payment"),
    path("pay/<token>", pages.SignedPaymentView.as_view(), name="signed-payment"),
]

from django.urls import path

from turnout.payments import views

urlpatterns = [path("payments/settings", views.PaymentSettingsView.as_view())]

from django.urls import path

from turnout.accounts import views

urlpatterns = [
    path("auth/request", views.CodeRequestView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
]

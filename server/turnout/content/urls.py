from django.urls import path

from turnout.content import pages, views

EVENT_PATH = "events/<uuid:event_id>"
PORTAL_PATH = "p/<slug:portal_token>"

urlpatterns = [
    path(f"{EVENT_PATH}/content", views.ContentView.as_view()),
    path(f"{EVENT_PATH}/content/<uuid:item_id>", views.ContentItemView.as_view()),
    path(f"{EVENT_PATH}/certificate", views.CertificateSettingsView.as_view()),
    path(f"{EVENT_PATH}/certificate/sample", views.CertificateSampleView.as_view()),
    path(f"{PORTAL_PATH}/content", pages.ContentPageView.as_view(), name="portal-content"),
    path(
        f"{PORTAL_PATH}/content/<uuid:item_id>",
        pages.ContentFileView.as_view(),
        name="portal-content-file",
    ),
    path(f"{PORTAL_PATH}/certificate", pages.CertificateView.as_view(), name="portal-certificate"),
    path(
        "certificate-samples/<str:token>",
        pages.CertificateSamplePdfView.as_view(),
        name="certificate-sample",
    ),
]

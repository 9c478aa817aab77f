from django.urls import path

from turnout.attendees.urls import ATTENDEE_PATH
from turnout.passes import pages, views

PORTAL_PATH = "p/<slug:portal_token>"

urlpatterns = [
    path(f"{ATTENDEE_PATH}/badge", views.BadgeLinksView.as_view()),
    path("events/<uuid:event_id>/badges", views.BadgeBatchView.as_view()),
    path(
        f"{PORTAL_PATH}/wallet/<slug:wallet_name>",
        pages.WalletPassView.as_view(),
        name="portal-wallet",
    ),
    path(f"{PORTAL_PATH}/badge", pages.PortalHomePrintView.as_view(), name="portal-badge"),
    path(f"{PORTAL_PATH}/badge/<slug:paper>.pdf", pages.PortalHomePrintView.as_view()),
    path("home-print/<token>", pages.SignedHomePrintView.as_view(), name="signed-home-print"),
    path("home-print/<token>/<slug:paper>.pdf", pages.SignedHomePrintView.as_view()),
    path("badge/<token>/<slug:size>", pages.BadgePrintView.as_view(), name="badge-print"),
    path("badge/<token>/<slug:size>.pdf", pages.BadgePdfView.as_view(), name="badge-pdf"),
    path("badges/<token>/badges.pdf", pages.BatchPdfView.as_view(), name="badge-batch-pdf"),
]

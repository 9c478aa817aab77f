from django.urls import path

from turnout.sponsors import pages, views

SPONSORS_PATH = "events/<uuid:event_id>/sponsors"
LEADS_PATH = "events/<uuid:event_id>/leads"
PAGE_PATH = "p/<slug:portal_token>/sponsors"

urlpatterns = [
    path(SPONSORS_PATH, views.SponsorListView.as_view()),
    path(f"{SPONSORS_PATH}/<uuid:sponsor_id>", views.SponsorDetailView.as_view()),
    path(f"{SPONSORS_PATH}/<uuid:sponsor_id>/deliver", views.LeadDeliveryView.as_view()),
    path(LEADS_PATH, views.LeadListView.as_view()),
    path(f"{LEADS_PATH}/export", views.LeadExportView.as_view()),
    path(f"{LEADS_PATH}/<uuid:lead_id>", views.LeadDetailView.as_view()),
    path(PAGE_PATH, pages.SponsorsPage.as_view(), name="portal-sponsors"),
    path(f"{PAGE_PATH}/<uuid:sponsor_id>", pages.ShareDetailsPage.as_view(), name="portal-share"),
]

from django.urls import include, path

urlpatterns = [
    path("", include("turnout.core.urls")),
    path("", include("turnout.accounts.urls")),
    path("", include("turnout.events.urls")),
    path("", include("turnout.attendees.urls")),
    path("", include("turnout.sync.urls")),
    path("", include("turnout.agenda.urls")),
    path("", include("turnout.content.urls")),
    path("", include("turnout.crm.urls")),
    path("", include("turnout.imports.urls")),
    path("", include("turnout.messaging.urls")),
    path("", include("turnout.passes.urls")),
    path("", include("turnout.payments.urls")),
    path("", include("turnout.portal.urls")),
    path("", include("turnout.reports.urls")),
    path("", include("turnout.signage.urls")),
    path("", include("turnout.sponsors.urls")),
    path("", include("turnout.surveys.urls")),
    path("", include("turnout.teams.urls")),
]

handler404 = "turnout.core.views.handle_not_found"
handler500 = "turnout.core.views.handle_server_error"

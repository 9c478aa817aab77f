from django.urls import path

from turnout.agenda import pages, views

urlpatterns = [
    path("events/<uuid:event_id>/agenda", views.AgendaView.as_view()),
    path("events/<uuid:event_id>/sessions", views.SessionListView.as_view()),
    path("events/<uuid:event_id>/sessions/<uuid:session_id>", views.SessionDetailView.as_view()),
    path("events/<uuid:event_id>/speakers", views.SpeakerListView.as_view()),
    path("events/<uuid:event_id>/speakers/<uuid:speaker_id>", views.SpeakerDetailView.as_view()),
    path("events/<uuid:event_id>/announcements", views.AnnouncementListView.as_view()),
    path(
        "events/<uuid:event_id>/announcements/<uuid:announcement_id>",
        views.AnnouncementDetailView.as_view(),
    ),
    path("p/<slug:portal_token>/agenda", pages.AgendaPageView.as_view(), name="portal-agenda"),
    path(
        "p/<slug:portal_token>/announcement",
        pages.LatestAnnouncementView.as_view(),
        name="portal-announcement",
    ),
    path(
        "speaker-photos/<uuid:photo_id>.jpg", pages.SpeakerPhotoView.as_view(), name="speaker-photo"
    ),
]

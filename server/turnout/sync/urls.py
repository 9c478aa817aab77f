from django.urls import path

from turnout.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]

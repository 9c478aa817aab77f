from django.http import HttpRequest, HttpResponse

from turnout.portal.base_views import AttendeeView


class HomeView(AttendeeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page("portal/home.html")

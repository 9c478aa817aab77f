from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """Base of the API views that need no session token."""

    authentication_classes = ()
    permission_classes = ()
    throttle_classes = ()


class HealthView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Report whether this process can reach PostgreSQL."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return _render_error(request, status=404, code="not_found", message="No route matches.")


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return _render_error(request, status=500, code="server_error", message="The request failed.")


def _render_error(request: HttpRequest, *, status: int, code: str, message: str) -> HttpResponse:
    if "text/html" in request.headers.get("Accept", ""):
        return render(request, f"{status}.html", status=status)
    return JsonResponse({"code": code, "message": message, "details": {}}, status=status)

from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class ContentSecurityPolicyMiddleware(MiddlewareMixin):
    """Pages run no inline script and load nothing from another origin."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type", "").startswith("text/html"):
            socket_scheme = "wss" if settings.IS_HTTPS else "ws"
            # There is no form-action, because Join and Pay redirect to other origins.
            response.setdefault(
                "Content-Security-Policy",
                "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; "
                f"connect-src 'self' {socket_scheme}://{urlsplit(settings.PUBLIC_URL).netloc}; "
                "base-uri 'none'; frame-ancestors 'self'",
            )
        return response

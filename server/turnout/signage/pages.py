from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from turnout.core.covers import get_cover
from turnout.signage.selectors import build_display_content, find_displayed_event


@require_safe
@never_cache
def render_display(request: HttpRequest, signage_token: str) -> HttpResponse:
    event = find_displayed_event(signage_token)
    if event is None:
        return render(request, "signage/inactive.html", status=404)
    context = {"event": event, "cover": get_cover(event.id), "signage_token": signage_token}
    return render(request, "signage/display.html", context)


@require_safe
@never_cache
def get_display_content(request: HttpRequest, signage_token: str) -> HttpResponse:
    event = find_displayed_event(signage_token)
    if event is None:
        raise Http404
    return JsonResponse({**build_display_content(event), "serverTime": timezone.now()})

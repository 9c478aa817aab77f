"""The inbox of the fake SmsSender."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.urls import path

from tests.fakes.sms import REFUSED_NUMBER_SUFFIX, list_sent_sms

MAX_LISTED_SMS = 200


def show_sms_inbox(request: HttpRequest) -> HttpResponse:
    context = {
        "messages": list_sent_sms(limit=MAX_LISTED_SMS),
        "refused_suffix": REFUSED_NUMBER_SUFFIX,
    }
    return render(request, "dev/sms.html", context)


def list_sms(request: HttpRequest) -> HttpResponse:
    return JsonResponse([sms._asdict() for sms in list_sent_sms()], safe=False)


urlpatterns = [path("dev/sms", show_sms_inbox), path("dev/sms.json", list_sms)]

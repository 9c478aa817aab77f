"""Signed links to a sample certificate, for the app's PDF view, which sends no session token."""

from datetime import timedelta

from django.core.signing import BadSignature, TimestampSigner
from django.http import Http404
from django.shortcuts import get_object_or_404

from turnout.core.links import build_public_url
from turnout.events.models import Event

LINK_LIFETIME = timedelta(minutes=10)
SALT = "certificate_sample"


def build_sample_url(event: Event) -> str:
    token = TimestampSigner(salt=SALT).sign(str(event.id))
    return build_public_url("certificate-sample", token=token)


def get_sample_event(token: str) -> Event:
    try:
        event_id = TimestampSigner(salt=SALT).unsign(token, max_age=LINK_LIFETIME)
    except BadSignature:
        raise Http404 from None
    return get_object_or_404(Event, id=event_id)

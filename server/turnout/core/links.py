from django.conf import settings
from django.urls import reverse


def build_public_url(url_name: str, **kwargs: object) -> str:
    return settings.PUBLIC_URL + reverse(url_name, kwargs=kwargs)

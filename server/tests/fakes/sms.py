"""An SmsSender that records each SMS in the file storage, where every process can read it."""

import json
import time
import uuid
from typing import NamedTuple

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from turnout.messaging.errors import PermanentSendError

DIRECTORY = "fake-sms"
# The fake refuses a number with this ending, so that a failure can be produced on demand.
REFUSED_NUMBER_SUFFIX = "0000"


class SentSms(NamedTuple):
    to: str
    text: str


class FakeSmsSender:
    def send_sms(self, *, to: str, text: str) -> None:
        if to.endswith(REFUSED_NUMBER_SUFFIX):
            raise PermanentSendError(f"The number ends in {REFUSED_NUMBER_SUFFIX}.")
        name = f"{DIRECTORY}/{time.time_ns()}-{uuid.uuid4()}.json"
        default_storage.save(name, ContentFile(json.dumps([to, text]).encode()))


def list_sent_sms(*, limit: int | None = None) -> list[SentSms]:
    """Return the recorded SMS, newest first."""
    messages = []
    for name in _list_file_names()[:limit]:
        with default_storage.open(name) as file:
            messages.append(SentSms(*json.load(file)))
    return messages


def delete_sent_sms() -> None:
    for name in _list_file_names():
        default_storage.delete(name)


def _list_file_names() -> list[str]:
    names = default_storage.listdir(DIRECTORY)[1] if default_storage.exists(DIRECTORY) else []
    return [f"{DIRECTORY}/{name}" for name in sorted(names, reverse=True)]

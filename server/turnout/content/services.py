from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile

from turnout.content.file_types import FILE_TYPES_BY_SUFFIX, find_file_type
from turnout.content.models import ContentAudience, ContentItem
from turnout.content.selectors import filter_listed_items, get_certificate, get_listed_item
from turnout.core.errors import ConflictError, InvalidFieldError, PayloadTooLargeError
from turnout.events.locking import lock_event
from turnout.events.models import Event

MAX_ITEM_COUNT = 50
MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024


def create_link_item(
    *,
    event: Event,
    kind: str,
    title: str,
    file_url: str,
    audience: str = ContentAudience.REGISTERED,
) -> ContentItem:
    item = ContentItem(event=event, kind=kind, title=title, audience=audience, file_url=file_url)
    _insert_item(item)
    return item


def create_file_item(
    *,
    event: Event,
    kind: str,
    title: str,
    file_name: str,
    content: bytes,
    audience: str = ContentAudience.REGISTERED,
) -> ContentItem:
    _validate_file(file_name=file_name, content=content)
    item = ContentItem(
        event=event,
        kind=kind,
        title=title,
        audience=audience,
        file_name=file_name,
        byte_count=len(content),
    )
    # The storage may be remote, so the file is written before the event's lock is taken.
    item.file.save(str(item.id), ContentFile(content), save=False)
    try:
        _insert_item(item)
    except Exception:
        item.file.delete(save=False)
        raise
    return item


def update_item(*, event: Event, item_id: UUID, **fields: Any) -> None:
    item = get_listed_item(event=event, item_id=item_id)
    if item.file and "file_url" in fields:
        raise InvalidFieldError(
            field="fileUrl",
            code="invalid",
            message=f"Item {item_id} is an upload and has no fileUrl.",
        )
    event.content_items.filter(id=item_id).update(**fields)


def delete_item(*, event: Event, item_id: UUID) -> None:
    get_listed_item(event=event, item_id=item_id).delete()


def update_certificate(*, event: Event, **fields: Any) -> None:
    with lock_event(event.id):
        certificate = get_certificate(event)
        for name, value in fields.items():
            setattr(certificate, name, value)
        certificate.save()


def _insert_item(item: ContentItem) -> None:
    with lock_event(item.event_id):
        if filter_listed_items(item.event).count() >= MAX_ITEM_COUNT:
            raise ConflictError(
                "too_many_content_items",
                f"An event has at most {MAX_ITEM_COUNT} content items.",
                {"limit": MAX_ITEM_COUNT},
            )
        item.save()


def _validate_file(*, file_name: str, content: bytes) -> None:
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise PayloadTooLargeError(
            "content_file_too_large", f"The file exceeds {MAX_FILE_BYTE_COUNT} bytes."
        )
    file_type = find_file_type(file_name)
    if file_type is None or not content.startswith(file_type.signature):
        raise InvalidFieldError(
            field="fileName",
            code="content_file_type",
            message=f"The name and content must match one of: {', '.join(FILE_TYPES_BY_SUFFIX)}.",
        )

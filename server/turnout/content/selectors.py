from uuid import UUID, uuid5

from django.db.models import QuerySet

from turnout.content.models import LISTED_KINDS, ContentAudience, ContentItem, ContentKind
from turnout.core.errors import NotFoundError
from turnout.events.models import Event

DEFAULT_CERTIFICATE_TITLE = "Certificate of attendance"


def filter_listed_items(event: Event) -> QuerySet[ContentItem]:
    return event.content_items.filter(kind__in=LISTED_KINDS)


def get_listed_item(*, event: Event, item_id: UUID) -> ContentItem:
    try:
        return filter_listed_items(event).get(id=item_id)
    except ContentItem.DoesNotExist:
        raise NotFoundError("not_found", f"Content item {item_id} was not found.") from None


def filter_visible_items(*, event: Event, has_attended: bool) -> QuerySet[ContentItem]:
    items = filter_listed_items(event)
    return items if has_attended else items.filter(audience=ContentAudience.REGISTERED)


def get_certificate(event: Event) -> ContentItem:
    """Return the event's certificate. Until its first edit it is unsaved, with a stable id."""
    return event.content_items.filter(kind=ContentKind.CERTIFICATE).first() or ContentItem(
        id=uuid5(event.id, ContentKind.CERTIFICATE),
        event=event,
        kind=ContentKind.CERTIFICATE,
        title=DEFAULT_CERTIFICATE_TITLE,
        audience=ContentAudience.ATTENDED,
    )

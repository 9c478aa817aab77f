from uuid import UUID

from django.db.models import QuerySet

from turnout.content.models import CertificateSettings, ContentAudience, ContentItem
from turnout.core.errors import NotFoundError
from turnout.events.models import Event


def get_content_item(*, event: Event, item_id: UUID) -> ContentItem:
    try:
        return event.content_items.get(id=item_id)
    except ContentItem.DoesNotExist:
        raise NotFoundError("not_found", f"Content item {item_id} was not found.") from None


def filter_visible_items(*, event: Event, has_attended: bool) -> QuerySet[ContentItem]:
    items = event.content_items.all()
    return items if has_attended else items.filter(audience=ContentAudience.REGISTERED)


def get_certificate_settings(event: Event) -> CertificateSettings:
    stored_settings = CertificateSettings.objects.filter(event=event).first()
    return stored_settings or CertificateSettings(event=event)

from functools import partial
from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from turnout.content.models import ContentItem


@receiver(post_delete, sender=ContentItem)
def delete_stored_file(instance: ContentItem, **_: Any) -> None:
    transaction.on_commit(partial(instance.file.delete, save=False))

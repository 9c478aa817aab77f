from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from turnout.agenda.models import Speaker
from turnout.agenda.photos import delete_photo_on_commit


@receiver(post_delete, sender=Speaker)
def delete_speaker_photo(instance: Speaker, **_: Any) -> None:
    delete_photo_on_commit(instance.photo_id)

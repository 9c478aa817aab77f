from uuid import uuid5

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

COPIED_FIELDS = ["event_id", "is_enabled", "title", "signer_name", "signer_role"]


def move_settings_to_items(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    settings = apps.get_model("content", "CertificateSettings").objects.all()  # type: ignore[misc]
    items = apps.get_model("content", "ContentItem").objects
    for fields in settings.values(*COPIED_FIELDS):
        item_id = uuid5(fields["event_id"], "certificate")
        items.create(id=item_id, kind="certificate", audience="attended", **fields)
    settings.delete()


def move_items_to_settings(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    settings = apps.get_model("content", "CertificateSettings").objects  # type: ignore[misc]
    items = apps.get_model("content", "ContentItem").objects.filter(kind="certificate")
    for fields in items.values(*COPIED_FIELDS):
        settings.create(**fields)
    items.delete()


class Migration(migrations.Migration):
    dependencies = [("content", "0002_certificate_fields")]

    operations = [migrations.RunPython(move_settings_to_items, move_items_to_settings)]

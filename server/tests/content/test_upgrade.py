"""Rows are written with the models of release 1.0.0, migrated, and read through the API."""

import pytest
from django.core.files.base import ContentFile
from django.core.management import call_command
from django.db import connection
from django.db.migrations.loader import MigrationLoader

from tests.content.helpers import PDF_CONTENT
from tests.factories import create_attendee

RELEASED_MIGRATION = ("content", "0001_initial")


def migrate_content(*target):
    # PostgreSQL refuses to alter a table that has deferred checks pending.
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")
    call_command("migrate", "content", *target, verbosity=0)


@pytest.fixture
def released_models(event):
    """The test's transaction also rolls these schema changes back."""
    migrate_content(RELEASED_MIGRATION[1])
    return MigrationLoader(connection).project_state(RELEASED_MIGRATION).apps


def test_certificate_keeps_its_settings(released_models, event, owner_client):
    released_models.get_model("content", "CertificateSettings").objects.create(
        event_id=event.id, is_enabled=False, title="Diploma", signer_name="Lee", signer_role="Dean"
    )

    migrate_content()

    certificate = owner_client.get(f"/events/{event.id}/content").json()["certificate"]
    expected = {"isEnabled": False, "title": "Diploma", "signerName": "Lee", "signerRole": "Dean"}
    assert {name: certificate[name] for name in expected} == expected


def test_link_keeps_its_address_and_audience(released_models, event, owner_client):
    released_models.get_model("content", "ContentItem").objects.create(
        event_id=event.id, kind="link", title="Photos", audience="attended", url="https://a.example"
    )

    migrate_content()

    [item] = owner_client.get(f"/events/{event.id}/content").json()["items"]
    assert (item["fileUrl"], item["audience"]) == ("https://a.example", "attended")


def test_upload_can_still_be_downloaded(released_models, client, event):
    item = released_models.get_model("content", "ContentItem").objects.create(
        event_id=event.id,
        kind="presentation",
        title="Keynote",
        file=ContentFile(PDF_CONTENT, name="keynote"),
        file_name="keynote.pdf",
    )

    migrate_content()

    response = client.get(f"/p/{create_attendee(event).portal_token}/content/{item.id}")
    assert response.content == PDF_CONTENT

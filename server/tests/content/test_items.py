from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from tests.content.helpers import PDF_CONTENT, add_link, check_in, upload_file
from tests.factories import create_attendee, create_client, create_event
from turnout.content import services
from turnout.content.models import ContentItem


def get_item_id(response):
    return response.json()["items"][-1]["id"]


def download_item(client, attendee, item_id):
    return client.get(f"/p/{attendee.portal_token}/content/{item_id}")


def test_upload_is_served_as_a_download(client, event, owner_client):
    item_id = get_item_id(upload_file(owner_client, event))

    response = download_item(client, create_attendee(event), item_id)

    assert response.content == PDF_CONTENT
    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == 'attachment; filename="slides.pdf"'
    assert response["X-Content-Type-Options"] == "nosniff"


def test_file_name_does_not_choose_the_storage_path(event, owner_client):
    item_id = get_item_id(upload_file(owner_client, event, file_name="../Überblick.PDF"))

    assert ContentItem.objects.get().file.name == f"content/{item_id}"


@pytest.mark.parametrize(
    ("file_name", "content"),
    [("page.html", b"<html>"), ("page.pdf", b"<html>"), ("deck.pptx", PDF_CONTENT), ("pdf", b"%")],
)
def test_upload_of_another_type_is_refused(event, owner_client, file_name, content):
    response = upload_file(owner_client, event, file_name=file_name, content=content)

    assert response.json()["details"]["fields"][0]["code"] == "content_file_type"


@pytest.mark.parametrize(("extra_byte_count", "status"), [(0, 201), (1, 413)])
def test_upload_limit_is_ten_megabytes(event, owner_client, extra_byte_count, status):
    content = PDF_CONTENT.ljust(10 * 1024 * 1024 + extra_byte_count)

    assert upload_file(owner_client, event, content=content).status_code == status


@pytest.mark.parametrize(
    "fields",
    [{"contentBase64": "not base64"}, {"contentBase64": "é"}, {"fileUrl": "https://example.org"}],
)
def test_malformed_upload_is_refused(event, owner_client, fields):
    assert upload_file(owner_client, event, **fields).status_code == 400


@pytest.mark.parametrize("url", ["javascript:alert(1)", "ftp://example.org/a", "example.org"])
def test_link_must_be_a_web_address(event, owner_client, url):
    assert add_link(owner_client, event, fileUrl=url).status_code == 400


def test_upload_past_the_item_limit_leaves_no_file(event, owner_client, monkeypatch):
    monkeypatch.setattr(services, "MAX_ITEM_COUNT", 1)
    upload_file(owner_client, event)
    stored_files = default_storage.listdir("content")

    response = upload_file(owner_client, event)

    assert response.json()["code"] == "too_many_content_items"
    assert default_storage.listdir("content") == stored_files


@pytest.mark.parametrize(
    "fields", [{"status": "invited"}, {"status": "cancelled"}, {"deleted_at": timezone.now()}]
)
def test_file_is_refused_without_a_seat(client, event, owner_client, fields):
    item_id = get_item_id(upload_file(owner_client, event))

    response = download_item(client, create_attendee(event, **fields), item_id)

    assert response.status_code in (403, 404)


def test_file_is_refused_before_payment(client):
    event = create_event(ticket_types=[{"name": "General", "price_cents": 5000}])
    item_id = get_item_id(upload_file(create_client(event.owner), event))

    assert download_item(client, create_attendee(event), item_id).status_code == 403


def test_file_is_refused_before_the_event_starts(client):
    event = create_event(starts_at=timezone.now() + timedelta(hours=1))
    item_id = get_item_id(upload_file(create_client(event.owner), event))

    assert download_item(client, create_attendee(event), item_id).status_code == 403


def test_file_is_refused_to_an_attendee_of_another_event(client, event, owner_client):
    item_id = get_item_id(upload_file(owner_client, event))

    assert download_item(client, create_attendee(create_event()), item_id).status_code == 404


def test_file_for_those_who_attended_opens_after_check_in(client, event, owner_client):
    item_id = get_item_id(upload_file(owner_client, event, audience="attended"))
    attendee = create_attendee(event)
    assert download_item(client, attendee, item_id).status_code == 404

    check_in(attendee)

    assert download_item(client, attendee, item_id).status_code == 200


def test_page_lists_only_the_items_of_the_attendees_audience(client, event, owner_client):
    add_link(owner_client, event, title="Photos <2027>")
    add_link(owner_client, event, title="Recording", audience="attended")

    page = client.get(f"/p/{create_attendee(event).portal_token}/content").text

    assert "Photos &lt;2027&gt;" in page
    assert "Recording" not in page


def test_personal_page_links_to_the_content_once_there_is_some(client, event, owner_client):
    url = f"/p/{create_attendee(event).portal_token}"
    assert f"{url}/content" not in client.get(url).text

    add_link(owner_client, event)

    assert f"{url}/content" in client.get(url).text


def test_edit_changes_only_the_given_fields(event, owner_client):
    item_id = get_item_id(add_link(owner_client, event, audience="attended"))

    response = owner_client.patch(f"/events/{event.id}/content/{item_id}", {"title": "Gallery"})

    [item] = response.json()["items"]
    assert (item["title"], item["audience"]) == ("Gallery", "attended")


def test_uploaded_item_cannot_be_given_a_url(event, owner_client):
    item_id = get_item_id(upload_file(owner_client, event))

    response = owner_client.patch(
        f"/events/{event.id}/content/{item_id}", {"fileUrl": "https://example.org"}
    )

    assert response.status_code == 400


def test_owner_of_another_event_cannot_delete_an_item(event, owner_client):
    other_event = create_event()
    item_id = get_item_id(add_link(create_client(other_event.owner), other_event))

    assert owner_client.delete(f"/events/{event.id}/content/{item_id}").status_code == 404


def test_deleting_an_item_deletes_its_file(event, owner_client, django_capture_on_commit_callbacks):
    item_id = get_item_id(upload_file(owner_client, event))

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete(f"/events/{event.id}/content/{item_id}")

    assert not default_storage.exists(f"content/{item_id}")


def test_deleting_an_event_deletes_its_files(django_capture_on_commit_callbacks):
    event = create_event(published_at=None)
    owner_client = create_client(event.owner)
    item_id = get_item_id(upload_file(owner_client, event))

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete(f"/events/{event.id}")

    assert not default_storage.exists(f"content/{item_id}")

import base64

HEADER = "First name,Last name,Email,Phone\n"


def post_import(client, event, content, **options):
    """POST `content`, which is text to send as UTF-8 or bytes. It is a dry run by default."""
    data = content.encode() if isinstance(content, str) else content
    body = {"fileName": "guests.csv", "contentBase64": base64.b64encode(data).decode()}
    return client.post(f"/events/{event.id}/import", body | {"dryRun": True} | options)


def preview_import(client, event, content, **options):
    response = post_import(client, event, content, **options)
    assert response.status_code == 200, response.content
    return response.json()


def confirm_import(client, event, content, **options):
    return preview_import(client, event, content, dryRun=False, **options)


def get_counts(result):
    return result["validCount"], result["duplicateCount"], result["invalidCount"]


def list_people(event):
    attendees = event.attendees.order_by("first_name", "last_name")
    return list(attendees.values_list("first_name", "last_name", "email", "phone"))


def build_guest_list(row_count):
    rows = (f"Guest,{index},person{index}@example.org,\n" for index in range(row_count))
    return HEADER + "".join(rows)

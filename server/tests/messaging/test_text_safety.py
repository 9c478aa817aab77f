import email as email_package

import pytest

from tests.factories import create_attendee
from tests.messaging.helpers import get_html, post_message, run_worker


def test_newline_in_a_subject_adds_no_header(event, owner_client, mailoutbox):
    create_attendee(event, first_name="Eve\r\nCc: b@example.org")

    post_message(owner_client, event, subject="Hi\r\nBcc: a@example.org {first_name}")
    run_worker()

    parsed = email_package.message_from_bytes(mailoutbox[0].message().as_bytes())
    assert parsed["Subject"] == "Hi Bcc: a@example.org Eve Cc: b@example.org"
    assert (parsed["Bcc"], parsed["Cc"]) == (None, None)


def test_html_in_a_name_is_escaped(event, owner_client, mailoutbox):
    create_attendee(event, first_name="<script>alert(1)</script>")

    post_message(
        owner_client, event, template="reminder", subject="{first_name}", body="{first_name}"
    )
    run_worker()

    assert "<script>" not in get_html(mailoutbox[0])
    assert "&lt;script&gt;" in get_html(mailoutbox[0])


@pytest.mark.parametrize(
    "body", ["{{ 7|add:7 }}", "{% debug %}", "{{first_name}}", "{event.virtual_url}", "{0} %s \\1"]
)
def test_template_syntax_in_a_body_stays_text(event, owner_client, body, mailoutbox):
    create_attendee(event)

    post_message(owner_client, event, body=body)
    run_worker()

    assert mailoutbox[0].body.startswith(body)
    assert body in get_html(mailoutbox[0])


def test_merge_field_in_a_name_is_not_substituted(event, owner_client, mailoutbox):
    create_attendee(event, first_name="{link}")

    post_message(owner_client, event, subject="Hi {first_name}")
    run_worker()

    assert mailoutbox[0].subject == "Hi {link}"

import base64

import pytest

from tests.factories import create_attendee, create_client, create_event
from tests.imports.support import (
    HEADER,
    confirm_import,
    get_counts,
    list_people,
    post_import,
    preview_import,
)
from turnout.imports.columns import match_columns
from turnout.imports.rows import split_full_name

BUYER_HEADER = "Buyer first name,Buyer last name,Buyer email,"
ORDER_HEADER = BUYER_HEADER + "Attendee first name,Attendee last name,Attendee email\n"


@pytest.mark.parametrize(
    ("header", "expected_fields"),
    [
        (["Vorname", "Name", "E-Mail-Adresse"], ["first_name", "last_name", "email"]),
        (["Nombre", "Apellidos", "Teléfono"], ["first_name", "last_name", "phone"]),
        (["Nom", "Prénom", "Société"], ["last_name", "first_name", "company"]),
        (["firstName", "LASTNAME", "email2"], ["first_name", "last_name", "email"]),
        (["Phone （mobile only）", "Email [work]"], ["phone", "email"]),
        (["Name (First)", "Name (Last)"], ["first_name", "last_name"]),
        (["Name", "Event name", "Emergency phone", "Notes"], ["full_name", None, None, None]),
    ],
)
def test_columns_are_matched_by_header(header, expected_fields):
    assert [column.field for column in match_columns(header, [])] == expected_fields


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Lucas Moreau", ("Lucas", "Moreau")),
        ("Sukarni", ("Sukarni", "")),
        ("Anna van der Berg", ("Anna", "van der Berg")),
        ("Okafor, Amara", ("Amara", "Okafor")),
        ("Ben Ruiz, Jr.", ("Ben", "Ruiz, Jr.")),
        ("Dr. Mei Tanaka", ("Dr. Mei", "Tanaka")),
    ],
)
def test_full_name_is_split(full_name, expected):
    assert split_full_name(full_name) == expected


def test_full_name_fills_in_for_blank_name_columns(event, owner_client):
    content = "name,first_name,last_name,email\nLucas Moreau,,,lucas@example.org\n"

    confirm_import(owner_client, event, content)

    assert list_people(event) == [("Lucas", "Moreau", "lucas@example.org", None)]


def test_columns_come_with_sample_values(event, owner_client):
    result = preview_import(owner_client, event, "Name,Email\nAda,\nBen,ben@example.org\n")

    assert result["columns"] == [
        {"index": 0, "header": "Name", "field": "full_name", "samples": ["Ada", "Ben"]},
        {"index": 1, "header": "Email", "field": "email", "samples": ["ben@example.org"]},
    ]


def test_column_mapping_replaces_detection(event, owner_client):
    mapping = [{"columnIndex": 1, "field": "full_name"}, {"columnIndex": 2, "field": "email"}]
    content = "Name,Badge text,Email\nAdelaide Lin,Ada Lin,ada@example.org\n"

    confirm_import(owner_client, event, content, columnMapping=mapping)

    assert list_people(event) == [("Ada", "Lin", "ada@example.org", None)]


def test_mapping_of_a_missing_column_is_refused(event, owner_client):
    mapping = [{"columnIndex": 4, "field": "email"}]

    response = post_import(owner_client, event, HEADER + "Ada\n", columnMapping=mapping)

    assert response.json()["details"]["fields"][0]["code"] == "unknown_column"


def test_repeated_header_takes_the_first_filled_cell(event, owner_client):
    confirm_import(owner_client, event, "Name,Email,Email\nAda,,ada@example.org\n")

    assert list_people(event) == [("Ada", "", "ada@example.org", None)]


def test_attendee_never_gets_the_last_name_of_the_buyer(event, owner_client):
    content = ORDER_HEADER + "Nora,Berg,nora@example.org,Sukarni,,sukarni@example.org\n"

    confirm_import(owner_client, event, content)

    assert list_people(event) == [("Sukarni", "", "sukarni@example.org", None)]


def test_buyer_stands_in_for_a_blank_attendee(event, owner_client):
    confirm_import(owner_client, event, ORDER_HEADER + "Nora,Berg,nora@example.org,,,\n")

    assert list_people(event) == [("Nora", "Berg", "nora@example.org", None)]


def test_buyer_keeps_their_email_when_a_guest_has_none(event, owner_client):
    buyer = "Nora,Berg,nora@example.org,"
    content = f"{ORDER_HEADER}{buyer}Ivan,Petrov,\n{buyer}Nora,Berg,nora@example.org\n"

    confirm_import(owner_client, event, content)

    assert list_people(event) == [("Nora", "Berg", "nora@example.org", None)]


@pytest.mark.parametrize(
    "phone",
    [
        "020 7946 0018",
        "+44 (0)20 7946 0018",
        "0044 20 7946 0018",
        "442079460018",
        "2079460018.0",
        '"=""02079460018"""',
    ],
)
def test_phone_is_read_in_the_country_of_the_event(event, owner_client, phone):
    [row] = preview_import(owner_client, event, f"{HEADER}Ada,Lin,,{phone}\n")["rows"]

    assert row["contact"] == "+442079460018"


@pytest.mark.parametrize("email", ["Ada Lin <ada@example.org>", "mailto:ADA@example.org"])
def test_email_is_taken_out_of_its_wrapping(event, owner_client, email):
    [row] = preview_import(owner_client, event, f"{HEADER}Ada,Lin,{email},\n")["rows"]

    assert row["contact"] == "ada@example.org"


@pytest.mark.parametrize(
    ("cells", "expected_reason", "expected_value"),
    [
        (",Lin,ada@example.org,,", "missing_name", ""),
        ("Ada,Lin,,,", "missing_contact", ""),
        ("Ada,Lin,ada@example,020 7946 0018,", "invalid_email", "ada@example"),
        ("Ada,Lin,ada@example.org,call me,", "invalid_phone", "call me"),
        ("Ada,Lin,,55 12,", "short_phone", "55 12"),
        ("Ada,Lin,,4.47946E+11,", "rounded_phone", "4.47946E+11"),
        ("Ada,Lin,ada@example.org,,Refunded", "cancelled", "Refunded"),
        ("A" * 101 + ",Lin,ada@example.org,,", "long_text", "A" * 80 + "…"),
    ],
)
def test_invalid_row_names_its_reason(event, owner_client, cells, expected_reason, expected_value):
    content = f"First name,Last name,Email,Phone,Status\n{cells}\n"

    [row] = preview_import(owner_client, event, content)["rows"]

    assert row["outcome"] == "invalid"
    assert (row["reason"], row["value"]) == (expected_reason, expected_value)


def test_local_phone_needs_a_country_code_when_the_event_has_no_country():
    event = create_event(country_code=None)
    content = HEADER + "Ada,Lin,,020 7946 0018\nBen,Ruiz,,0044 20 7946 0019\n"

    result = preview_import(create_client(event.owner), event, content)

    assert [row["reason"] for row in result["rows"]] == ["local_phone", None]


def test_repeated_email_names_the_first_row(event, owner_client):
    content = HEADER + "Ada,Lin,ada@example.org,\nAda,Lin,ADA@example.org,\n"

    row = preview_import(owner_client, event, content)["rows"][1]

    assert (row["outcome"], row["reason"], row["value"]) == ("duplicate", "repeated_email", "2")


def test_row_without_an_email_is_a_duplicate_when_its_phone_matches(event, owner_client):
    create_attendee(event, phone="+442079460018")

    [row] = preview_import(owner_client, event, HEADER + "Ada,Lin,,020 7946 0018\n")["rows"]

    assert row["reason"] == "known_phone"


def test_one_phone_written_in_two_ways_is_a_duplicate(event, owner_client):
    content = HEADER + "Eli,Stone,,020 7946 0019\nEli,Stone,,+44 20 7946 0019\n"

    assert preview_import(owner_client, event, content)["rows"][1]["reason"] == "repeated_phone"


def test_people_with_their_own_emails_may_share_a_phone(event, owner_client):
    content = HEADER + "Ada,,ada@example.org,020 7946 0018\nBen,,ben@example.org,020 7946 0018\n"

    assert get_counts(preview_import(owner_client, event, content)) == (2, 0, 0)


def test_invalid_row_does_not_make_a_later_row_a_duplicate(event, owner_client):
    content = HEADER + ",Lin,ada@example.org,\nAda,Lin,ada@example.org,\n"

    assert get_counts(preview_import(owner_client, event, content)) == (1, 0, 1)


def test_deleted_attendee_can_be_imported_again(event, owner_client):
    create_attendee(event, email="ada@example.org", deleted_at=event.created_at)

    result = preview_import(owner_client, event, HEADER + "Ada,Lin,ada@example.org,\n")

    assert get_counts(result) == (1, 0, 0)


def test_skipped_rows_import_once_corrected(event, owner_client):
    content = HEADER + "Ada,Lin,ada@example.org,\nBen,Ruiz,ben@example,\n"
    skipped_file = confirm_import(owner_client, event, content)["skippedFile"]
    skipped_text = base64.b64decode(skipped_file["contentBase64"]).decode("utf-8-sig")

    result = confirm_import(owner_client, event, skipped_text.replace("@example", "@example.org"))

    assert (
        skipped_text.splitlines()[1] == "Ben,Ruiz,ben@example,,3,The email is not an email address"
    )
    assert result["createdCount"] == 1

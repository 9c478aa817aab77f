import io
import zipfile
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.factories import create_client, create_event
from tests.imports.support import (
    HEADER,
    build_guest_list,
    confirm_import,
    get_counts,
    list_people,
    post_import,
    preview_import,
)
from turnout.core.errors import ServiceError
from turnout.imports.tables import MAX_FILE_BYTES, read_table

EXPORTS = sorted(Path(__file__).with_name("exports").glob("*.csv"))
ACCENTED_LIST = HEADER + (
    "Jürgen,Weiß,juergen@example.org,\nJosé,Núñez,jose@example.org,\nZoë,O’Brien,zoe@example.org,\n"
)
ACCENTED_NAMES = ["Jürgen Weiß", "José Núñez", "Zoë O’Brien"]


@pytest.fixture
def read_names(event, owner_client):
    def read(content):
        rows = preview_import(owner_client, event, content)["rows"]
        return [row["name"] if row["outcome"] == "valid" else row["reason"] for row in rows]

    return read


@pytest.mark.parametrize("path", EXPORTS, ids=lambda path: path.stem)
def test_export_of_another_product_needs_no_editing(path):
    event = create_event(country_code="US")

    result = confirm_import(create_client(event.owner), event, path.read_bytes())

    assert list_people(event) == [
        ("Ines", "Duarte", "ines@example.org", "+14155550141"),
        ("Marek", "Novak", "marek@example.org", None),
    ]
    assert {row["reason"] for row in result["rows"]} <= {None, "cancelled"}


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_encoding_is_detected(read_names, encoding):
    assert read_names(ACCENTED_LIST.encode(encoding)) == ACCENTED_NAMES


def test_accent_at_the_end_of_a_long_ascii_file_is_read(read_names):
    content = build_guest_list(7000) + "José,Núñez,jose@example.org,\n"

    assert read_names(content)[-1] == "José Núñez"


def test_non_latin_names_are_read_from_excel_unicode_text(read_names):
    content = "Name\tEmail\r\n王小明\twang@example.org\r\nHằng Nguyễn\thang@example.org\r\n"

    assert read_names(content.encode("utf-16")) == ["王小明", "Hằng Nguyễn"]


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_delimiter_is_detected(read_names, delimiter):
    assert read_names(ACCENTED_LIST.replace(",", delimiter)) == ACCENTED_NAMES


def test_german_excel_file_is_read():
    event = create_event(country_code="DE")
    content = "Vorname;Nachname;E-Mail;Telefon\r\nJörg;Weiß;;030 23125 004\r\n;;;\r\n"

    confirm_import(create_client(event.owner), event, content.encode("cp1252"))

    assert list_people(event) == [("Jörg", "Weiß", None, "+493023125004")]


def test_commas_in_cells_do_not_hide_the_semicolon_delimiter(read_names):
    content = "Name;Email;Firma\nRuiz, Ben;ben@example.org;Atlas, Orbit, Kite, S.L.\n"

    assert read_names(content) == ["Ben Ruiz"]


@pytest.mark.parametrize("line_end", ["\r\n", "\r", "\r\r\n"])
def test_any_line_end_is_read(read_names, line_end):
    assert read_names(ACCENTED_LIST.replace("\n", line_end)) == ACCENTED_NAMES


@pytest.mark.parametrize("title", ["Guest list\n\n", "sep=,\n", "Contact,maya@example.org\n,,,\n"])
def test_title_rows_are_ignored(read_names, title):
    assert read_names(title + ACCENTED_LIST) == ACCENTED_NAMES


def test_blank_rows_are_not_counted(read_names):
    assert read_names(ACCENTED_LIST.replace("\n", "\n\n, ,,\n")) == ACCENTED_NAMES


def test_header_repeated_among_the_rows_is_not_counted(read_names):
    assert read_names(ACCENTED_LIST + HEADER) == ACCENTED_NAMES


def test_short_row_is_read(read_names):
    assert read_names(HEADER + "Ada,Lin,ada@example.org\n") == ["Ada Lin"]


def test_stray_and_invisible_spaces_are_removed(event, owner_client):
    content = ' FIRST  NAME , last_name ,E-mail \n Ada\u00a0, "Lin, Jr." , \u200bAda@Example.org \n'

    confirm_import(owner_client, event, content)

    assert list_people(event) == [("Ada", "Lin, Jr.", "ada@example.org", None)]


@pytest.mark.parametrize("row", ["Ada,Lin,ada@example.org", "ada@example.org,Ada Lin"])
def test_file_without_a_header_keeps_its_first_row(read_names, row):
    assert read_names(row) == ["Ada Lin"]


def test_row_numbers_match_a_spreadsheet(event, owner_client):
    content = "Guests\n" + HEADER + '\n"Ada\nMae",Lin,ada@example.org\nTom,Adeyemi\n'

    result = preview_import(owner_client, event, content)

    assert result["headerRowNumber"] == 2
    assert [row["number"] for row in result["rows"]] == [4, 5]


def test_file_at_the_row_limit_is_read(event, owner_client):
    result = preview_import(owner_client, event, build_guest_list(10_000))

    assert get_counts(result) == (10_000, 0, 0)


def build_workbook():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("xl/workbook.xml", "<workbook/>")
    return output.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: "", "import_empty"),
        (lambda: "\ufeff\n,,\n", "import_empty"),
        (lambda: HEADER, "import_empty"),
        (lambda: build_guest_list(10_001), "import_too_many_rows"),
        (lambda: "a" * (MAX_FILE_BYTES + 1), "import_too_large"),
        (lambda: "a," * 501, "import_too_many_columns"),
        (lambda: HEADER + "a" * 200_000, "import_long_cell"),
        (build_workbook, "import_not_csv"),
        (lambda: bytes.fromhex("d0cf11e0a1b11ae1") + bytes(500), "import_not_csv"),
        (lambda: "%PDF-1.7\n1 0 obj\n", "import_pdf"),
    ],
)
def test_unusable_file_is_refused(event, owner_client, build_content, expected_code):
    response = post_import(owner_client, event, build_content(), dryRun=False)

    assert response.json()["code"] == expected_code
    assert not event.attendees.exists()


@pytest.mark.parametrize(
    "following_rows",
    ["", "\n", "\nEli,Stone,eli@example.org\n", '\n"Eli",Stone,eli@example.org\n', "\na" * 70_000],
    ids=["end", "line end", "plain row", "quoted row", "long file"],
)
def test_unclosed_quote_is_refused_with_its_row(event, owner_client, following_rows):
    content = HEADER + 'Ada,Lin,ada@example.org\n"Ben,Ruiz,ben@example.org' + following_rows

    error = post_import(owner_client, event, content).json()

    assert (error["code"], error["details"]) == ("import_unclosed_quote", {"rowNumber": 3})


def test_content_that_is_not_base64_is_refused(event, owner_client):
    response = post_import(owner_client, event, "", contentBase64="näme,email")

    assert response.json()["details"]["fields"][0]["field"] == "contentBase64"


@given(st.binary(max_size=200) | st.text('a@.,;"\t\r\n é\0', max_size=60).map(str.encode))
def test_any_content_gives_a_rectangular_table_or_a_refusal(content):
    try:
        table = read_table(content)
    except ServiceError as error:
        assert error.code.startswith("import_")  # noqa: PT017
    else:
        assert {len(row.cells) for row in table.rows} == {len(table.header)}

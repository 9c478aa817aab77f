"""Files that the app hands to the share sheet."""

import base64
import csv
import io
from collections.abc import Iterable, Sequence

from django.utils.text import slugify
from rest_framework import serializers

from turnout.core.serializers import Serializer

# A spreadsheet evaluates a cell that starts with one of these characters.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


class FileSerializer(Serializer):
    file_name = serializers.CharField()
    mime_type = serializers.CharField()
    content_base64 = serializers.CharField()


def escape_cell(value: object) -> object:
    """Prefix text that a spreadsheet would evaluate with an apostrophe. Numbers stay numbers."""
    is_formula = isinstance(value, str) and value.lstrip("'").startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def unescape_cell(text: str) -> str:
    """Reverse `escape_cell`, so that an export imports back unchanged."""
    is_escaped = text.startswith("'") and text.lstrip("'").startswith(FORMULA_PREFIXES)
    return text[1:] if is_escaped else text


def render_csv(*, header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return UTF-8 with a BOM, without which Excel assumes a legacy encoding."""
    output = io.StringIO()
    csv.writer(output).writerows(map(escape_cell, row) for row in [header, *rows])
    return output.getvalue().encode("utf-8-sig")


def build_csv_name(title: str) -> str:
    return f"{slugify(title.removesuffix('.csv'), allow_unicode=True)[:80] or 'export'}.csv"


def build_csv_file(
    *, file_name: str, header: Sequence[str], rows: Iterable[Sequence[object]]
) -> dict[str, str]:
    """Return the data of FileSerializer. `file_name` may be any text, such as an event's name."""
    return {
        "file_name": build_csv_name(file_name),
        "mime_type": "text/csv",
        "content_base64": base64.b64encode(render_csv(header=header, rows=rows)).decode(),
    }

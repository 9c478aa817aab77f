from pathlib import PurePosixPath
from typing import NamedTuple

ZIP_SIGNATURE = b"PK\x03\x04"
OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument"


class FileType(NamedTuple):
    label: str
    mime_type: str
    # The bytes with which every file of this type starts.
    signature: bytes


FILE_TYPES_BY_SUFFIX = {
    ".pdf": FileType("PDF", "application/pdf", b"%PDF-"),
    ".pptx": FileType(
        "PowerPoint", f"{OFFICE_MIME_PREFIX}.presentationml.presentation", ZIP_SIGNATURE
    ),
    ".key": FileType("Keynote", "application/vnd.apple.keynote", ZIP_SIGNATURE),
    ".odp": FileType(
        "OpenDocument", "application/vnd.oasis.opendocument.presentation", ZIP_SIGNATURE
    ),
    ".docx": FileType("Word", f"{OFFICE_MIME_PREFIX}.wordprocessingml.document", ZIP_SIGNATURE),
    ".xlsx": FileType("Excel", f"{OFFICE_MIME_PREFIX}.spreadsheetml.sheet", ZIP_SIGNATURE),
}


def find_file_type(file_name: str) -> FileType | None:
    return FILE_TYPES_BY_SUFFIX.get(_get_suffix(file_name))


def get_file_type(file_name: str) -> FileType:
    """Return the type of a file whose upload was accepted."""
    return FILE_TYPES_BY_SUFFIX[_get_suffix(file_name)]


def _get_suffix(file_name: str) -> str:
    return PurePosixPath(file_name).suffix.lower()

import logging
import re

# Personal, signage and signed links all have a path segment longer than any word in a route.
SECRET_SEGMENT = re.compile(r"(?<=/)(?![0-9a-f]{8}-[0-9a-f-]{27}(?![\w:.-]))[\w:.%-]{22,}")
# PostgreSQL quotes the whole row, tokens and addresses included, when a constraint fails.
ROW_DETAIL = re.compile(r"^DETAIL: .*$", re.MULTILINE)
REPLACEMENT = "[redacted]"


class RedactingFormatter(logging.Formatter):
    """Keeps personal links and row values out of the logs."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return SECRET_SEGMENT.sub(REPLACEMENT, super().formatMessage(record))

    def format(self, record: logging.LogRecord) -> str:
        return ROW_DETAIL.sub(f"DETAIL: {REPLACEMENT}", super().format(record))

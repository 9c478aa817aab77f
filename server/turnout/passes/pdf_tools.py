"""Operations on finished PDFs."""

import io
import threading
from collections.abc import Iterable

import pypdfium2

POINTS_PER_INCH = 72

# PDFium is not thread-safe, even across documents.
_pdfium_lock = threading.Lock()


def rasterize_first_page(pdf: bytes, *, dots_per_inch: int) -> bytes:
    """Return the page as a PNG."""
    output = io.BytesIO()
    with _pdfium_lock, pypdfium2.PdfDocument(pdf) as document:
        bitmap = document[0].render(scale=dots_per_inch / POINTS_PER_INCH)
        bitmap.to_pil().save(output, "PNG", compress_level=1)
        bitmap.close()
    return output.getvalue()


def merge_pdfs(pdfs: Iterable[bytes]) -> bytes:
    output = io.BytesIO()
    with _pdfium_lock, pypdfium2.PdfDocument.new() as merged_document:
        for pdf in pdfs:
            with pypdfium2.PdfDocument(pdf) as document:
                merged_document.import_pages(document)
        merged_document.save(output)
    return output.getvalue()

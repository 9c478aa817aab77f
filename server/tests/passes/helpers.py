import pypdfium2
import zxingcpp

DOTS_PER_INCH = 200


def rasterize_pages(pdf):
    return [page.render(scale=DOTS_PER_INCH / 72).to_pil() for page in pypdfium2.PdfDocument(pdf)]


def read_qr_codes(pdf):
    """Return the QR codes of all pages, in page order."""
    return [code for image in rasterize_pages(pdf) for code in zxingcpp.read_barcodes(image)]


def read_text(pdf):
    return " ".join(pypdfium2.PdfDocument(pdf)[0].get_textpage().get_text_bounded().split())

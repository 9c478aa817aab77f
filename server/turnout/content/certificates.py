"""The certificate of attendance: one landscape A4 page. Coordinates are points from bottom left."""

import math
from datetime import timedelta
from io import BytesIO

from reportlab.graphics import renderPDF
from reportlab.graphics.shapes import Drawing
from reportlab.graphics.svgpath import SvgPath
from reportlab.lib.colors import HexColor, white
from reportlab.lib.pagesizes import A4, landscape
from reportlab.pdfgen.canvas import Canvas

from turnout.content.models import ContentItem
from turnout.content.selectors import get_certificate
from turnout.core.covers import get_cover
from turnout.events.models import AttendanceMode, Event
from turnout.passes.fonts import draw_text, draw_text_block, fit_text, open_pdf

PAGE_WIDTH, PAGE_HEIGHT = landscape(A4)
# Printers cannot print up to the edge of the sheet.
MARGIN = 24
CORNER_RADIUS = 18
COVER_WIDTH, COVER_HEIGHT = 360, 200
BANNER_HEIGHT = 176
BANNER_BOTTOM = PAGE_HEIGHT - MARGIN - BANNER_HEIGHT
TEXT_LEFT = 76
TEXT_WIDTH = PAGE_WIDTH - 2 * TEXT_LEFT
SIGNATURE_WIDTH = 280
SEAL_RADIUS = 40
SEAL_POINT_COUNT = 24

TEXT_COLOR = HexColor("#1F1F1F")
SECONDARY_COLOR = HexColor("#666666")
RULE_COLOR = HexColor("#D9D9D9")


def render_certificate(*, event: Event, name: str, mode: AttendanceMode) -> bytes:
    certificate = get_certificate(event)
    output = BytesIO()
    title = f"{certificate.title}: {name}"
    with open_pdf(output, page_size=(PAGE_WIDTH, PAGE_HEIGHT), title=title) as canvas:
        _draw_frame(canvas, event)
        _draw_title(canvas, certificate.title)
        _draw_statement(canvas, event=event, name=name, mode=mode)
        _draw_signature(canvas, event=event, certificate=certificate)
        _draw_seal(canvas, event)
    return output.getvalue()


def format_event_dates(event: Event) -> str:
    first_day = event.starts_at.astimezone(event.zone).date()
    # An event that ends at midnight does not extend into the next day.
    last_day = (event.ends_at - timedelta(microseconds=1)).astimezone(event.zone).date()
    return " to ".join(f"{day.day} {day:%B %Y}" for day in sorted({first_day, last_day}))


def _draw_frame(canvas: Canvas, event: Event) -> None:
    """Draw the border, and the event's cover artwork across its top."""
    cover = get_cover(event.id)
    frame = canvas.beginPath()
    frame.roundRect(
        MARGIN, MARGIN, PAGE_WIDTH - 2 * MARGIN, PAGE_HEIGHT - 2 * MARGIN, CORNER_RADIUS
    )
    canvas.setStrokeColor(RULE_COLOR)
    canvas.drawPath(frame)

    banner = canvas.beginPath()
    banner.rect(0, BANNER_BOTTOM, PAGE_WIDTH, BANNER_HEIGHT)
    canvas.saveState()
    canvas.clipPath(frame, stroke=0)
    canvas.clipPath(banner, stroke=0)
    gradient = [HexColor(cover["from"]), HexColor(cover["to"])]
    canvas.linearGradient(0, BANNER_BOTTOM, PAGE_WIDTH, PAGE_HEIGHT, gradient)

    artwork = Drawing(COVER_WIDTH, COVER_HEIGHT)
    ink = HexColor(cover["ink"])
    for shape in cover["shapes"]:
        artwork.add(
            SvgPath(shape["d"], fillColor=ink, fillOpacity=shape["opacity"], strokeColor=None)
        )
    # The artwork's y axis points down.
    canvas.translate(PAGE_WIDTH - MARGIN - COVER_WIDTH, PAGE_HEIGHT - MARGIN)
    canvas.scale(1, -1)
    renderPDF.draw(artwork, canvas, 0, 0)
    canvas.restoreState()


def _draw_title(canvas: Canvas, title: str) -> None:
    block = fit_text(title, width=500, height=104, max_size=38, is_bold=True)
    canvas.setFillColor(white)
    draw_text_block(canvas, block, x=TEXT_LEFT, top=BANNER_BOTTOM + 32 + block.height)


def _draw_statement(canvas: Canvas, *, event: Event, name: str, mode: AttendanceMode) -> None:
    place = event.venue_name if mode == AttendanceMode.IN_PERSON else "Online"
    details = " · ".join(filter(None, [format_event_dates(event), place]))
    top = BANNER_BOTTOM - 36
    for text, color, max_size, max_height, gap in [
        ("This certifies that", SECONDARY_COLOR, 15, 20, 4),
        (name, TEXT_COLOR, 48, 66, 14),
        ("attended", SECONDARY_COLOR, 15, 20, 4),
        (event.name, HexColor(get_cover(event.id)["from"]), 26, 54, 6),
        (details, SECONDARY_COLOR, 15, 32, 0),
    ]:
        is_bold = color != SECONDARY_COLOR
        block = fit_text(
            text, width=TEXT_WIDTH, height=max_height, max_size=max_size, is_bold=is_bold
        )
        canvas.setFillColor(color)
        draw_text_block(canvas, block, x=TEXT_LEFT, top=top)
        top -= block.height + gap


def _draw_signature(canvas: Canvas, *, event: Event, certificate: ContentItem) -> None:
    signer_name = certificate.signer_name or event.owner.display_name
    if not signer_name:
        return
    canvas.line(TEXT_LEFT, 108, TEXT_LEFT + SIGNATURE_WIDTH, 108)
    name_block = fit_text(signer_name, width=TEXT_WIDTH * 0.8, height=18, max_size=14, is_bold=True)
    canvas.setFillColor(TEXT_COLOR)
    draw_text_block(canvas, name_block, x=TEXT_LEFT, top=98)
    role = certificate.signer_role or "Organizer"
    role_block = fit_text(role, width=TEXT_WIDTH * 0.8, height=16, max_size=12)
    canvas.setFillColor(SECONDARY_COLOR)
    draw_text_block(canvas, role_block, x=TEXT_LEFT, top=79)


def _draw_seal(canvas: Canvas, event: Event) -> None:
    """Draw a scalloped disc with a check mark and the event's year."""
    cover = get_cover(event.id)
    canvas.saveState()
    canvas.translate(TEXT_LEFT + TEXT_WIDTH - SEAL_RADIUS, 94)
    canvas.setFillColor(HexColor(cover["to"]))
    canvas.circle(0, 0, SEAL_RADIUS, stroke=0, fill=1)
    for index in range(SEAL_POINT_COUNT):
        angle = math.tau * index / SEAL_POINT_COUNT
        x, y = math.cos(angle) * (SEAL_RADIUS - 2), math.sin(angle) * (SEAL_RADIUS - 2)
        canvas.circle(x, y, 5.5, stroke=0, fill=1)
    canvas.setStrokeColor(HexColor(cover["ink"]))
    canvas.circle(0, 0, SEAL_RADIUS - 7)

    canvas.setStrokeColor(white)
    canvas.setLineWidth(4.5)
    canvas.setLineCap(1)
    canvas.lines([(-12, 8, -4, 0), (-4, 0, 12, 16)])
    canvas.setFillColor(white)
    year = str(event.starts_at.astimezone(event.zone).year)
    draw_text(canvas, year, x=0, y=-19, size=11, is_bold=True, alignment="center")
    canvas.restoreState()

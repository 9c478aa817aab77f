"""The artwork of one badge. Lengths are points from the lower left corner of the face."""

from itertools import groupby
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor, black, white
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from turnout.attendees.models import Attendee
from turnout.core.covers import get_cover
from turnout.core.qr_codes import create_qr_code
from turnout.events.formatting import format_event_schedule
from turnout.events.models import Event
from turnout.passes.fonts import draw_text_block, fit_text, measure_text

TEXT_COLOR = HexColor("#1F1F1F")
SECONDARY_COLOR = HexColor("#555555")
MARGIN = 16
# Without the quiet zone, which adds 3.6 mm on each side.
QR_CODE_SIZE = 26 * mm
QR_CLEARANCE = 4 * mm
PILL_HEIGHT = 24
PILL_PADDING = 11


class Paragraph(NamedTuple):
    text: str
    max_size: float
    max_height: float
    color: Color
    is_bold: bool = False


def draw_landscape_face(
    canvas: Canvas, attendee: Attendee, *, width: float, height: float, is_monochrome: bool
) -> None:
    """The event on top, the name at full width below it, then the ticket type and the QR code."""
    event = attendee.event
    text_width = width - 2 * MARGIN
    margin = QR_CLEARANCE if is_monochrome else MARGIN - 2
    header_bottom = height - (26 if is_monochrome else 44)
    if is_monochrome:
        canvas.setLineWidth(1)
        canvas.line(MARGIN, header_bottom, width - MARGIN, header_bottom)
    else:
        _draw_cover(canvas, event, bottom=header_bottom, width=width, height=height - header_bottom)
    title_height = height - header_bottom - 10
    title = fit_text(event.name, width=text_width, height=title_height, max_size=13, is_bold=True)
    canvas.setFillColor(black if is_monochrome else white)
    draw_text_block(
        canvas, title, x=MARGIN, top=header_bottom + 3 + (title_height + title.height) / 2
    )

    name_bottom = margin + QR_CODE_SIZE + QR_CLEARANCE
    name_height = header_bottom - 5 - name_bottom
    name = fit_text(
        attendee.full_name, width=text_width, height=name_height, max_size=34, is_bold=True
    )
    name_top = name_bottom + (name_height + name.height) / 2
    canvas.setFillColor(black if is_monochrome else TEXT_COLOR)
    draw_text_block(canvas, name, x=MARGIN, top=name_top)

    qr_left = width - MARGIN - QR_CODE_SIZE
    column_width = qr_left - QR_CLEARANCE - MARGIN
    company = fit_text(attendee.company or "", width=column_width, height=52, max_size=15)
    canvas.setFillColor(black if is_monochrome else SECONDARY_COLOR)
    draw_text_block(canvas, company, x=MARGIN, top=name_bottom - 1)
    pill_color = black if is_monochrome else _get_event_color(event)
    _draw_pill(
        canvas, attendee.ticket_type.name, y=margin, max_width=column_width, color=pill_color
    )
    _draw_qr_code(canvas, attendee.qr_payload, x=qr_left, y=margin)


def draw_portrait_face(canvas: Canvas, attendee: Attendee, *, width: float, height: float) -> None:
    """A centred column: the event, the name and company, the QR code and the ticket type."""
    event = attendee.event
    center, text_width = width / 2, width - 3 * MARGIN
    header_height, band_height = 104, 50
    header_bottom = height - header_height
    _draw_cover(canvas, event, bottom=header_bottom, width=width, height=header_height)
    # The top of the header stays free for a lanyard slot.
    draw_stack(
        canvas,
        [
            Paragraph(event.name, max_size=19, max_height=48, color=white, is_bold=True),
            Paragraph(format_event_schedule(event), max_size=9.5, max_height=13, color=white),
        ],
        x=center,
        middle=header_bottom + 44,
        width=text_width,
    )

    qr_bottom = band_height + 20
    name_bottom = qr_bottom + QR_CODE_SIZE + QR_CLEARANCE
    name_height = header_bottom - name_bottom - 56
    draw_stack(
        canvas,
        [
            Paragraph(
                attendee.full_name,
                max_size=40,
                max_height=name_height,
                color=TEXT_COLOR,
                is_bold=True,
            ),
            Paragraph(attendee.company or "", max_size=17, max_height=42, color=SECONDARY_COLOR),
        ],
        x=center,
        middle=(header_bottom + name_bottom) / 2,
        width=text_width,
    )
    _draw_qr_code(canvas, attendee.qr_payload, x=center - QR_CODE_SIZE / 2, y=qr_bottom)

    canvas.setFillColor(_get_event_color(event))
    canvas.rect(0, 0, width, band_height, stroke=0, fill=1)
    ticket_type = Paragraph(
        attendee.ticket_type.name, max_size=18, max_height=30, color=white, is_bold=True
    )
    draw_stack(canvas, [ticket_type], x=center, middle=band_height / 2 + 1, width=text_width)


def draw_stack(
    canvas: Canvas,
    paragraphs: list[Paragraph],
    *,
    x: float,
    middle: float,
    width: float,
    gap: float = 3,
) -> None:
    """Draw the paragraphs one below the other, centred on (`x`, `middle`)."""
    blocks = [
        fit_text(
            item.text,
            width=width,
            height=item.max_height,
            max_size=item.max_size,
            is_bold=item.is_bold,
        )
        for item in paragraphs
    ]
    top = middle + (sum(block.height for block in blocks) + gap * (len(blocks) - 1)) / 2
    for paragraph, block in zip(paragraphs, blocks, strict=True):
        canvas.setFillColor(paragraph.color)
        draw_text_block(canvas, block, x=x, top=top, alignment="center")
        top -= block.height + gap


def _get_event_color(event: Event) -> Color:
    return HexColor(get_cover(event.id)["from"])


def _draw_cover(
    canvas: Canvas, event: Event, *, bottom: float, width: float, height: float
) -> None:
    """Fill a band with the colours of the event's cover."""
    cover = get_cover(event.id)
    canvas.saveState()
    band = canvas.beginPath()
    band.rect(0, bottom, width, height)
    canvas.setFillColor(HexColor(cover["from"]))
    canvas.clipPath(band, stroke=0, fill=1)
    for radius_ratio, opacity in ((0.5, 0.3), (0.34, 0.45), (0.18, 1)):
        canvas.setFillColor(HexColor(cover["to"]), alpha=opacity)
        canvas.circle(width * 0.94, bottom + height, width * radius_ratio, stroke=0, fill=1)
    canvas.restoreState()


def _draw_pill(canvas: Canvas, text: str, *, y: float, max_width: float, color: Color) -> None:
    text_width = max_width - 2 * PILL_PADDING
    block = fit_text(text, width=text_width, height=PILL_HEIGHT - 4, max_size=12, is_bold=True)
    line_widths = [measure_text(line, size=block.size, is_bold=True) for line in block.lines]
    width = max(line_widths, default=0) + 2 * PILL_PADDING
    canvas.setFillColor(color)
    canvas.roundRect(MARGIN, y, width, PILL_HEIGHT, PILL_HEIGHT / 2, stroke=0, fill=1)
    canvas.setFillColor(white)
    draw_text_block(
        canvas, block, x=MARGIN + PILL_PADDING, top=y + (PILL_HEIGHT + block.height) / 2
    )


def _draw_qr_code(canvas: Canvas, payload: str, *, x: float, y: float) -> None:
    """Draw vector modules. The caller keeps QR_CLEARANCE free around them as the quiet zone."""
    matrix = create_qr_code(payload).matrix
    module_size = QR_CODE_SIZE / len(matrix)
    rectangles = []
    for row_index, row in enumerate(matrix):
        column_index = 0
        for is_dark, modules in groupby(row):
            run_length = len(list(modules))
            if is_dark:
                rectangles.append(f"{column_index} {row_index} {run_length} 1 re")
            column_index += run_length
    canvas.saveState()
    canvas.transform(module_size, 0, 0, -module_size, x, y + QR_CODE_SIZE)
    canvas.setFillColor(black)
    # Literal operators skip the number formatting of `rect`, which would dominate a large batch.
    canvas.addLiteral(" ".join([*rectangles, "f"]))
    canvas.restoreState()

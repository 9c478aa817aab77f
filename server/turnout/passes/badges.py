"""Badge PDFs: one badge per page, or the fold-in-four sheet for printing at home."""

import io
from collections.abc import Iterable

from reportlab.lib import pagesizes
from reportlab.lib.colors import HexColor
from reportlab.lib.units import inch, mm
from reportlab.pdfgen.canvas import Canvas

from turnout.attendees.models import Attendee
from turnout.events.formatting import format_event_schedule, format_venue
from turnout.passes.badge_faces import (
    SECONDARY_COLOR,
    TEXT_COLOR,
    Paragraph,
    draw_landscape_face,
    draw_portrait_face,
    draw_stack,
)
from turnout.passes.fonts import open_pdf
from turnout.passes.models import BadgeSize

PAGE_SIZES: dict[str, tuple[float, float]] = {
    BadgeSize.CARD: (4 * inch, 3 * inch),
    BadgeSize.A6: pagesizes.A6,
    BadgeSize.LABEL: (100 * mm, 62 * mm),
}
PAPER_SIZES: dict[str, tuple[float, float]] = {"a4": pagesizes.A4, "letter": pagesizes.LETTER}
FOLD_LINE_COLOR = HexColor("#8F8F8F")
FOLDING_STEPS = (
    "1. Fold this lower half backward along the dashed line.",
    "2. Fold again down the middle, so that your name shows on both sides.",
    "3. Show either QR code at the door.",
)


def has_badge(attendee: Attendee) -> bool:
    return not (attendee.is_cancelled or attendee.ticket_type.is_virtual)


def render_badges(attendees: Iterable[Attendee], *, size: str) -> bytes:
    output = io.BytesIO()
    width, height = PAGE_SIZES[size]
    with open_pdf(output, page_size=(width, height), title="Badge") as canvas:
        for attendee in attendees:
            if size == BadgeSize.A6:
                draw_portrait_face(canvas, attendee, width=width, height=height)
            else:
                # A thermal label printer has no colour.
                is_monochrome = size == BadgeSize.LABEL
                draw_landscape_face(
                    canvas, attendee, width=width, height=height, is_monochrome=is_monochrome
                )
            canvas.showPage()
    return output.getvalue()


def render_home_print_sheet(attendee: Attendee, *, paper: str) -> bytes:
    output = io.BytesIO()
    width, height = PAPER_SIZES[paper]
    with open_pdf(output, page_size=(width, height), title="Badge") as canvas:
        for left in (0, width / 2):
            canvas.saveState()
            canvas.translate(left, height / 2)
            draw_portrait_face(canvas, attendee, width=width / 2, height=height / 2)
            canvas.restoreState()
        canvas.setStrokeColor(FOLD_LINE_COLOR)
        canvas.setLineWidth(0.6)
        canvas.setDash(4, 4)
        canvas.lines([(0, height / 2, width, height / 2), (width / 2, 0, width / 2, height)])

        event = attendee.event
        details = [event.name, format_event_schedule(event), format_venue(event)]
        panel = {"middle": height / 4, "width": width / 2 - 80}
        _draw_panel(canvas, "How to fold your badge", FOLDING_STEPS, x=width / 4, **panel)
        _draw_panel(canvas, "Your event", details, x=width * 3 / 4, **panel)
    return output.getvalue()


def _draw_panel(
    canvas: Canvas, title: str, texts: Iterable[str], *, x: float, middle: float, width: float
) -> None:
    paragraphs = [
        Paragraph(title, max_size=16, max_height=24, color=TEXT_COLOR, is_bold=True),
        *(Paragraph(text, max_size=11, max_height=70, color=SECONDARY_COLOR) for text in texts),
    ]
    draw_stack(canvas, paragraphs, x=x, middle=middle, width=width, gap=10)

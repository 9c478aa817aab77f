"""Draws text in many scripts into a PDF, with the Noto fonts in `font_files`.

with open_pdf(output, page_size=A4, title="Certificate") as canvas:
    block = fit_text(name, width=400, height=90, max_size=36, is_bold=True)
    draw_text_block(canvas, block, x=297, top=600, alignment="center")
"""

import threading
import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache, lru_cache
from pathlib import Path
from typing import IO, Literal, NamedTuple

from reportlab.lib.abag import ABag
from reportlab.pdfbase import pdfmetrics, ttfonts
from reportlab.pdfgen.canvas import Canvas

from turnout.passes.text_runs import TextRun, split_into_runs

FONT_DIRECTORY = Path(__file__).with_name("font_files")
SHAPED_SCRIPTS = ("Arabic", "Hebrew", "Devanagari", "Bengali", "Tamil", "Thai")
SCRIPTS = ("", *SHAPED_SCRIPTS, "Armenian", "Georgian")
# These files are large, so they come in one weight and load last.
CJK_FONT_NAMES = ("NotoSansSC-Medium", "NotoSansKR-Medium")
# ReportLab's default adds `dlig`, which puts vowel marks on some Arabic names.
SHAPING_FEATURES = {"kern": True, "liga": True}

LINE_HEIGHT = 1.22
BASELINE_OFFSET = 0.97
MIN_FONT_SIZE = 5
MIN_UNBROKEN_FONT_SIZE = 8
SHRINK_FACTOR = 0.94
REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"

Alignment = Literal["left", "center", "right"]

# ReportLab's fonts are process-wide and not thread-safe.
_font_lock = threading.RLock()


class TextBlock(NamedTuple):
    lines: list[str]
    size: float
    is_bold: bool

    @property
    def height(self) -> float:
        return len(self.lines) * self.size * LINE_HEIGHT


class ShapedRun(NamedTuple):
    glyphs: str
    font_name: str
    # The width at a font size of 1.
    width: float


@contextmanager
def open_pdf(output: IO[bytes], *, page_size: tuple[float, float], title: str) -> Iterator[Canvas]:
    """Yield a canvas and save it to `output`. Call this module's functions only inside it."""
    with _font_lock:
        canvas = Canvas(output, pagesize=page_size)
        canvas.setTitle(title)
        canvas.setCreator("Turnout")
        yield canvas
        canvas.save()


def measure_text(text: str, *, size: float, is_bold: bool = False) -> float:
    return size * sum(run.width for run in _shape_line(text, is_bold))


def draw_text(
    canvas: Canvas,
    text: str,
    *,
    x: float,
    y: float,
    size: float,
    is_bold: bool = False,
    alignment: Alignment = "left",
) -> None:
    """Draw one line on the baseline `y` in the canvas's fill colour, aligned at `x`."""
    width = measure_text(text, size=size, is_bold=is_bold)
    x -= {"left": 0, "center": width / 2, "right": width}[alignment]
    for run in _shape_line(text, is_bold):
        canvas.setFont(run.font_name, size)
        canvas.drawString(x, y, run.glyphs)
        x += run.width * size


def fit_text(
    text: str, *, width: float, height: float, max_size: float, is_bold: bool = False
) -> TextBlock:
    """Wrap `text` at the largest size that fits. Text that fails at MIN_FONT_SIZE is cut short."""
    size = max_size
    while True:
        # A word is broken only when shrinking it further would make it hard to read.
        can_break_words = size <= max(max_size / 3, MIN_UNBROKEN_FONT_SIZE)
        lines = _wrap_text(text, width / size, is_bold=is_bold, can_break_words=can_break_words)
        max_line_count = int(height / (size * LINE_HEIGHT))
        is_too_wide = any(measure_text(line, size=size, is_bold=is_bold) > width for line in lines)
        if len(lines) <= max_line_count and not is_too_wide:
            return TextBlock(lines, size, is_bold)
        if size <= MIN_FONT_SIZE:
            *kept_lines, last_line = lines[: max(max_line_count, 1)]
            return TextBlock([*kept_lines, f"{last_line[:-2]}…"], size, is_bold)
        size *= SHRINK_FACTOR


def draw_text_block(
    canvas: Canvas, block: TextBlock, *, x: float, top: float, alignment: Alignment = "left"
) -> None:
    for index, line in enumerate(block.lines):
        y = top - block.size * (index * LINE_HEIGHT + BASELINE_OFFSET)
        draw_text(
            canvas, line, x=x, y=y, size=block.size, is_bold=block.is_bold, alignment=alignment
        )


def _wrap_text(text: str, max_width: float, *, is_bold: bool, can_break_words: bool) -> list[str]:
    """Fill lines greedily. `max_width` is the line's width at a font size of 1."""

    def is_fitting(line: str) -> bool:
        return measure_text(line, size=1, is_bold=is_bold) <= max_width

    lines: list[str] = []
    for word in text.split():
        # Chinese and Japanese have no spaces and break anywhere.
        is_breakable = can_break_words or unicodedata.east_asian_width(word[0]) == "W"
        if lines and is_fitting(f"{lines[-1]} {word}"):
            lines[-1] += f" {word}"
        elif is_fitting(word) or not is_breakable:
            lines.append(word)
        else:
            lines.append(word[0])
            for character in word[1:]:
                is_mark = unicodedata.category(character).startswith("M")
                if is_mark or is_fitting(lines[-1] + character):
                    lines[-1] += character
                else:
                    lines.append(character)
    return lines


@lru_cache(maxsize=4096)
def _shape_line(text: str, is_bold: bool) -> list[ShapedRun]:
    drawable_text = "".join(map(_replace_missing_glyph, unicodedata.normalize("NFC", text)))
    runs = split_into_runs(drawable_text, lambda character: _find_font(character, is_bold) or "")
    return [_shape_run(run) for run in runs]


def _replace_missing_glyph(character: str) -> str:
    """Mark a letter that no font has. Drop other such characters, emoji for example."""
    if _find_font(character, False) and unicodedata.category(character) != "Cc":
        return character
    return REPLACEMENT_CHARACTER if character.isalpha() else ""


def _shape_run(run: TextRun) -> ShapedRun:
    width = pdfmetrics.stringWidth(run.text, run.font_name, 1)
    has_shaped_script = any(script in run.font_name for script in SHAPED_SCRIPTS)
    # Shaping would reverse Arabic digits, which run left to right.
    if not has_shaped_script or run.text.isdigit():
        return ShapedRun(run.text, run.font_name, width)
    fragment = (ABag(fontName=run.font_name, fontSize=1), run.text)
    width, (_, glyphs) = ttfonts.shapeFragWord([width, fragment], features=SHAPING_FEATURES)
    return ShapedRun(glyphs, run.font_name, width)


@lru_cache(maxsize=4096)
def _find_font(character: str, is_bold: bool) -> str | None:
    # Shaping stores unnamed glyphs in the private use area, where users' text must not reach.
    if unicodedata.category(character) == "Co":
        return None
    weight = "Bold" if is_bold else "Regular"
    font_names = [*(f"NotoSans{script}-{weight}" for script in SCRIPTS), *CJK_FONT_NAMES]
    return next(
        (name for name in font_names if ord(character) in _load_font(name).face.charToGlyph), None
    )


@cache
def _load_font(name: str) -> ttfonts.TTFont:
    font = ttfonts.TTFont(name, FONT_DIRECTORY / f"{name}.ttf")
    pdfmetrics.registerFont(font)
    return font

import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.passes.helpers import read_text
from turnout.passes.fonts import draw_text_block, fit_text, measure_text, open_pdf
from turnout.passes.text_runs import split_into_runs


def render_text(text):
    output = io.BytesIO()
    with open_pdf(output, page_size=(300, 100), title="Test") as canvas:
        block = fit_text(text, width=256, height=60, max_size=34, is_bold=True)
        draw_text_block(canvas, block, x=10, top=90)
    return block, output.getvalue()


@pytest.mark.parametrize(
    "name",
    ["王小明", "Nguyễn Thị Hằng", "Łukasz", "김민준", "さくら 髙橋", "Ελένη Иванова", "<b>(A)\\"],
)
def test_name_is_drawn_unchanged(name):
    assert read_text(render_text(name)[1]) == name


@pytest.mark.parametrize(("name", "font_name"), [("محمد", b"Arabic"), ("प्रिया", b"Devanagari")])
def test_shaped_script_uses_its_font(name, font_name):
    assert b"NotoSans" + font_name in render_text(name)[1]


def test_arabic_letters_are_joined():
    isolated_width = sum(measure_text(letter, size=10) for letter in "سلسبيل")

    assert measure_text("سلسبيل", size=10) < isolated_width * 0.8


def test_emoji_is_dropped_and_an_unsupported_letter_is_marked():
    assert read_text(render_text("Ada🎉 ሰ")[1]) == "Ada \N{REPLACEMENT CHARACTER}"


@pytest.mark.parametrize(
    ("text", "expected_runs"),
    [
        ("שרה כהן", ["כהן", " ", "שרה"]),
        ("Acme שרה כהן", ["Acme ", "כהן", " ", "שרה"]),
        ("שרה 2027", ["2027", " ", "שרה"]),
    ],
)
def test_runs_are_in_visual_order(text, expected_runs):
    runs = split_into_runs(text, lambda character: "latin" if character.isascii() else "hebrew")

    assert [run.text for run in runs] == expected_runs


@given(st.text(st.characters(codec="utf-8", max_codepoint=0x2FFF), max_size=200))
def test_any_text_fits_its_box(text):
    block, _ = render_text(text)

    assert block.height <= 60
    assert all(measure_text(line, size=block.size, is_bold=True) <= 256 for line in block.lines)

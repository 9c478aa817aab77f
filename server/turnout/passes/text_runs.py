"""Splits a line into runs of one font and one direction, in visual order."""

import unicodedata
from collections.abc import Callable
from itertools import groupby
from typing import NamedTuple

RIGHT_TO_LEFT_CLASSES = ("R", "AL")
NUMBER_CLASSES = ("EN", "AN")
MIRRORED_BRACKETS = str.maketrans("()[]<>«»", ")(][><»«")


class TextRun(NamedTuple):
    text: str
    font_name: str
    # The embedding level of the Unicode bidirectional algorithm. Odd levels run right to left.
    level: int


def split_into_runs(text: str, select_font: Callable[[str], str]) -> list[TextRun]:
    """Return the runs of `text` from left to right. `select_font` maps a character to a font."""
    keys: list[tuple[str, int]] = []
    for character, level in zip(text, _resolve_levels(text), strict=True):
        # A joiner changes the shape of its neighbours, so it stays in their run.
        is_joiner = unicodedata.category(character) == "Cf"
        keys.append(keys[-1] if keys and is_joiner else (select_font(character), level))
    runs = [
        _mirror_punctuation(TextRun("".join(character for character, _ in group), *key))
        for key, group in groupby(zip(text, keys, strict=True), key=lambda pair: pair[1])
    ]
    return _reverse_sequences(_reverse_sequences(runs, min_level=2), min_level=1)


def _resolve_levels(text: str) -> list[int]:
    """Apply the implicit rules of the bidirectional algorithm; explicit controls are ignored."""
    classes = [unicodedata.bidirectional(character) for character in text]
    strong_classes = [name for name in classes if name in ("L", *RIGHT_TO_LEFT_CLASSES)]
    if all(name == "L" for name in strong_classes):
        return [0] * len(text)
    is_base_rtl = strong_classes[0] != "L"

    # True is right to left and None is neutral. A number follows the letter before it.
    directions: list[bool | None] = []
    is_rtl = is_base_rtl
    for name in classes:
        if name in ("L", *RIGHT_TO_LEFT_CLASSES):
            is_rtl = name != "L"
        is_neutral = name not in ("L", "NSM", *RIGHT_TO_LEFT_CLASSES, *NUMBER_CLASSES)
        directions.append(None if is_neutral else is_rtl)

    levels = []
    for index, direction in enumerate(directions):
        if direction is None:
            before = next((d for d in reversed(directions[:index]) if d is not None), is_base_rtl)
            after = next((d for d in directions[index:] if d is not None), is_base_rtl)
            direction = before if before == after else is_base_rtl
        if direction:
            levels.append(2 if classes[index] in NUMBER_CLASSES else 1)
        else:
            levels.append(2 if is_base_rtl else 0)
    return levels


def _mirror_punctuation(run: TextRun) -> TextRun:
    """Reverse a right-to-left run that has no letter. Shaping reverses the others."""
    if run.level % 2 and not any(character.isalpha() for character in run.text):
        return run._replace(text=run.text[::-1].translate(MIRRORED_BRACKETS))
    return run


def _reverse_sequences(runs: list[TextRun], *, min_level: int) -> list[TextRun]:
    ordered_runs: list[TextRun] = []
    for is_reversed, group in groupby(runs, key=lambda run: run.level >= min_level):
        sequence = list(group)
        ordered_runs.extend(reversed(sequence) if is_reversed else sequence)
    return ordered_runs

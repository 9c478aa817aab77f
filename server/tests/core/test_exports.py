from hypothesis import given
from hypothesis import strategies as st

from turnout.core.exports import build_csv_name, escape_cell, render_csv, unescape_cell


def test_formula_is_prefixed_and_a_negative_number_is_not():
    content = render_csv(header=["Name", "Score"], rows=[["=1+1", -5]])

    assert content == "\ufeffName,Score\r\n'=1+1,-5\r\n".encode()


@given(st.text(alphabet="'=+-@\ta"))
def test_unescape_reverses_escape(text):
    assert unescape_cell(escape_cell(text)) == text


def test_file_name_has_no_path_separator():
    assert build_csv_name("../Gala: 2027/leads") == "gala-2027leads.csv"

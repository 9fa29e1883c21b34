"""CSV that a spreadsheet opens without evaluating or converting users' text."""

import csv
import io
import re
from collections.abc import Iterable

from tyresetu.core.text import remove_invisible_characters

BYTE_ORDER_MARK = "\ufeff"
FORMULA_PATTERN = re.compile(r"[\t\r]|\s*[=+\-@]")
# A spreadsheet would read the invoice numbers 00412, 12/26 and 1E5 as numbers or dates.
NUMBER_OR_DATE_PATTERN = re.compile(r"[0-9][0-9.,:/\-Ee%]*")


def escape_cell(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = value if value.isascii() else remove_invisible_characters(value)
    is_interpreted = FORMULA_PATTERN.match(text) or NUMBER_OR_DATE_PATTERN.fullmatch(text)
    return f"'{value}" if is_interpreted else value


def format_phone(phone: str | None) -> str | None:
    """Format an E.164 number as `98765 00011`; the space keeps it text."""
    return phone and f"{phone[-10:-5]} {phone[-5:]}"


def format_rows(rows: Iterable[Iterable[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(escape_cell, row) for row in rows)
    return buffer.getvalue()


def format_header(column_names: Iterable[str]) -> str:
    return BYTE_ORDER_MARK + format_rows([column_names])

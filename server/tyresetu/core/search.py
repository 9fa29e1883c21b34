"""Substring search over a column that holds normalised copies of the searchable fields."""

from sqlalchemy import ColumnElement, SQLColumnExpression

from tyresetu.core.inputs import PHONE_PATTERN
from tyresetu.core.text import compact_text


def normalize_search_text(text: str) -> str:
    return compact_text(text).casefold()


def build_search_text(*values: str | None) -> str:
    # A normalised query has no space, so it never matches across two values.
    return " ".join(normalize_search_text(value) for value in values if value)


def normalize_search_query(query: str) -> str:
    normalized = normalize_search_text(query)
    phone_match = PHONE_PATTERN.fullmatch(normalized)
    return phone_match[1] if phone_match else normalized


def build_search_filter(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    return column.contains(normalize_search_query(query), autoescape=True)

"""Keyset pagination. A cursor is the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, TypeVarTuple

from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from tyresetu.core.schemas import Schema
from tyresetu.core.text import check_storable_text

ColumnTypes = TypeVarTuple("ColumnTypes")

# Narrows Python types to the values that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: AwareDatetime,
    str: Annotated[str, AfterValidator(check_storable_text)],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    Decimal: Annotated[
        Decimal, Field(max_digits=50), AfterValidator(lambda value: value.normalize())
    ],
}


class PageQuery(Schema):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


@cache
def build_cursor_adapter(*value_types: type) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES.get(item, item) for item in value_types)
    return TypeAdapter(tuple.__class_getitem__(item_types))


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        return build_cursor_adapter(*value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise ApiError(ErrorCode.INVALID_CURSOR, field="cursor") from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*ColumnTypes],
    query: PageQuery,
    *,
    sort_key: Sequence[SQLColumnExpression[Any]],
    descending: bool,
) -> tuple[Sequence[Row[*ColumnTypes]], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_key` must be unique, and its expressions must be typed and never NULL.
    """
    column_count = len(statement.column_descriptions)
    key_columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if query.cursor:
        last_key = decode_cursor(query.cursor, [column.type.python_type for column in key_columns])
        key = tuple_(*sort_key)
        statement = statement.where(key < last_key if descending else key > last_key)
    result = await session.execute(
        statement.add_columns(*key_columns)
        .order_by(*(column.desc() if descending else column for column in key_columns))
        .limit(query.limit + 1)
    )
    read_result = result.freeze()
    rows = read_result().columns(*range(column_count)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = read_result().all()[query.limit - 1]
    return rows[: query.limit], encode_cursor(last_row[column_count:])

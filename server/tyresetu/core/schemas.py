from enum import StrEnum, auto
from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from tyresetu.core.errors import ErrorCode

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    params: dict[str, str | int]


class SortOrder(StrEnum):
    NEWEST = auto()
    OLDEST = auto()


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

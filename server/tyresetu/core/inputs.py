"""Field types that normalise values as people type or paste them."""

import re
from datetime import date
from functools import partial
from typing import Annotated

from pydantic import AfterValidator

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from tyresetu.core.text import check_storable_text, compact_text, remove_invisible_characters

PHONE_PATTERN = re.compile(r"(?:\+91|0091|91)?0?([6-9][0-9]{9})")
SUPPORTED_YEARS = range(2000, 2100)


def normalize_phone(text: str) -> str:
    """Return an Indian mobile number in E.164 form."""
    match = PHONE_PATTERN.fullmatch(compact_text(text))
    if match is None:
        raise ApiError(ErrorCode.INVALID_PHONE)
    return f"+91{match[1]}"


def build_identifier_validator(pattern: str, error_code: ErrorCode) -> AfterValidator:
    def normalize_identifier(text: str) -> str:
        identifier = compact_text(text)
        if not re.fullmatch(pattern, identifier):
            raise ApiError(error_code)
        return identifier.upper()

    return AfterValidator(normalize_identifier)


def normalize_optional_text(text: str | None, *, max_length: int) -> str | None:
    """Return `text` as typed, without surrounding whitespace; None if nothing is visible."""
    stripped = check_storable_text(text or "").strip()
    if len(stripped) > max_length:
        raise ApiError(ErrorCode.TEXT_TOO_LONG, max_length=max_length)
    return stripped if remove_invisible_characters(stripped).strip() else None


def normalize_required_text(text: str, *, max_length: int) -> str:
    normalized = normalize_optional_text(text, max_length=max_length)
    if normalized is None:
        raise ApiError(ErrorCode.REQUIRED)
    return normalized


def reject_null(value: object) -> object:
    """Validate a field that a partial update may omit but cannot clear."""
    if value is None:
        raise ApiError(ErrorCode.REQUIRED)
    return value


def check_supported_year(day: date) -> date:
    if day.year not in SUPPORTED_YEARS:
        raise ApiError(ErrorCode.INVALID_DATE)
    return day


Phone = Annotated[str, AfterValidator(normalize_phone)]
Pincode = Annotated[str, build_identifier_validator("[0-9]{6}", ErrorCode.INVALID_PINCODE)]
OtpCode = Annotated[str, build_identifier_validator("[0-9]{6}", ErrorCode.INVALID_OTP)]
RegNumber = Annotated[
    str, build_identifier_validator("[A-Za-z0-9]{4,15}", ErrorCode.INVALID_REG_NUMBER)
]
Serial = Annotated[str, build_identifier_validator("[A-Za-z0-9]{8,20}", ErrorCode.INVALID_SERIAL)]
Name = Annotated[str, AfterValidator(partial(normalize_required_text, max_length=MAX_NAME_LENGTH))]
Note = Annotated[str, AfterValidator(partial(normalize_required_text, max_length=MAX_NOTE_LENGTH))]
OptionalName = Annotated[
    str | None, AfterValidator(partial(normalize_optional_text, max_length=MAX_NAME_LENGTH))
]
OptionalNote = Annotated[
    str | None, AfterValidator(partial(normalize_optional_text, max_length=MAX_NOTE_LENGTH))
]
SearchQuery = OptionalName
CalendarDate = Annotated[date, AfterValidator(check_supported_year)]

"""Turns every expected failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_AVAILABILITY_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)
ERROR_CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
ERROR_CODE_BY_VALIDATION_TYPE = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "string_unicode": ErrorCode.INVALID_TEXT,
    "greater_than": ErrorCode.OUT_OF_RANGE,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
    "too_long": ErrorCode.OUT_OF_RANGE,
    "too_short": ErrorCode.OUT_OF_RANGE,
}
PARAM_BY_CONSTRAINT = {"ge": "min", "min_length": "min", "le": "max", "max_length": "max"}


def convert_validation_error(detail: Mapping[str, Any]) -> ApiError:
    """Convert one entry of Pydantic's `errors()`, whose `loc` starts with body, query or path."""
    error_type, constraints = detail["type"], detail.get("ctx", {})
    if error_type == "json_invalid":
        return ApiError(ErrorCode.MALFORMED_REQUEST)

    params: dict[str, str | int] = {}
    if isinstance(cause := constraints.get("error"), ApiError):
        code, params = cause.code, dict(cause.params)
    elif detail.get("input") is None:
        code = ErrorCode.REQUIRED
    elif error_type == "string_too_long":
        code, params = ErrorCode.TEXT_TOO_LONG, {"max_length": constraints["max_length"]}
    elif error_type.startswith("date_"):
        code = ErrorCode.INVALID_DATE
    else:
        code = ERROR_CODE_BY_VALIDATION_TYPE.get(error_type, ErrorCode.INVALID_VALUE)
        for constraint in constraints.keys() & PARAM_BY_CONSTRAINT.keys():
            params[PARAM_BY_CONSTRAINT[constraint]] = int(constraints[constraint])

    # A model validator names the field relative to its own model.
    path = [*detail["loc"][1:], *([params["field"]] if "field" in params else [])]
    if path:
        params["field"] = ".".join(map(str, path))
    return ApiError(code, **params)


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return convert_validation_error(error.errors()[0])
        case HTTPException(__cause__=ApiError() as cause):
            # FastAPI wraps whatever is raised while it reads the body.
            return cause
        case HTTPException(status_code=status_code):
            return ApiError(ERROR_CODE_BY_HTTP_STATUS.get(status_code, ErrorCode.MALFORMED_REQUEST))
        case ClientDisconnect():
            return ApiError(ErrorCode.MALFORMED_REQUEST)
        case _:
            logger.error("Database unavailable", exc_info=error)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), params=error.params)
    response = JSONResponse(body.model_dump(mode="json"), status_code=error.code.status_code)
    if "retryAfterSeconds" in error.params:
        response.headers["Retry-After"] = str(error.params["retryAfterSeconds"])
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_exception(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(convert_exception(error))


def register_error_handlers(app: FastAPI) -> None:
    request_errors = (ApiError, RequestValidationError, HTTPException, ClientDisconnect)
    for error_class in (*request_errors, *DATABASE_AVAILABILITY_ERRORS):
        app.add_exception_handler(error_class, handle_exception)

import logging
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tyresetu.core.error_handlers import build_error_response
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES
from tyresetu.core.logging import current_request_id

MULTIPART_OVERHEAD_BYTES = 16 * 1024

logger = logging.getLogger("tyresetu.access")


class BodyLimitMiddleware:
    """Stops reading a body that exceeds its limit.

    Starlette's equivalent answers in plain text, which the app cannot translate.
    """

    def __init__(self, app: ASGIApp, *, upload_path: str) -> None:
        self.app = app
        self.upload_path = upload_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if scope["path"].removeprefix(scope.get("root_path", "")) == self.upload_path:
            code, max_bytes = ErrorCode.FILE_TOO_LARGE, MAX_UPLOAD_BYTES
            max_body_bytes = max_bytes + MULTIPART_OVERHEAD_BYTES
        else:
            code, max_bytes = ErrorCode.REQUEST_TOO_LARGE, MAX_JSON_BODY_BYTES
            max_body_bytes = max_bytes
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes <= max_body_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_body_bytes:
                    return message
            raise ApiError(code, max_bytes=max_bytes)

        await self.app(scope, receive_within_limit, send)


class RequestLogMiddleware:
    """Gives each request an ID, logs its outcome and answers unexpected exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        context_token = current_request_id.set(request_id)
        start_time = perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("Unhandled exception")
            error = ApiError(ErrorCode.INTERNAL_ERROR, request_id=request_id)
            await build_error_response(error)(scope, receive, send_with_headers)
        finally:
            # The route template holds no user input, unlike the path and the query string.
            route_template = getattr(scope.get("route"), "path", "-")
            elapsed_ms = (perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.1fms", scope["method"], route_template, status_code, elapsed_ms)
            current_request_id.reset(context_token)

import logging
import traceback
from contextvars import ContextVar
from types import TracebackType

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Adds the request ID, and prints an exception's type and stack without its message.

    PostgreSQL, SMTP and validation errors quote the offending values, such as phone numbers.
    """

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        # Discards the unredacted text that another handler's formatter may have cached.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        sections = []
        error = exception_info[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


def exclude_websocket_access_records(record: logging.LogRecord) -> bool:
    """Uvicorn logs each handshake's client address and query string outside its access log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log prints query strings, which hold search text.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(exclude_websocket_access_records)

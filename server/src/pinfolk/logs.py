"""JSON logs that never contain tokens, notes or positions."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

request_id_context: ContextVar[str | None] = ContextVar("request_id", default=None)

# Only these `extra` keys are written: libraries pass task arguments and other user data there.
EXTRA_FIELDS = ("method", "route", "status", "duration_ms", "limit", "stage", "constraint")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": request_id_context.get(),
            **{name: record.__dict__[name] for name in EXTRA_FIELDS if name in record.__dict__},
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


def describe_exception(error: BaseException) -> list[dict[str, object]]:
    """List the type and stack of `error` and its causes.

    Messages are left out, because PostgreSQL's and Pydantic's quote the offending values.
    """
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    return [description, *(describe_exception(error.__cause__) if error.__cause__ else [])]


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries log request and task contents at DEBUG, so `level` applies to this package only.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("pinfolk").setLevel(level)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log includes the query string, and so the viewer's position.
    logging.getLogger("uvicorn.access").disabled = True
    # Celery quotes a failed task's exception message, which may hold an address or a device token.
    logging.getLogger("celery.app.trace").disabled = True

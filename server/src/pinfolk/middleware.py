"""Pure ASGI middleware, listed from the outermost to the innermost."""

import logging
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinfolk.error_handlers import build_error_response
from pinfolk.errors import ApiError
from pinfolk.images.processing import MAX_IMAGE_BYTES, ImageTooLargeError
from pinfolk.logs import request_id_context

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_MULTIPART_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Assigns a request id, logs one line a request and answers 500 to unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-ID", request_id)
                headers.append("X-Content-Type-Options", "nosniff")
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        context_token = request_id_context.set(request_id)
        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("Unhandled exception")
            response = build_error_response(500, "internal_error", f"Request {request_id} failed")
            await response(scope, receive, send_with_headers)
        finally:
            # The route's template, not the path: paths hold tile coordinates and invite codes.
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request", extra=fields)
            request_id_context.reset(context_token)


class BodyLimitMiddleware:
    """Refuses an oversized body unread, or as soon as a chunked one passes the limit.

    FastAPI's `max_body_size` answers in plain text without CORS headers, which the web client
    could not tell from a network error.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count <= max_bytes:
                return
            if is_multipart:
                raise ImageTooLargeError(MAX_IMAGE_BYTES, "bytes")
            raise ApiError(413, "body_too_large", f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

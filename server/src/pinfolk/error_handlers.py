"""Converts exceptions to `ErrorResponse` bodies."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from pinfolk.errors import ApiError, ErrorCode, ErrorResponse

MAX_REPORTED_VALIDATION_ERRORS = 10
FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {404: "not_found", 405: "method_not_allowed"}

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # `detail` may quote a JSON key that holds a lone surrogate, which UTF-8 cannot encode.
    body = ErrorResponse(code=code, detail=detail.encode(errors="replace").decode())
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, "invalid_request")
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The default handler echoes the input, which leaks passwords and fails on NaN.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(422, "invalid_request", detail)

    @app.exception_handler(OperationalError)
    async def handle_database_failure(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return build_error_response(
            503, "service_unavailable", "The database is unavailable", {"Retry-After": "5"}
        )

    @app.exception_handler(IntegrityError)
    async def handle_concurrent_write(_: Request, error: IntegrityError) -> JSONResponse:
        if not isinstance(error.orig, ForeignKeyViolation | UniqueViolation):
            raise error
        logger.warning(
            "A concurrent write violated a constraint",
            extra={"constraint": error.orig.diag.constraint_name},
        )
        return build_error_response(409, "conflict", "A concurrent request changed this record")

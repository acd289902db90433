"""Documents the error codes of an endpoint."""

from typing import Any

from pinfolk.errors import ErrorCode, ErrorResponse


def describe_errors(codes_by_status: dict[int, list[ErrorCode]]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses`. Codes that any endpoint can return need not be listed."""
    return {
        status: {"model": ErrorResponse, "description": ", ".join(f"`{code}`" for code in codes)}
        for status, codes in codes_by_status.items()
    }


RATE_LIMIT_ERRORS = describe_errors({429: ["rate_limited"]})

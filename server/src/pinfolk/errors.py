"""The API's one error shape: a stable `code` and a technical `detail`."""

from typing import Literal
from uuid import UUID

from fastapi import HTTPException
from pydantic import BaseModel

ErrorCode = Literal[
    # Any endpoint
    "already_applied",
    "body_too_large",
    "conflict",
    "internal_error",
    "invalid_request",
    "method_not_allowed",
    "not_found",
    "rate_limited",
    "service_unavailable",
    "unauthenticated",
    # Images
    "image_too_large",
    "invalid_image",
    # Accounts
    "email_already_confirmed",
    "email_in_use",
    "invalid_code",
    "invalid_credentials",
    "invalid_identity_token",
    "provider_not_configured",
    "username_taken",
    # Friends and places
    "already_friends",
    "category_limit_reached",
    "friend_limit_reached",
    "friend_request_cooldown",
    "friend_request_not_pending",
    "friend_request_pending",
    "friendship_not_found",
    "id_conflict",
    "invite_expired",
    "invite_not_found",
    "invite_own",
    "invite_used",
    "not_friends",
    "not_place_owner",
    "photo_limit_reached",
    "photo_not_found",
    "place_limit_reached",
    "place_not_found",
    "recommendation_not_found",
    "self_friend_request",
    "stale_edit",
    "unknown_category",
    "unknown_photo",
    "user_not_found",
    # Geo
    "no_route",
    "outside_coverage",
]


class ErrorResponse(BaseModel):
    code: ErrorCode
    detail: str


class ApiError(HTTPException):
    """Rolls back the request's transaction and answers with an `ErrorResponse`."""

    def __init__(
        self, status_code: int, code: ErrorCode, detail: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code


class IdConflictError(ApiError):
    """A client-generated id names a record that the caller cannot use."""

    def __init__(self, record_id: UUID) -> None:
        super().__init__(409, "id_conflict", f"id {record_id} is already in use")

"""Applies a retried write at most once."""

from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy.dialects.postgresql import insert

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.errors import ApiError
from pinfolk.models.users import IdempotencyKey

_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


def store_idempotency_key(
    user_id: CurrentUserId,
    session: DatabaseSession,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", max_length=128, pattern=r"^[!-~]+$")
    ] = None,
) -> None:
    """Store the key in the write's transaction, so that it exists only if the write does."""
    if key is None:
        return
    if session.connection().scalar(_INSERT_KEY, {"user_id": user_id, "key": key}) is None:
        raise ApiError(409, "already_applied", f"Idempotency-Key {key} was already applied")


IDEMPOTENT = Depends(store_idempotency_key)

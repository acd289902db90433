"""Session tokens: JWTs that name a `user_sessions` row."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt

from pinfolk.errors import ApiError
from pinfolk.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


class UnauthenticatedError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(401, "unauthenticated", detail, {"WWW-Authenticate": "Bearer"})


def encode_session_token(settings: Settings, claims: SessionClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, _get_signing_key(settings), ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    """Check the signature and expiry. Revocation needs the database: see `require_session`."""
    try:
        payload = jwt.decode(
            token,
            _get_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthenticatedError("The session token is invalid or expired") from None
    return SessionClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def _get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)

"""The interface for verifying Apple and Google identity tokens."""

from dataclasses import dataclass
from typing import Literal, Protocol

from pinfolk.errors import ApiError

IdentityProvider = Literal["apple", "google"]


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    is_email_verified: bool


class InvalidIdentityTokenError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(401, "invalid_identity_token", detail)


class IdentityVerifier(Protocol):
    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        """Return the token's identity, or raise `InvalidIdentityTokenError`."""

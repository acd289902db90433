"""Verifies Apple's and Google's OpenID Connect identity tokens."""

import hashlib
import math
import threading
import time
from collections.abc import Sequence
from dataclasses import dataclass

import httpx2
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from pinfolk.auth.identity import IdentityProvider, InvalidIdentityTokenError, VerifiedIdentity
from pinfolk.errors import ApiError
from pinfolk.settings import Settings

ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SECONDS = 60
KEY_MAX_AGE_SECONDS = 3600
KEY_REFRESH_INTERVAL_SECONDS = 30
KEY_REQUEST_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class OpenIdProvider:
    issuers: Sequence[str]
    key_set_url: str


APPLE = OpenIdProvider(["https://appleid.apple.com"], "https://appleid.apple.com/auth/keys")
GOOGLE = OpenIdProvider(
    ["https://accounts.google.com", "accounts.google.com"],
    "https://www.googleapis.com/oauth2/v3/certs",
)


class KeySetCache:
    def __init__(self, url: str) -> None:
        self._url = url
        self._lock = threading.Lock()
        self._key_set: KeySet | None = None
        self._requested_at = -math.inf

    def get_key_set(self, max_age_seconds: float) -> KeySet:
        """Refresh a key set older than `max_age_seconds`. A failed refresh keeps the cached one."""
        with self._lock:
            # A failed request is remembered too, so that an outage cannot block every thread here.
            if self._key_set is None:
                max_age_seconds = KEY_REFRESH_INTERVAL_SECONDS
            if time.monotonic() - self._requested_at > max_age_seconds:
                self._requested_at = time.monotonic()
                self._key_set = self._fetch_key_set() or self._key_set
            if self._key_set is None:
                raise ApiError(503, "service_unavailable", f"Could not fetch {self._url}")
            return self._key_set

    def _fetch_key_set(self) -> KeySet | None:
        try:
            response = httpx2.get(self._url, timeout=KEY_REQUEST_TIMEOUT_SECONDS)
            return KeySet.import_key_set(response.raise_for_status().json())
        except (httpx2.HTTPError, JoseError, ValueError):
            return None


class OpenIdVerifier:
    def __init__(self, provider: OpenIdProvider, client_ids: Sequence[str]) -> None:
        self._provider = provider
        self._client_ids = client_ids
        self._keys = KeySetCache(provider.key_set_url)

    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        try:
            token = self._decode_token(identity_token)
            claims = CodeIDToken(
                token.claims,
                token.header,
                options={
                    "iss": {"essential": True, "values": list(self._provider.issuers)},
                    "aud": {"essential": True, "values": list(self._client_ids)},
                },
                # The token holds only the digest, so a leaked token cannot be used to sign in.
                params={"nonce": hashlib.sha256(nonce.encode()).hexdigest()},
            )
            claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        except (JoseError, ValueError) as error:
            raise InvalidIdentityTokenError(f"identityToken was rejected: {error}") from None
        return VerifiedIdentity(
            subject=claims["sub"],
            email=claims.get("email"),
            # Apple may send this claim as a string.
            is_email_verified=claims.get("email_verified") in (True, "true"),
        )

    def _decode_token(self, identity_token: str) -> jwt.Token:
        try:
            key_set = self._keys.get_key_set(KEY_MAX_AGE_SECONDS)
            return jwt.decode(identity_token, key_set, ALGORITHMS)
        except InvalidKeyIdError:
            # The provider may have rotated its keys.
            key_set = self._keys.get_key_set(KEY_REFRESH_INTERVAL_SECONDS)
            return jwt.decode(identity_token, key_set, ALGORITHMS)


def create_identity_verifiers(settings: Settings) -> dict[IdentityProvider, OpenIdVerifier]:
    verifiers: dict[IdentityProvider, OpenIdVerifier] = {}
    if settings.apple_client_ids:
        verifiers["apple"] = OpenIdVerifier(APPLE, settings.apple_client_ids)
    if settings.google_client_ids:
        verifiers["google"] = OpenIdVerifier(GOOGLE, settings.google_client_ids)
    return verifiers

import hashlib
import time

import pytest
from joserfc.jwk import OctKey, RSAKey

from pinfolk.auth import openid
from tests.auth.support import sign_in_with_token
from tests.support import get_error

APPLE_ISSUER = "https://appleid.apple.com"
REJECTED = (401, "invalid_identity_token")


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"aud": "web", "azp": "android-client"}),
        ("apple", {"iss": APPLE_ISSUER, "email_verified": "true"}),
    ],
)
def test_valid_token_creates_a_confirmed_account(client, sign_token, provider, claims):
    result = sign_in_with_token(client, sign_token(**claims), provider).json()

    assert result["isNewAccount"] is True
    assert result["user"]["email"] == "aino@example.com"
    assert result["user"]["isEmailConfirmed"] is True


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"iss": "https://issuer.example.com"}, id="wrong issuer"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"nonce": hashlib.sha256(b"other").hexdigest()}, id="wrong nonce"),
        pytest.param({"nonce": "nonce"}, id="unhashed nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": int(time.time()) - 120}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"email": None}, id="no email"),
    ],
)
@pytest.mark.parametrize(
    ("provider", "issuer"), [("google", "accounts.google.com"), ("apple", APPLE_ISSUER)]
)
def test_token_with_a_bad_claim_is_rejected(client, sign_token, provider, issuer, claims):
    token = sign_token(**({"iss": issuer} | claims))

    assert get_error(sign_in_with_token(client, token, provider)) == REJECTED


def test_token_of_the_other_provider_is_rejected(client, sign_token):
    assert get_error(sign_in_with_token(client, sign_token(), "apple")) == REJECTED


@pytest.mark.parametrize("key_id", ["current", "unknown"])
def test_token_with_a_wrong_signature_is_rejected(client, sign_token, key_id):
    token = sign_token(RSAKey.generate_key(2048, {"kid": key_id}))

    assert get_error(sign_in_with_token(client, token)) == REJECTED


def test_token_with_a_symmetric_signature_is_rejected(client, sign_token):
    token = sign_token(OctKey.generate_key(256, {"kid": "current"}), "HS256")

    assert get_error(sign_in_with_token(client, token)) == REJECTED


@pytest.mark.usefixtures("key_server")
@pytest.mark.parametrize("token", ["dev:aino@example.com", "a.b.c", "W10.e30.", "MQ.e30.", "ä.ö.å"])
def test_stand_in_and_malformed_tokens_are_rejected(client, token):
    assert get_error(sign_in_with_token(client, token)) == REJECTED


def test_key_set_is_cached(client, sign_token, key_server):
    sign_in_with_token(client, sign_token())
    sign_in_with_token(client, sign_token())

    assert key_server.request_count == 1


def test_rotated_key_is_fetched(client, sign_token, key_server, monkeypatch):
    monkeypatch.setattr(openid, "KEY_REFRESH_INTERVAL_SECONDS", 0)
    sign_in_with_token(client, sign_token())
    rotated_key = RSAKey.generate_key(2048, {"kid": "rotated"})
    key_server.keys = [rotated_key]

    assert sign_in_with_token(client, sign_token(rotated_key)).status_code == 200


def test_unavailable_key_set_is_503(client, sign_token, key_server):
    key_server.status_code = 500

    assert get_error(sign_in_with_token(client, sign_token())) == (503, "service_unavailable")


def test_malformed_key_set_is_503(client, sign_token, key_server):
    key_server.body = "<html>Maintenance</html>"

    assert get_error(sign_in_with_token(client, sign_token())) == (503, "service_unavailable")


def test_failed_refresh_keeps_the_cached_keys(client, sign_token, key_server, monkeypatch):
    monkeypatch.setattr(openid, "KEY_MAX_AGE_SECONDS", 0)
    sign_in_with_token(client, sign_token())
    key_server.status_code = 500

    assert sign_in_with_token(client, sign_token()).status_code == 200


def test_identity_is_keyed_on_its_subject(client, sign_token):
    first = sign_in_with_token(client, sign_token()).json()

    second = sign_in_with_token(client, sign_token(email="changed@example.com")).json()

    assert second["user"] == first["user"]


def test_identity_joins_an_account_when_both_verified_the_address(client, sign_token, create_user):
    aino = create_user(email="aino@example.com")

    assert sign_in_with_token(client, sign_token()).json()["user"]["id"] == str(aino.id)


@pytest.mark.parametrize(
    ("is_confirmed", "email_verified"), [(False, True), (True, False), (True, "false")]
)
def test_identity_does_not_join_when_either_side_is_unverified(
    client, sign_token, create_user, is_confirmed, email_verified
):
    create_user(email="aino@example.com", is_email_confirmed=is_confirmed)

    response = sign_in_with_token(client, sign_token(email_verified=email_verified))

    assert get_error(response) == (409, "email_in_use")


def test_unconfigured_provider_is_refused(client, services):
    services.identity_verifiers = {}

    assert get_error(sign_in_with_token(client, "token")) == (422, "provider_not_configured")

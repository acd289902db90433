from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from pinfolk.auth.tokens import decode_session_token, encode_session_token
from tests.auth.support import get_me, sign_in
from tests.support import get_error

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer junk", "Basic YTpi"])
def test_missing_or_malformed_token_is_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHENTICATED


def test_expired_token_is_401(client, settings, create_user):
    claims = decode_session_token(settings, create_user().token)
    expired_claims = replace(claims, expires_at=datetime.now(UTC) - timedelta(seconds=1))

    response = get_me(client, encode_session_token(settings, expired_claims))

    assert get_error(response) == UNAUTHENTICATED


def test_token_signed_with_another_key_is_401(client, settings, create_user):
    claims = decode_session_token(settings, create_user().token)
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})

    response = get_me(client, encode_session_token(other_settings, claims))

    assert get_error(response) == UNAUTHENTICATED


def test_sign_out_ends_only_this_session(client, create_user):
    aino = create_user()
    other_token = sign_in(client, aino.email).json()["token"]

    aino.delete("/auth/session")

    assert get_error(aino.get("/me")) == UNAUTHENTICATED
    assert get_me(client, other_token).status_code == 200


def test_signing_out_other_devices_keeps_this_session(client, create_user):
    aino = create_user()
    other_token = sign_in(client, aino.email).json()["token"]

    aino.delete("/auth/other-sessions")

    assert aino.get("/me").status_code == 200
    assert get_error(get_me(client, other_token)) == UNAUTHENTICATED


def test_signing_out_other_devices_leaves_other_users_signed_in(create_user):
    aino, marco = create_user("Aino"), create_user("Marco")

    aino.delete("/auth/other-sessions")

    assert marco.get("/me").status_code == 200


def test_authentication_takes_one_query(create_user, executed_statements):
    aino = create_user()
    executed_statements.clear()

    aino.get("/users", params={"query": ""})

    assert len(executed_statements) == 1

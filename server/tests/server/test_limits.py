import pytest
from fastapi.testclient import TestClient

from pinfolk.middleware import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.auth.support import sign_in
from tests.support import get_error


def test_json_body_over_1_mb_is_refused_by_its_limit(create_user):
    response = create_user().patch("/me", json={"displayName": "x" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["detail"]


def test_chunked_body_over_the_limit_is_refused(create_user):
    response = create_user().patch("/me", content=iter([b" " * MAX_JSON_BODY_BYTES, b"{}"]))

    assert get_error(response) == (413, "body_too_large")


def test_oversized_upload_is_refused_before_it_is_read(app, create_user):
    received_messages = []

    async def record_reads(scope, receive, send):
        async def receive_and_record():
            received_messages.append(await receive())
            return received_messages[-1]

        await app(scope, receive_and_record, send)

    response = TestClient(record_reads).put(
        "/me/avatar", headers=create_user().headers, files={"file": bytes(MAX_MULTIPART_BODY_BYTES)}
    )

    assert get_error(response) == (413, "image_too_large")
    assert received_messages == []


@pytest.mark.usefixtures("enforce_rate_limits")
@pytest.mark.parametrize(
    ("method", "url", "body", "allowed_count"),
    [
        ("POST", "/auth/accounts", {}, 300),
        ("POST", "/auth/session", {}, 300),
        ("POST", "/auth/password-reset", {}, 300),
        ("POST", "/auth/password-reset/code", {"email": "aino@example.com"}, 10),
        ("POST", "/me/email/code", None, 10),
        ("PUT", "/me/email", {"email": "aino@example.com"}, 10),
        ("POST", "/me/email/confirmation", {"code": "000000"}, 50),
        ("GET", "/users?query=", None, 300),
        ("POST", "/feedback", None, 20),
    ],
)
def test_endpoint_is_rate_limited(create_user, method, url, body, allowed_count):
    aino = create_user(is_email_confirmed=False)

    *allowed, refused = (aino.request(method, url, json=body) for _ in range(allowed_count + 1))

    assert 429 not in {response.status_code for response in allowed}
    assert get_error(refused) == (429, "rate_limited")
    assert int(refused.headers["Retry-After"]) > 0
    assert f"limit of {allowed_count} per" in refused.json()["detail"]


@pytest.mark.usefixtures("enforce_rate_limits")
def test_guessing_one_password_does_not_limit_other_accounts(client, create_user):
    aino, marco = create_user("Aino"), create_user("Marco")
    for _ in range(20):
        sign_in(client, aino.email, "wrong")

    assert sign_in(client, aino.email, "wrong").status_code == 429
    assert sign_in(client, marco.email).status_code == 200


@pytest.mark.usefixtures("enforce_rate_limits")
def test_users_on_one_network_have_their_own_limits(create_user):
    aino, marco = create_user("Aino"), create_user("Marco")
    for _ in range(21):
        aino.post("/feedback", data={"text": "Hello"})

    assert marco.post("/feedback", data={"text": "Hello"}).status_code == 201

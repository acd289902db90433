import pytest

from tests.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,idempotency-key,if-none-match",
    }
    return client.options("/me", headers=headers)


def test_configured_origin_passes_the_preflight(client, settings):
    assert send_preflight(client, settings.web_url).status_code == 200


def test_other_origin_is_not_allowed(client):
    response = send_preflight(client, "https://other.example.com")

    assert "Access-Control-Allow-Origin" not in response.headers


def test_web_client_can_read_etag_and_retry_after(client, settings):
    response = client.get("/health", headers={"Origin": settings.web_url})

    exposed_headers = response.headers["Access-Control-Expose-Headers"].split(", ")
    assert {"ETag", "Retry-After"} <= set(exposed_headers)


def test_unhandled_exception_is_a_500_that_the_web_client_can_read(app, client, settings):
    app.add_api_route("/fail", lambda: 1 / 0)

    response = client.get("/fail", headers={"Origin": settings.web_url})

    assert get_error(response) == (500, "internal_error")
    assert response.headers["Access-Control-Allow-Origin"] == settings.web_url


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_has_the_error_shape(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff",
        b'{"provider": NaN}',
        b'{"provider": "\\ud800"}',
        b'{"provider": "password", "email": 1e999}',
        pytest.param(b"[" * 100_000, id="deeply nested"),
    ],
)
def test_malformed_body_is_an_invalid_request(client, body):
    response = client.post("/auth/session", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


def test_validation_error_does_not_echo_the_input(client):
    response = client.post("/auth/accounts", json={"email": "aino@example.com", "password": "s3cr"})

    assert "password" in response.text
    assert "s3cr" not in response.text

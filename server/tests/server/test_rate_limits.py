from uuid import uuid4

import pytest
from limits import parse
from limits.storage import MemoryStorage

from pinfolk.rate_limits.limiter import RateLimiter
from tests.auth.support import sign_in
from tests.support import get_error


class SingleRequestRateLimiter(RateLimiter):
    def count_request(self, name, rate, key):
        super().count_request(name, parse("1/hour"), key)


@pytest.mark.parametrize(
    ("url", "body"),
    [
        ("/friendships", {"addresseeId": str(uuid4())}),
        ("/invites", None),
        ("/invites/ABCD2345/redemption", None),
        ("/recommendations", {name: str(uuid4()) for name in ("id", "placeId", "toId")}),
    ],
)
def test_friend_endpoint_is_rate_limited(create_user, services, url, body):
    services.rate_limiter = SingleRequestRateLimiter(MemoryStorage())
    user = create_user()
    user.post(url, json=body)

    assert get_error(user.post(url, json=body)) == (429, "rate_limited")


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
def test_account_endpoint_is_rate_limited(create_user, method, url, body, allowed_count):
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

from uuid import uuid4

import pytest
from limits import parse
from limits.storage import MemoryStorage

from pinfolk.rate_limits.limiter import RateLimiter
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
def test_the_endpoint_is_rate_limited(create_user, services, url, body):
    services.rate_limiter = SingleRequestRateLimiter(MemoryStorage())
    user = create_user()
    user.post(url, json=body)

    assert get_error(user.post(url, json=body)) == (429, "rate_limited")

import logging
import math
import time

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import RedisStorage, Storage
from limits.strategies import FixedWindowRateLimiter

from pinfolk.errors import ApiError

REDIS_TIMEOUT_SECONDS = 0.25

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, storage: Storage) -> None:
        self._strategy = FixedWindowRateLimiter(storage)

    def count_request(self, name: str, rate: RateLimitItem, key: str) -> None:
        """Raise 429 when `key` exceeds `rate`. Allows the request if the storage is down."""
        try:
            if self._strategy.hit(rate, name, key):
                return
            reset_time = self._strategy.get_window_stats(rate, name, key).reset_time
        except StorageError:
            logger.warning("Rate limit storage is unavailable", extra={"limit": name})
            return
        retry_after = max(1, math.ceil(reset_time - time.time()))
        detail = f"The {name} limit of {rate} was exceeded"
        raise ApiError(429, "rate_limited", detail, {"Retry-After": str(retry_after)})


def create_redis_rate_limiter(redis_url: str) -> RateLimiter:
    storage = RedisStorage(
        redis_url,
        wrap_exceptions=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return RateLimiter(storage)

import math
import time

from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from provento.digests import compute_digest
from provento.errors import ApiError
from provento.settings import Settings


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            429,
            "rate_limited",
            f"Too many requests. Retry in {retry_after_seconds} s.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


class RateLimiter:
    """Counts requests in Redis. Without Redis a limited call fails, rather than run unlimited."""

    def __init__(self, settings: Settings, timeout_seconds: float) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_namespace}:rate-limits",
            socket_connect_timeout=timeout_seconds,
            socket_timeout=timeout_seconds,
        )
        self._strategy = MovingWindowRateLimiter(storage)
        self._secret = settings.session_secret

    async def enforce_limit(self, rate_limit: str, action: str, subject: str) -> None:
        """Counts one `action` by `subject`, which is hashed because it can be personal data."""
        key = compute_digest(self._secret, f"rate-limit:{action}", subject)
        for limit in parse_many(rate_limit):
            if not await self._strategy.hit(limit, key):
                window = await self._strategy.get_window_stats(limit, key)
                raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from redis import RedisError

from app.core.errors import RateLimitError
from app.core.redis import build_key, get_redis
from app.core.security import hash_token

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window counter per subject. It allows everything while Redis is unreachable."""

    name: str
    max_count: int
    window: timedelta
    message: str = "That's a lot of tries. Wait a few minutes, then have another go."

    def consume(self, subject: object, now: datetime) -> None:
        """Count one attempt by `subject`, and raise RateLimitError above `max_count`."""
        if self._add(subject, now, 1) > self.max_count:
            window_seconds = int(self.window.total_seconds())
            retry_after_seconds = window_seconds - int(now.timestamp()) % window_seconds
            raise RateLimitError("rate_limited", self.message, retry_after_seconds)

    def refund(self, subject: object, now: datetime) -> None:
        """Undo a `consume` with the same arguments, so that only failures count."""
        self._add(subject, now, -1)

    def _add(self, subject: object, now: datetime, amount: int) -> int:
        window_index = int(now.timestamp() // self.window.total_seconds())
        # The subject is hashed because it can be an email or IP address.
        key = build_key("rate", self.name, hash_token(str(subject)), window_index)
        try:
            with get_redis().pipeline() as pipeline:
                pipeline.incrby(key, amount)
                pipeline.expire(key, self.window)
                return int(pipeline.execute()[0])
        except RedisError as error:
            logger.warning("Rate limit %s was not applied: %s", self.name, error)
            return 0


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]

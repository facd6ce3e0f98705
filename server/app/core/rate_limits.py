import logging
import threading
from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from redis import RedisError

from app.core.errors import RateLimitError
from app.core.redis import build_key, get_redis
from app.core.security import hash_token

logger = logging.getLogger(__name__)


class LocalCounter:
    """Counts keys in this process, and keeps only the latest window."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._window_index = 0
        self._counts: Counter[str] = Counter()

    def add(self, window_index: int, key: str, amount: int) -> int:
        with self._lock:
            if window_index > self._window_index:
                self._window_index = window_index
                self._counts.clear()
            self._counts[key] += amount
            return self._counts[key]


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window counter per subject. While Redis is unreachable, each process counts alone."""

    name: str
    max_count: int
    window: timedelta
    message: str = "That's a lot of tries. Wait a few minutes, then have another go."
    _local_counter: LocalCounter = field(default_factory=LocalCounter, init=False)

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
            logger.warning("Rate limit %s was counted without Redis: %s", self.name, error)
            return self._local_counter.add(window_index, key, amount)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]

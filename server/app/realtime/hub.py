"""Shares one Redis subscription between all sockets of an API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable
from enum import IntEnum
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from app.core.redis import REDIS_TIMEOUT_SECONDS
from app.core.settings import get_settings
from app.realtime.publishing import Envelope, get_redis_channel

logger = logging.getLogger(__name__)

MAX_BUFFERED_EVENTS = 200
HEALTH_CHECK_INTERVAL_SECONDS = 15


class CloseCode(IntEnum):
    # Reconnect with backoff, then fetch what was missed.
    TRY_AGAIN_LATER = 1013
    # Refresh the access token, then reconnect.
    UNAUTHORIZED = 4401
    # Do not reconnect.
    FORBIDDEN = 4403


class Subscriber:
    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.topics: set[str] = set()
        # Events to send, which end with a close code.
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()


class Hub:
    def __init__(self) -> None:
        self._subscribers: dict[str, set[Subscriber]] = defaultdict(set)
        self._listener: asyncio.Task[None] | None = None
        self._is_subscribed: asyncio.Future[bool] | None = None

    async def connect(self) -> bool:
        """Subscribe to Redis unless already subscribed. Return False when it is unreachable."""
        if self._is_subscribed is None:
            self._is_subscribed = asyncio.get_running_loop().create_future()
            self._listener = asyncio.create_task(self._listen(self._is_subscribed))
        return await asyncio.shield(self._is_subscribed)

    async def close(self) -> None:
        if self._listener is not None:
            self._listener.cancel()
            await asyncio.wait([self._listener])

    def subscribe(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        for topic in topics:
            subscriber.topics.add(topic)
            self._subscribers[topic].add(subscriber)

    def unsubscribe(self, subscriber: Subscriber) -> None:
        while subscriber.topics:
            topic = subscriber.topics.pop()
            self._subscribers[topic].discard(subscriber)
            if not self._subscribers[topic]:
                del self._subscribers[topic]

    async def _listen(self, is_subscribed: asyncio.Future[bool]) -> None:
        redis = Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            # A silent reconnection would lose events, including those that close sockets.
            retry=Retry(NoBackoff(), 0),
        )
        try:
            async with redis, redis.pubsub() as pubsub:
                await pubsub.subscribe(get_redis_channel())
                while True:
                    message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                    if message and message["type"] == "message":
                        self._dispatch(Envelope.model_validate_json(message["data"]))
                    elif message and not is_subscribed.done():
                        is_subscribed.set_result(True)
        except (RedisError, OSError) as error:
            logger.warning("The socket hub lost Redis: %s", error)
        finally:
            self._is_subscribed = None
            if not is_subscribed.done():
                is_subscribed.set_result(False)
            for subscriber in set().union(*self._subscribers.values()):
                self._disconnect(subscriber, CloseCode.TRY_AGAIN_LATER)

    def _dispatch(self, envelope: Envelope) -> None:
        for subscriber in list(self._subscribers.get(envelope.topic, ())):
            if envelope.event_json is None:
                self._disconnect(subscriber, CloseCode.UNAUTHORIZED)
            elif subscriber.queue.qsize() >= MAX_BUFFERED_EVENTS:
                self._disconnect(subscriber, CloseCode.TRY_AGAIN_LATER)
            elif envelope.is_addressed_to(subscriber.user_id):
                subscriber.queue.put_nowait(envelope.event_json)

    def _disconnect(self, subscriber: Subscriber, code: CloseCode) -> None:
        self.unsubscribe(subscriber)
        subscriber.queue.put_nowait(code)

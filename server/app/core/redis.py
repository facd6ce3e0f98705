"""Redis holds nothing durable. Callers catch RedisError and continue without it."""

from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url

from app.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # One immediate retry replaces a pooled connection that a restart closed.
        retry=Retry(NoBackoff(), 1),
    )


@cache
def get_key_prefix() -> str:
    """Return the prefix that separates deployments that share one Redis."""
    return f"{make_url(get_settings().database_url).database}:"


def build_key(*parts: object) -> str:
    """Return the name of a key or channel of this deployment."""
    return get_key_prefix() + ":".join(str(part) for part in parts)

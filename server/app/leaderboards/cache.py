"""Shares the aggregates of large boards between requests. Small boards are always exact."""

import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from threading import Lock
from typing import TypeVar

from cachetools import LRUCache, cached
from pydantic import BaseModel, ValidationError
from redis import RedisError

from app.core.redis import build_key, get_redis

logger = logging.getLogger(__name__)

MIN_CACHED_PLAYER_COUNT = 200
RETENTION = timedelta(minutes=10)


class Aggregate(BaseModel):
    player_count: int


AggregateT = TypeVar("AggregateT", bound=Aggregate)


@cached(LRUCache(maxsize=64), lock=Lock())
def _parse_aggregate(model: type[AggregateT], json_text: str) -> AggregateT:
    return model.model_validate_json(json_text)


def get_or_compute(
    name: str, model: type[AggregateT], max_age: timedelta, compute: Callable[[], AggregateT]
) -> AggregateT:
    """Return the stored aggregate. One caller in each `max_age` recomputes it for the others."""
    value_key = build_key("leaderboard", name)
    try:
        with get_redis().pipeline(transaction=False) as pipeline:
            pipeline.get(value_key)
            pipeline.set(f"{value_key}:fresh", 1, nx=True, ex=max_age)
            stored_json, is_refresh_due = pipeline.execute()
    except RedisError as error:
        logger.warning("Leaderboard %s was computed without its cache: %s", name, error)
        return compute()
    if stored_json is not None and not is_refresh_due:
        # An earlier release may have stored another shape.
        with suppress(ValidationError):
            return _parse_aggregate(model, stored_json)

    aggregate = compute()
    with suppress(RedisError):
        if aggregate.player_count >= MIN_CACHED_PLAYER_COUNT:
            get_redis().set(value_key, aggregate.model_dump_json(), ex=RETENTION)
        elif stored_json is not None:
            get_redis().delete(value_key)
    return aggregate

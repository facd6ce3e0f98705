"""Sends events to the sockets of every API process. Clients fetch what they miss."""

import logging
from collections.abc import Collection
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.orm import Session

from app.core.database import run_after_commit
from app.core.redis import build_key, get_redis

logger = logging.getLogger(__name__)


class Envelope(BaseModel):
    """What travels through Redis. Without `event_json`, it closes the sockets of `topic`."""

    topic: str
    event_json: str | None = None
    only_user_ids: frozenset[UUID] | None = None
    excluded_user_ids: frozenset[UUID] = frozenset()

    def is_addressed_to(self, user_id: UUID) -> bool:
        is_included = self.only_user_ids is None or user_id in self.only_user_ids
        return is_included and user_id not in self.excluded_user_ids


def get_redis_channel() -> str:
    return build_key("sockets")


def build_user_topic(user_id: UUID) -> str:
    """Return the topic to which every socket of a user subscribes."""
    return f"user:{user_id}"


def publish_after_commit(
    session: Session,
    topic: str,
    event: BaseModel,
    *,
    only_user_ids: Collection[UUID] | None = None,
    excluded_user_ids: Collection[UUID] = (),
) -> None:
    envelope = Envelope(
        topic=topic,
        event_json=event.model_dump_json(),
        only_user_ids=None if only_user_ids is None else frozenset(only_user_ids),
        excluded_user_ids=frozenset(excluded_user_ids),
    )
    run_after_commit(session, lambda: _publish(envelope))


def close_topic_sockets(session: Session, topic: str) -> None:
    """Close the sockets after the commit. Those that reconnect are authorised again."""
    run_after_commit(session, lambda: _publish(Envelope(topic=topic)))


def close_user_sockets(session: Session, user_id: UUID) -> None:
    close_topic_sockets(session, build_user_topic(user_id))


def _publish(envelope: Envelope) -> None:
    try:
        get_redis().publish(get_redis_channel(), envelope.model_dump_json())
    except RedisError as error:
        logger.warning("A socket event was not published: %s", error)

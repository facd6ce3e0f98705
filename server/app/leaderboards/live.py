"""Tells open boards that their scores changed. The event carries no data: clients read again."""

import logging
from collections.abc import Iterable
from datetime import timedelta

from redis import RedisError
from sqlalchemy.orm import Session

from app.core.redis import build_key, get_redis
from app.leaderboards.groups import find_group
from app.leaderboards.schemas import Board, LeaderboardChanged
from app.realtime.publishing import publish_after_commit
from app.users.models import User

logger = logging.getLogger(__name__)

# A topic gets at most one event in this interval. The app's follow-up read covers the rest.
EVENT_INTERVAL = timedelta(seconds=2)


def list_topics(boards: Iterable[Board], student: User) -> list[str]:
    topics = []
    for board in boards:
        if group := find_group(board, student):
            # Every house's board shows the totals of all four.
            topics.append(f"leaderboard:{board if board == Board.HOUSE else group.key}")
    return topics


def announce_change(session: Session, topics: list[str]) -> None:
    try:
        with get_redis().pipeline(transaction=False) as pipeline:
            for topic in topics:
                pipeline.set(build_key(topic, "announced"), 1, nx=True, ex=EVENT_INTERVAL)
            due_flags = pipeline.execute()
    except RedisError as error:
        logger.warning("A leaderboard change was not announced: %s", error)
        return
    for topic, is_due in zip(topics, due_flags, strict=True):
        if is_due:
            publish_after_commit(session, topic, LeaderboardChanged())

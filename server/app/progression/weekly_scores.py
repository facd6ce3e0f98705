from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.core.clock import get_uk_week_start
from app.progression.models import LedgerEntry, WeeklyScore
from app.progression.rules import ActivityKind
from app.users.models import User, UserStatus

GROUP_COLUMN_NAMES = ("house_id", "school_id", "region_code", "is_hidden")

_insert_score = insert(WeeklyScore)
UPSERT_SCORE = _insert_score.on_duplicate_key_update(
    xp=WeeklyScore.xp + _insert_score.inserted.xp,
    statement_item_count=(
        WeeklyScore.statement_item_count + _insert_score.inserted.statement_item_count
    ),
    **{name: _insert_score.inserted[name] for name in GROUP_COLUMN_NAMES},
).execution_options(dml_strategy="raw")


def add_weekly_score(session: Session, user: User, entry: LedgerEntry) -> None:
    session.execute(
        UPSERT_SCORE,
        {
            "user_id": user.id,
            "week_start": get_uk_week_start(entry.occurred_at),
            "xp": entry.xp,
            "statement_item_count": int(entry.kind == ActivityKind.STATEMENT_CHALLENGE_ITEM),
            **_get_groups(user),
        },
    )


def sync_weekly_scores(session: Session, user: User, now: datetime) -> None:
    """Copy a change of school, region, visibility or status to the weeks that boards show."""
    last_week_start = get_uk_week_start(now) - timedelta(weeks=1)
    session.execute(
        update(WeeklyScore)
        .where(WeeklyScore.user_id == user.id, WeeklyScore.week_start >= last_week_start)
        .values(_get_groups(user))
    )


def _get_groups(user: User) -> dict[str, Any]:
    return {
        "house_id": user.house_id,
        "school_id": user.school_id if user.school_confirmed_at else None,
        "region_code": user.region_code,
        "is_hidden": user.is_hidden_from_leaderboards or user.status != UserStatus.ACTIVE,
    }

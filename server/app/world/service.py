from datetime import datetime

from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.progression.queries import build_player_stats
from app.users.models import User
from app.world.events import WorldDraft, world_requested
from app.world.schemas import World


def build_world(session: Session, user: User, now: datetime) -> World:
    draft = WorldDraft(user, now)
    world_requested.send(session, draft)
    return World(
        stats=build_player_stats(user, to_uk_date(now)),
        display_name=user.display_name,
        avatar=user.avatar,
        house_id=user.house_id,
        quest_counts=draft.quest_counts,
        next_up=draft.suggestions[min(draft.suggestions)] if draft.suggestions else None,
    )

from sqlalchemy.orm import Session

from app.dorm.content import DECORATIONS
from app.progression.badges import UnlocksByBadgeId, unlocks_requested
from app.progression.schemas import Unlock


@unlocks_requested.connect
def add_decoration_unlocks(session: Session, unlocks: UnlocksByBadgeId) -> None:
    for decoration in DECORATIONS.get(session):
        if decoration.badge_id is not None:
            unlock = Unlock(kind="decoration", name=decoration.name, art=decoration.art)
            unlocks[decoration.badge_id].append(unlock)

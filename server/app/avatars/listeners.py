from sqlalchemy.orm import Session

from app.avatars.content import AVATAR_OPTIONS
from app.progression.badges import UnlocksByBadgeId, unlocks_requested
from app.progression.schemas import Unlock


@unlocks_requested.connect
def add_avatar_unlocks(session: Session, unlocks: UnlocksByBadgeId) -> None:
    for option in AVATAR_OPTIONS.get(session):
        if option.badge_id is not None:
            unlock = Unlock(kind="avatar_option", name=option.name, art="billed_cap")
            unlocks[option.badge_id].append(unlock)

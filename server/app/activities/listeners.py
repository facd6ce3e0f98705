from sqlalchemy.orm import Session

from app.activities.service import find_next_activity
from app.world.events import NextUpPriority, WorldDraft, world_requested
from app.world.schemas import NavigationTarget, NextUp


@world_requested.connect
def suggest_next_activity(session: Session, draft: WorldDraft) -> None:
    activity = find_next_activity(session, draft.user, draft.now)
    if activity is not None:
        draft.suggestions[NextUpPriority.UNFINISHED_ACTIVITY] = NextUp(
            title=activity.context if activity.kind == "taster" else activity.title,
            art=activity.art,
            target=NavigationTarget(screen="TaskPlayer", id=activity.id),
        )

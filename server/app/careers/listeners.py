import random

from sqlalchemy.orm import Session

from app.careers.service import list_careers
from app.core.clock import to_uk_date
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.world.events import NextUpPriority, WorldDraft, world_requested
from app.world.schemas import NavigationTarget, NextUp


@world_requested.connect
def suggest_unexplored_career(session: Session, draft: WorldDraft) -> None:
    explored_ids = get_recorded_ref_ids(session, draft.user.id, ActivityKind.CAREER_EXPLORED)
    careers = [career for career in list_careers(session) if career.id not in explored_ids]
    if not careers:
        return
    # Seeded, so that the card does not change each time the map is opened.
    career = random.Random(f"{draft.user.id}:{to_uk_date(draft.now)}").choice(careers)
    target = NavigationTarget(screen="CareerProfile", id=career.id)
    draft.suggestions[NextUpPriority.NEW_CAREER] = NextUp(
        title=career.title, art=career.art, target=target
    )

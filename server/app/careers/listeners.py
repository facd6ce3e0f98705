import random

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from app.careers.models import Career
from app.core.clock import to_uk_date
from app.progression.models import LedgerEntry
from app.progression.rules import ActivityKind
from app.world.events import NextUpPriority, WorldDraft, world_requested
from app.world.schemas import NavigationTarget, NextUp


@world_requested.connect
def suggest_unexplored_career(session: Session, draft: WorldDraft) -> None:
    is_explored = exists().where(
        LedgerEntry.user_id == draft.user.id,
        LedgerEntry.kind == ActivityKind.CAREER_EXPLORED,
        LedgerEntry.ref_id == Career.id,
    )
    careers = session.execute(
        select(Career.id, Career.title, Career.art).where(~is_explored).order_by(Career.id)
    ).all()
    if not careers:
        return
    # Seeded, so that the card does not change each time the map is opened.
    career = random.Random(f"{draft.user.id}:{to_uk_date(draft.now)}").choice(careers)
    target = NavigationTarget(screen="CareerProfile", id=career.id)
    draft.suggestions[NextUpPriority.NEW_CAREER] = NextUp(
        title=career.title, art=career.art, target=target
    )

from sqlalchemy import String, select, type_coerce
from sqlalchemy.orm import Session

from app.core.vocabulary import Skill
from app.progression.models import LedgerEntry
from app.progression.queries import get_skill_xp
from app.progression.rules import MAX_SKILL_LEVEL, SKILL_XP_PER_LEVEL, compute_skill_level
from app.skills.content import SKILL_GUIDES
from app.skills.models import Garden, GardenTheme
from app.skills.schemas import SkillEvidence, SkillGuide, SkillProgress, SkillsGarden
from app.users.models import User

EVIDENCE_COUNT = 8


def build_garden(session: Session, user: User) -> SkillsGarden:
    garden = session.get(Garden, user.id)
    skill_xp = get_skill_xp(user)
    return SkillsGarden(
        theme=garden.theme if garden else GardenTheme.GARDEN,
        max_level=MAX_SKILL_LEVEL,
        skills=[_build_progress(guide, skill_xp[guide.id]) for guide in SKILL_GUIDES.get(session)],
    )


def _build_progress(guide: SkillGuide, xp: int) -> SkillProgress:
    level = compute_skill_level(xp)
    return SkillProgress(
        **dict(guide),
        xp=xp,
        level=level,
        level_start_xp=(level - 1) * SKILL_XP_PER_LEVEL,
        next_level_xp=level * SKILL_XP_PER_LEVEL if level < MAX_SKILL_LEVEL else None,
    )


def list_evidence(session: Session, user: User, skill: Skill) -> list[SkillEvidence]:
    """Return the latest activities that paid XP to `skill`."""
    has_skill = type_coerce(LedgerEntry.skill_xp, String).contains(f'"{skill}"')
    rows = session.execute(
        select(LedgerEntry.title, LedgerEntry.skill_xp, LedgerEntry.occurred_on)
        .where(LedgerEntry.user_id == user.id, has_skill)
        .order_by(LedgerEntry.occurred_on.desc(), LedgerEntry.id.desc())
        .limit(EVIDENCE_COUNT)
    )
    return [
        SkillEvidence(title=row.title, xp=row.skill_xp[skill], occurred_on=row.occurred_on)
        for row in rows
    ]


def save_theme(session: Session, user: User, theme: GardenTheme) -> None:
    session.merge(Garden(user_id=user.id, theme=theme))

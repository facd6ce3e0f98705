from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.orm import Session

from app.careers.content import CAREER_LIST, SECTOR_LIST, UK_MEDIAN_PAY, CareerContent
from app.careers.schemas import CareerProfile, CareerSummary, SectorSummary
from app.careers.search import rank_titles
from app.core.errors import NotFoundError
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User


def list_sectors(session: Session) -> list[SectorSummary]:
    return SECTOR_LIST.get(session)


def get_sector_names(session: Session) -> dict[str, str]:
    return {sector.id: sector.name for sector in list_sectors(session)}


def list_careers(session: Session) -> list[CareerContent]:
    """Return every career, ordered by title."""
    return list(CAREER_LIST.get(session))


def get_career(session: Session, career_id: str) -> CareerContent:
    for career in CAREER_LIST.get(session):
        if career.id == career_id:
            return career
    raise NotFoundError("career_not_found", "We couldn't find that career.")


def summarize_careers(
    session: Session, user: User, careers: Iterable[CareerContent]
) -> list[CareerSummary]:
    explored_ids = get_recorded_ref_ids(session, user.id, ActivityKind.CAREER_EXPLORED)
    return [career.summaries[career.id in explored_ids] for career in careers]


def search_careers(session: Session, query: str, sector_id: str | None) -> list[CareerContent]:
    """Order by relevance with a `query`, and otherwise by title."""
    careers = [item for item in list_careers(session) if not sector_id or item.sector == sector_id]
    if not query.strip():
        return careers
    sector_names = get_sector_names(session)
    ranked_ids = rank_titles(
        query,
        {career.id: [career.title, *career.alternative_titles] for career in careers},
        {career.id: sector_names[career.sector] for career in careers},
    )
    careers_by_id = {career.id: career for career in careers}
    return [careers_by_id[career_id] for career_id in ranked_ids]


def get_career_profile(session: Session, user: User, career_id: str) -> CareerProfile:
    career = get_career(session, career_id)
    similar_careers = [get_career(session, similar_id) for similar_id in career.similar_career_ids]
    summary, *similar_summaries = summarize_careers(session, user, [career, *similar_careers])
    return CareerProfile(
        **vars(summary),
        sector_name=get_sector_names(session)[career.sector],
        summary=career.summary,
        hours=career.hours,
        day=career.day,
        skills=career.skills,
        school_subjects=career.school_subjects,
        routes=career.routes,
        similar_careers=similar_summaries,
        uk_median_pay=UK_MEDIAN_PAY.get(session),
    )


def explore_career(
    session: Session, user: User, career_id: str, occurred_at: datetime
) -> Reward | None:
    career = get_career(session, career_id)
    return record_activity(
        session,
        user,
        ActivityKind.CAREER_EXPLORED,
        career.id,
        career.title,
        occurred_at,
        skills=career.skills[:1],
    )

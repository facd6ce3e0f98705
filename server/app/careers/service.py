from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.careers.content import UK_MEDIAN_PAY
from app.careers.models import Career, Sector
from app.careers.schemas import CareerProfile, CareerSummary, SectorSummary
from app.careers.search import rank_titles
from app.core.errors import NotFoundError
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User


def list_sectors(session: Session) -> list[SectorSummary]:
    sectors = session.scalars(select(Sector).order_by(Sector.position))
    return [SectorSummary.model_validate(sector) for sector in sectors]


def get_career(session: Session, career_id: str) -> Career:
    career = session.get(Career, career_id)
    if career is None:
        raise NotFoundError("career_not_found", "We couldn't find that career.")
    return career


def list_career_summaries(
    session: Session,
    user: User,
    *,
    career_ids: Collection[str] | None = None,
    sector_id: str | None = None,
) -> list[CareerSummary]:
    """Return the careers that pass the filters, ordered by title."""
    statement = select(
        Career.id, Career.title, Career.alternative_titles, Career.sector_id, Career.art, Career.pay
    ).order_by(Career.title)
    if career_ids is not None:
        statement = statement.where(Career.id.in_(career_ids))
    if sector_id:
        statement = statement.where(Career.sector_id == sector_id)
    explored_ids = get_recorded_ref_ids(session, user.id, ActivityKind.CAREER_EXPLORED)
    return [
        CareerSummary(**row, is_explored=row["id"] in explored_ids)
        for row in session.execute(statement).mappings()
    ]


def search_careers(
    session: Session, user: User, query: str, sector_id: str | None = None
) -> list[CareerSummary]:
    careers = list_career_summaries(session, user, sector_id=sector_id)
    if not query.strip():
        return careers
    sector_names = {sector.id: sector.name for sector in list_sectors(session)}
    ranked_ids = rank_titles(
        query,
        {career.id: [career.title, *career.alternative_titles] for career in careers},
        {career.id: sector_names[career.sector_id] for career in careers},
    )
    careers_by_id = {career.id: career for career in careers}
    return [careers_by_id[career_id] for career_id in ranked_ids]


def get_career_profile(session: Session, user: User, career_id: str) -> CareerProfile:
    career = get_career(session, career_id)
    career_ids = [career.id, *career.similar_career_ids]
    summaries = list_career_summaries(session, user, career_ids=career_ids)
    summary, *similar_careers = sorted(summaries, key=lambda item: career_ids.index(item.id))
    return CareerProfile(
        **dict(summary),
        sector_name=session.get_one(Sector, career.sector_id).name,
        summary=career.summary,
        hours=career.hours,
        day=career.day,
        skills=career.skills,
        school_subjects=career.school_subjects,
        routes=career.routes,
        similar_careers=similar_careers,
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

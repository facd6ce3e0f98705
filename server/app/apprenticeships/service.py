from datetime import datetime

from sqlalchemy.orm import Session

from app.apprenticeships.content import SOURCE, STANDARDS, StandardContent
from app.apprenticeships.schemas import ApprenticeshipDetails, ApprenticeshipSummary
from app.careers.search import rank_titles
from app.careers.service import get_career, get_sector_names, list_careers, summarize_careers
from app.core.errors import NotFoundError
from app.progression.queries import has_activity
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User


def get_standard(session: Session, reference: str) -> StandardContent:
    standard = STANDARDS.get(session).get(reference)
    if standard is None:
        raise NotFoundError("apprenticeship_not_found", "We couldn't find that apprenticeship.")
    return standard


def search_standards(
    session: Session, query: str, career_id: str | None
) -> list[ApprenticeshipSummary]:
    """Order by relevance with a `query`, and otherwise by level and title."""
    standards = list(STANDARDS.get(session).values())
    if career_id is not None:
        references = get_career(session, career_id).apprenticeship_references
        standards = [standard for standard in standards if standard.reference in references]
    if query.strip():
        standards = _rank_standards(session, query, standards)
    return [ApprenticeshipSummary.model_validate(standard) for standard in standards]


def get_details(session: Session, user: User, reference: str) -> ApprenticeshipDetails:
    standard = get_standard(session, reference)
    careers = [
        item for item in list_careers(session) if reference in item.apprenticeship_references
    ]
    return ApprenticeshipDetails(
        **dict(standard),
        source=SOURCE.get(session),
        careers=summarize_careers(session, user, careers),
        is_explored=has_activity(session, user.id, ActivityKind.APPRENTICESHIP_EXPLORED, reference),
    )


def explore_standard(
    session: Session, user: User, reference: str, occurred_at: datetime
) -> Reward | None:
    title = get_standard(session, reference).title
    return record_activity(
        session, user, ActivityKind.APPRENTICESHIP_EXPLORED, reference, title, occurred_at
    )


def _rank_standards(
    session: Session, query: str, standards: list[StandardContent]
) -> list[StandardContent]:
    """Match a standard by its title, its reference or the names of the careers that it leads to."""
    standards_by_reference = {item.reference: item for item in standards}
    exact_match = standards_by_reference.get(query.strip().upper())
    if exact_match is not None:
        return [exact_match]

    titles = {item.reference: [item.title] for item in standards}
    for career in list_careers(session):
        for reference in career.apprenticeship_references:
            if reference in titles:
                titles[reference] += [career.title, *career.alternative_titles]
    sector_names = get_sector_names(session)
    ranked_references = rank_titles(
        query, titles, {item.reference: sector_names[item.sector] for item in standards}
    )
    return [standards_by_reference[reference] for reference in ranked_references]

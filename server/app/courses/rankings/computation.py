from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.courses.content import get_subject_codes
from app.courses.models import Course, LeagueEntry
from app.courses.rankings.rules import MEASURES, RankedCourse, compute_league_tables
from app.courses.rules import StudyMode
from app.courses.statistics import EARNINGS_STEP, merge_periods, round_to_step


def recompute_league_tables(session: Session) -> int:
    """Replace the app's own tables, leaving imported ones. Return the number of tables."""
    statement = select(Course.provider_ukprn, Course.specialism_codes, Course.statistics).filter_by(
        study_mode=StudyMode.FULL_TIME, is_first_degree=True, is_withdrawn=False
    )
    # A joint course's figures mix its subjects, so only single-subject courses count.
    courses = [
        RankedCourse(ukprn, subject_codes[0], statistics)
        for ukprn, specialism_codes, statistics in session.execute(statement)
        if len(subject_codes := get_subject_codes(specialism_codes)) == 1
    ]
    tables = compute_league_tables(courses)
    figures = (getattr(course.statistics, name) for course in courses for name in MEASURES)
    period = merge_periods([figure.period for figure in figures if figure])
    session.execute(delete(LeagueEntry).filter_by(is_imported=False))
    for subject_code, standings in tables.items():
        for standing in standings:
            continuation, employment, earnings = standing.outcomes.values
            session.add(
                LeagueEntry(
                    subject_code=subject_code,
                    is_imported=False,
                    provider_ukprn=standing.outcomes.ukprn,
                    rank=standing.rank,
                    period=period,
                    score=standing.score,
                    continuation=round(continuation),
                    employment=round(employment),
                    earnings=round_to_step(earnings, EARNINGS_STEP),
                )
            )
    session.flush()
    return len(tables)

from sqlalchemy.orm import Session

from app.core.errors import NotFoundError
from app.courses.rankings.queries import list_entries
from app.courses.rankings.rules import (
    MIN_COHORT_SIZE,
    MIN_PROVIDER_COUNT,
    MIN_SUBJECT_COUNT,
    OVERALL,
)
from app.courses.snapshot import get_snapshot
from app.league_tables.schemas import LeagueTable, LeagueTableRow, RankingMethod

METHOD = RankingMethod(
    min_cohort_size=MIN_COHORT_SIZE,
    min_provider_count=MIN_PROVIDER_COUNT,
    min_subject_count=MIN_SUBJECT_COUNT,
)


def get_league_table(session: Session, subject_code: str) -> LeagueTable:
    snapshot = get_snapshot(session)
    if subject_code != OVERALL and subject_code not in snapshot.reference.subjects:
        raise NotFoundError("subject_not_found", "We couldn't find that subject.")
    entries = list_entries(session, subject_code)
    teaching_ukprns = snapshot.ukprns_by_subject.get(subject_code, set())
    rows = [
        LeagueTableRow(
            provider_ukprn=provider.ukprn,
            provider_name=provider.name,
            town=provider.home.town,
            region_code=provider.home.region,
            rank=entry.rank,
            score=entry.score,
            continuation=entry.continuation,
            employment=entry.employment,
            earnings=entry.earnings,
        )
        for entry in entries
        if (provider := snapshot.providers.get(entry.provider_ukprn))
    ]
    return LeagueTable(
        items=rows,
        total_count=len(rows),
        publisher=entries[0].publisher if entries else None,
        year=entries[0].year if entries else None,
        period=entries[0].period if entries else None,
        method=METHOD,
        unranked_count=len(teaching_ukprns - {row.provider_ukprn for row in rows}),
    )

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.courses.models import LeagueEntry


@dataclass(frozen=True, slots=True)
class LeagueRank:
    rank: int
    ranked_count: int
    publisher: str | None
    year: int | None


def select_shown_entries(entries: Sequence[LeagueEntry]) -> list[LeagueEntry]:
    """An imported ranking replaces the computed one for its subject."""
    imported_codes = {entry.subject_code for entry in entries if entry.is_imported}
    return [
        entry for entry in entries if entry.is_imported == (entry.subject_code in imported_codes)
    ]


def list_entries(session: Session, subject_code: str) -> list[LeagueEntry]:
    statement = select(LeagueEntry).filter_by(subject_code=subject_code)
    ordering = (LeagueEntry.rank, LeagueEntry.provider_ukprn)
    return select_shown_entries(session.scalars(statement.order_by(*ordering)).all())


def load_ranks(session: Session) -> dict[tuple[str, str], LeagueRank]:
    """Return every rank that is shown, keyed by subject code and UKPRN."""
    entries = select_shown_entries(session.scalars(select(LeagueEntry)).all())
    ranked_counts = Counter(entry.subject_code for entry in entries)
    return {
        (entry.subject_code, entry.provider_ukprn): LeagueRank(
            entry.rank, ranked_counts[entry.subject_code], entry.publisher, entry.year
        )
        for entry in entries
    }

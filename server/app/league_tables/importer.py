"""Imports a publisher's rankings, which replace the app's own for the subjects that they cover."""

from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.courses.content import COURSE_REFERENCE
from app.courses.importing.provider_lookup import PROVIDER_COLUMN, ProviderLookup
from app.courses.importing.sheets import Cells, normalize_choice, parse_sheet
from app.courses.models import LeagueEntry
from app.courses.rankings.rules import OVERALL
from app.courses.state import mark_catalogue_changed

MAX_RANK = 1000
COLUMNS = {
    **PROVIDER_COLUMN,
    "subject": ("subject code", "table"),
    "rank": ("position", "ranking"),
    "publisher": ("source",),
    "year": ("edition",),
}


def import_rankings(session: Session, path: Path) -> int:
    """Replace each table that the file has rows for, and return the number of ranks."""
    mark_catalogue_changed(session)
    providers = ProviderLookup(session)
    subject_codes = {OVERALL: OVERALL}
    for subject in COURSE_REFERENCE.get(session).subjects.values():
        subject_codes |= dict.fromkeys(
            map(normalize_choice, (subject.code, subject.name)), subject.code
        )
    editions: dict[str, tuple[str, int]] = {}

    def parse_row(cells: Cells) -> dict[tuple[str, str], int]:
        subject_code = subject_codes.get(normalize_choice(cells.find_text("subject") or OVERALL))
        if subject_code is None:
            raise cells.build_error("subject", "overall, or a name or code from subjects.yaml")
        edition = (cells.get_text("publisher"), cells.get_year("year"))
        if editions.setdefault(subject_code, edition) != edition:
            raise cells.build_error("publisher", "one publisher and year for each table")
        return {(subject_code, providers.get_ukprn(cells)): cells.get_number("rank", 1, MAX_RANK)}

    ranks = parse_sheet(path, COLUMNS, ("provider", "rank", "publisher", "year"), parse_row)
    session.execute(
        delete(LeagueEntry).where(LeagueEntry.is_imported, LeagueEntry.subject_code.in_(editions))
    )
    for (subject_code, ukprn), rank in ranks.items():
        publisher, year = editions[subject_code]
        session.add(
            LeagueEntry(
                subject_code=subject_code,
                is_imported=True,
                provider_ukprn=ukprn,
                rank=rank,
                publisher=publisher,
                year=year,
            )
        )
    return len(ranks)

"""Runs on the 2025/26 release, when DISCOVER_UNI_ARCHIVE names it."""

import pytest

from app.core.database import create_session
from app.courses.importing.importer import ImportSummary
from app.courses.search.schema import SearchRequest
from app.courses.snapshot import CatalogueSnapshot, get_snapshot
from dev.courses import find_full_archive
from tests.courses.factories import CAMBRIDGE, import_file
from tests.courses.search_cases import PROVIDER_CASES, SYMBOL_QUERIES, TITLE_CASES
from tests.support.snapshots import DatabaseSnapshots

ARCHIVE = find_full_archive()

pytestmark = pytest.mark.skipif(ARCHIVE is None, reason="DISCOVER_UNI_ARCHIVE is not set")


@pytest.fixture(scope="module")
def imported(
    database_snapshots: DatabaseSnapshots,
) -> tuple[ImportSummary, CatalogueSnapshot]:
    """The snapshot is in memory, so the rows are removed again at once."""
    assert ARCHIVE is not None
    try:
        with create_session() as session:
            return import_file(session, ARCHIVE), get_snapshot(session)
    finally:
        database_snapshots.restore()


@pytest.fixture
def summary(imported: tuple[ImportSummary, CatalogueSnapshot]) -> ImportSummary:
    return imported[0]


@pytest.fixture
def snapshot(imported: tuple[ImportSummary, CatalogueSnapshot]) -> CatalogueSnapshot:
    return imported[1]


def test_every_course_and_provider_is_imported(summary: ImportSummary) -> None:
    assert (summary.course_count, summary.provider_count) == (30_897, 477)


def test_every_provider_is_in_our_table(summary: ImportSummary) -> None:
    assert summary.unknown_providers == []


def test_every_usable_distribution_gives_an_estimate(summary: ImportSummary) -> None:
    assert summary.estimate_count == 24_992


def test_cambridge_computer_science_is_capped_at_168(snapshot: CatalogueSnapshot) -> None:
    request = SearchRequest("computer science", provider_ukprn=CAMBRIDGE)

    assert snapshot.index.search(request).listings[0].tariff == 168


@pytest.mark.parametrize(("query", "expected_title"), TITLE_CASES)
def test_the_relevant_title_is_first(
    snapshot: CatalogueSnapshot, query: str, expected_title: str
) -> None:
    assert snapshot.index.search(SearchRequest(query)).listings[0].title == expected_title


@pytest.mark.parametrize(("query", "expected_name"), PROVIDER_CASES)
def test_the_named_provider_is_first(
    snapshot: CatalogueSnapshot, query: str, expected_name: str
) -> None:
    assert snapshot.index.search(SearchRequest(query)).listings[0].provider_name == expected_name


@pytest.mark.parametrize("query", SYMBOL_QUERIES)
def test_symbols_never_match_the_whole_catalogue(snapshot: CatalogueSnapshot, query: str) -> None:
    assert snapshot.index.search(SearchRequest(query)).total_count < 2000

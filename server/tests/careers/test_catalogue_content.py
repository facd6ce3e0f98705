import re
from collections import Counter

import pytest

from app.apprenticeships.content import load_standards
from app.careers.content import load_careers, load_sectors
from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY

READER = ContentReader(CONTENT_DIRECTORY)
SECTORS = load_sectors(READER)
CAREERS = load_careers(READER, SECTORS)
STANDARDS = load_standards(READER, SECTORS, CAREERS)
CAREER_IDS = {career.id for career in CAREERS}
MAX_SENTENCE_WORD_COUNT = 25


def list_sentences() -> list[str]:
    texts = [standard.summary for standard in STANDARDS.values()]
    for career in CAREERS:
        texts += [career.summary, *(entry.text for entry in career.day)]
        texts += [route.detail for route in career.routes]
    return [sentence for text in texts for sentence in re.split(r"(?<=[.?!]) ", text)]


def test_catalogue_has_at_least_250_careers() -> None:
    assert len(CAREERS) >= 250


def test_every_sector_has_at_least_five_careers() -> None:
    career_counts = Counter(career.sector for career in CAREERS)

    assert [sector.id for sector in SECTORS if career_counts[sector.id] < 5] == []


@pytest.mark.parametrize(
    "career_id",
    ["vet", "pilot", "solicitor", "architect", "games-developer", "content-creator", "footballer"],
)
def test_catalogue_includes_careers_that_students_ask_for(career_id: str) -> None:
    assert career_id in CAREER_IDS


def test_every_career_links_to_other_existing_careers() -> None:
    for career in CAREERS:
        assert career.similar_career_ids, career.id
        assert set(career.similar_career_ids) <= CAREER_IDS - {career.id}, career.id


def test_no_sentence_is_repeated() -> None:
    sentence_counts = Counter(list_sentences())

    assert [sentence for sentence, count in sentence_counts.items() if count > 1] == []


def test_sentences_are_short() -> None:
    assert [text for text in list_sentences() if len(text.split()) > MAX_SENTENCE_WORD_COUNT] == []


def test_survey_pay_names_its_occupation_group() -> None:
    for career in CAREERS:
        if career.pay.measure != "varies" and career.pay.source.startswith("ONS"):
            assert career.pay.occupation_group, career.id


def test_weekly_hours_have_a_source_and_year() -> None:
    for career in CAREERS:
        if career.hours.low is not None:
            assert None not in (career.hours.source, career.hours.year), career.id


def test_career_with_an_apprenticeship_route_names_a_standard() -> None:
    for career in CAREERS:
        if any(route.kind == "apprenticeship" for route in career.routes):
            assert career.apprenticeship_references, career.id


def test_catalogue_has_at_least_150_apprenticeship_standards() -> None:
    assert len(STANDARDS) >= 150


def test_careers_and_standards_link_both_ways() -> None:
    references = {item for career in CAREERS for item in career.apprenticeship_references}

    assert references == set(STANDARDS)


def test_each_standard_links_to_its_own_page() -> None:
    for reference, standard in STANDARDS.items():
        assert reference.lower() in standard.url.lower()

from datetime import date

import pytest

from app.applications.rules import estimate_entry_year
from app.core.vocabulary import Region

TODAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    ("birth_date", "expected_year"),
    [(date(2009, 8, 31), 2027), (date(2009, 9, 1), 2028), (date(2000, 1, 1), 2027)],
)
def test_entry_year_follows_the_school_year(birth_date: date, expected_year: int) -> None:
    assert estimate_entry_year(birth_date, Region.LONDON, TODAY) == expected_year


@pytest.mark.parametrize(
    ("birth_date", "expected_year"), [(date(2010, 2, 28), 2027), (date(2010, 3, 1), 2028)]
)
def test_a_scottish_year_group_starts_in_march(birth_date: date, expected_year: int) -> None:
    assert estimate_entry_year(birth_date, Region.SCOTLAND, TODAY) == expected_year


@pytest.mark.parametrize(
    ("birth_date", "expected_year"), [(date(2009, 7, 1), 2027), (date(2009, 7, 2), 2028)]
)
def test_a_northern_irish_year_group_starts_in_july(birth_date: date, expected_year: int) -> None:
    assert estimate_entry_year(birth_date, Region.NORTHERN_IRELAND, TODAY) == expected_year

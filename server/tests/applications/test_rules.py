from datetime import date

import pytest

from app.applications.rules import estimate_entry_year


@pytest.mark.parametrize(
    ("birth_date", "expected_year"),
    [(date(2009, 8, 31), 2027), (date(2009, 9, 1), 2028), (date(2000, 1, 1), 2027)],
)
def test_entry_year_follows_the_school_year(birth_date: date, expected_year: int) -> None:
    assert estimate_entry_year(birth_date, today=date(2027, 1, 10)) == expected_year

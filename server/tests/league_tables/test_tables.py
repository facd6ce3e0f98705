import pytest

from tests.support.client import UserClient

pytestmark = pytest.mark.usefixtures("courses")


def test_our_own_table_lists_providers_in_rank_order(student: UserClient) -> None:
    table = student.get("/league-tables/CAH16-01").json()

    assert table["publisher"] is None
    assert [row["providerName"] for row in table["items"][:2]] == ["LSE", "King's College London"]


def test_providers_with_thin_data_are_counted_as_unranked(student: UserClient) -> None:
    table = student.get("/league-tables/CAH04-01").json()

    assert (table["items"], table["unrankedCount"]) == ([], 2)


def test_an_unknown_subject_is_not_found(student: UserClient) -> None:
    assert student.get("/league-tables/CAH99-99").status_code == 404

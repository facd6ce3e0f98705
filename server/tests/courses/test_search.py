from typing import Any

import pytest
from fastapi.testclient import TestClient

from tests.courses.factories import LEEDS, SAMPLE_COURSES, save_120_points
from tests.courses.search_cases import PROVIDER_CASES, SYMBOL_QUERIES, TITLE_CASES
from tests.support.client import UserClient

pytestmark = pytest.mark.usefixtures("courses")

CODES_BY_ID = {course.id: code for code, course in SAMPLE_COURSES.items()}


def search_courses(student: UserClient, **parameters: Any) -> Any:
    return student.get("/courses", params=parameters).raise_for_status().json()


def search_codes(student: UserClient, **parameters: Any) -> list[str]:
    return [CODES_BY_ID[item["id"]] for item in search_courses(student, **parameters)["items"]]


def test_search_needs_a_signed_in_user(client: TestClient) -> None:
    assert client.get("/courses").status_code == 401


@pytest.mark.parametrize(("query", "expected_title"), TITLE_CASES)
def test_the_relevant_title_is_first(student: UserClient, query: str, expected_title: str) -> None:
    assert search_courses(student, query=query)["items"][0]["title"] == expected_title


@pytest.mark.parametrize(("query", "expected_name"), PROVIDER_CASES)
def test_the_named_provider_is_first(student: UserClient, query: str, expected_name: str) -> None:
    assert search_courses(student, query=query)["items"][0]["providerName"] == expected_name


@pytest.mark.parametrize("query", SYMBOL_QUERIES)
def test_symbols_never_match_the_whole_catalogue(student: UserClient, query: str) -> None:
    assert search_courses(student, query=query)["totalCount"] < len(SAMPLE_COURSES) / 2


def test_an_abbreviation_is_not_also_a_prefix(student: UserClient) -> None:
    assert search_codes(student, query="PE") == ["pe"]


def test_an_overlong_query_is_refused(student: UserClient) -> None:
    assert student.get("/courses", params={"query": "a" * 201}).status_code == 422


@pytest.mark.parametrize(
    ("parameters", "expected_codes"),
    [
        ({"subjectCode": "CAH04-01"}, {"psychology-leeds", "psychology-kings"}),
        ({"query": "law", "regionCode": "london"}, {"law-lse", "law-kings"}),
        ({"query": "law", "minTariff": 112, "maxTariff": 128}, {"law-northumbria", "law-leeds"}),
        ({"minTariff": 128, "maxTariff": 112}, set()),
        ({"studyMode": "part_time"}, {"law-part-time"}),
        ({"hasPlacementYear": True}, {"law-northumbria"}),
        ({"query": "law", "providerUkprn": LEEDS}, {"law-leeds", "french-law"}),
        ({"query": "fashion", "regionCode": "london"}, {"fashion"}),
        ({"query": "fashion", "regionCode": "west_midlands"}, set()),
    ],
)
def test_filters(student: UserClient, parameters: dict[str, Any], expected_codes: set[str]) -> None:
    assert set(search_codes(student, **parameters)) == expected_codes


def test_a_career_narrows_the_search_to_its_subjects(student: UserClient) -> None:
    titles = {item["title"] for item in search_courses(student, careerId="solicitor")["items"]}

    assert titles == {"Law", "French with Law"}


@pytest.mark.parametrize(
    ("career_id", "expected_codes"), [("pe-teacher", ["pe"]), ("sports-coach", [])]
)
def test_a_career_narrows_its_subject_to_titles_with_one_of_its_phrases(
    student: UserClient, career_id: str, expected_codes: list[str]
) -> None:
    assert search_codes(student, careerId=career_id) == expected_codes


@pytest.mark.parametrize("sort", ["rank", "earnings"])
def test_courses_without_the_sorted_figure_come_last(student: UserClient, sort: str) -> None:
    codes = search_codes(student, query="law", sort=sort)

    assert (codes[:3], codes[-1] in {"french-law", "law-part-time"}) == (
        ["law-lse", "law-kings", "law-leeds"],
        True,
    )


def test_best_fit_puts_good_fits_first_then_safe_courses(student: UserClient) -> None:
    save_120_points(student)

    items = search_courses(student, query="law", sort="best_fit")["items"]

    assert [item["fit"] for item in items[:4]] == ["good_fit", "good_fit", "safe", "reach"]


def test_pages_cover_every_course_once(student: UserClient) -> None:
    offsets = range(0, len(SAMPLE_COURSES) + 5, 5)

    codes = [code for offset in offsets for code in search_codes(student, limit=5, offset=offset)]

    assert sorted(codes) == sorted(SAMPLE_COURSES)


def test_strongest_fits_balance_a_good_fit_a_safe_course_and_a_reach(student: UserClient) -> None:
    save_120_points(student)

    group = student.get("/courses/strongest-fits").json()["groups"][0]

    assert group["subject"]["name"] == "Law"
    assert [course["fit"] for course in group["courses"]] == ["good_fit", "safe", "reach"]


def test_strongest_fits_are_empty_without_grades(student: UserClient) -> None:
    assert student.get("/courses/strongest-fits").json() == {"studentPoints": None, "groups": []}

from typing import Any

import pytest

from tests.courses.factories import get_course_id, save_120_points
from tests.support.client import UserClient

pytestmark = pytest.mark.usefixtures("courses")


def get_course(student: UserClient, code: str) -> Any:
    return student.get(f"/courses/{get_course_id(code)}").json()


def record_comparison(student: UserClient, codes: list[str]) -> int:
    body = {"courseIds": [get_course_id(code) for code in codes]}
    return student.post("/courses/comparisons", json=body).status_code


@pytest.mark.parametrize(
    ("code", "expected_tariff", "expected_fit"),
    [
        ("law-coventry", 104, "safe"),
        ("law-northumbria", 112, "good_fit"),
        ("law-leeds", 128, "good_fit"),
        ("psychology-leeds", 144, "reach"),
        ("forestry", None, "no_tariff_data"),
    ],
)
def test_fit_for_120_predicted_points(
    student: UserClient, code: str, expected_tariff: int | None, expected_fit: str
) -> None:
    save_120_points(student)

    course = get_course(student, code)

    assert (course["tariff"], course["fit"]) == (expected_tariff, expected_fit)


def test_a_tariff_from_entrants_is_labelled_as_an_estimate(student: UserClient) -> None:
    assert get_course(student, "law-leeds")["isTariffEstimated"]


def test_a_provider_has_the_name_and_town_that_students_know(student: UserClient) -> None:
    course = get_course(student, "pe")

    assert (course["providerName"], course["towns"]) == (
        "Northumbria University",
        ["Newcastle upon Tyne"],
    )


def test_an_unknown_provider_has_its_legal_name_and_nation(student: UserClient) -> None:
    course = get_course(student, "forestry")

    assert (course["providerName"], course["towns"]) == ("Glen Institute Limited", ["Scotland"])


def test_a_joint_courses_main_subject_is_the_first_in_its_title(student: UserClient) -> None:
    assert get_course(student, "french-law")["subjectNames"] == ["French", "Law"]


def test_a_course_shows_its_providers_rank_in_the_subject(student: UserClient) -> None:
    (rank,) = get_course(student, "law-leeds")["ranks"]

    assert (rank["subjectName"], rank["rank"], rank["rankedCount"]) == ("Law", 3, 5)


def test_a_course_lists_related_careers(student: UserClient) -> None:
    assert "solicitor" in [
        item["id"] for item in get_course(student, "law-leeds")["relatedCareers"]
    ]


@pytest.mark.parametrize(
    ("career_id", "is_related"), [("pe-teacher", True), ("sports-coach", False)]
)
def test_a_related_career_needs_one_of_its_phrases_in_the_course_title(
    student: UserClient, career_id: str, is_related: bool
) -> None:
    career_ids = [item["id"] for item in get_course(student, "pe")["relatedCareers"]]

    assert (career_id in career_ids) is is_related


def test_an_unknown_course_is_not_found(student: UserClient) -> None:
    assert student.get("/courses/unknown").status_code == 404


def test_exploring_a_course_pays_once(student: UserClient) -> None:
    url = f"/courses/{get_course_id('design')}/exploration"

    rewards = [student.post(url).json()["reward"] for _ in range(2)]

    assert [reward is not None for reward in rewards] == [True, False]


@pytest.mark.parametrize(
    ("codes", "expected_status"),
    [(["ai", "pe", "design"], 200), (["ai", "pe", "design", "fashion"], 422), (["ai", "ai"], 422)],
)
def test_a_comparison_has_two_or_three_courses(
    student: UserClient, codes: list[str], expected_status: int
) -> None:
    assert record_comparison(student, codes) == expected_status

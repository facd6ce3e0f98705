import pytest
from fastapi.testclient import TestClient

from app.progression.rules import ACTIVITY_RULES, ActivityKind
from tests.support.client import UserClient


def search_career_ids(student: UserClient, **parameters: str) -> list[str]:
    return [career["id"] for career in student.get("/careers", params=parameters).json()["items"]]


def test_careers_need_a_signed_in_user(client: TestClient) -> None:
    assert client.get("/careers").status_code == 401


def test_one_page_can_hold_every_career(student: UserClient) -> None:
    page = student.get("/careers", params={"limit": 300}).json()

    assert len(page["items"]) == page["totalCount"] >= 120


def test_the_sector_filter_keeps_only_that_sector(student: UserClient) -> None:
    careers = student.get("/careers", params={"sector": "healthcare"}).json()["items"]

    assert {career["sectorId"] for career in careers} == {"healthcare"}


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("paramedic", "paramedic"),
        ("PARAM", "paramedic"),
        ("parmedic", "paramedic"),
        ("sofware devloper", "software-developer"),
        ("care assistant", "care-worker"),
        ("nurses", "nurse"),
        ("fire fighter", "firefighter"),
        ("electrishun", "electrician"),
        ("fisiotherapist", "physiotherapist"),
        ("vet", "vet"),
    ],
)
def test_search_forgives_typos_and_knows_alternative_titles(
    student: UserClient, query: str, expected_id: str
) -> None:
    assert search_career_ids(student, query=query)[:1] == [expected_id]


@pytest.mark.parametrize("query", ["%", '"', "zzzzqq", "\U0001f680"])
def test_a_meaningless_query_finds_nothing(student: UserClient, query: str) -> None:
    assert search_career_ids(student, query=query) == []


def test_a_profile_has_its_sector_similar_careers_and_the_uk_median(student: UserClient) -> None:
    profile = student.get("/careers/paramedic").json()

    assert profile["sectorName"] == "Healthcare"
    assert profile["similarCareers"]
    assert profile["ukMedianPay"]["median"] == 39039


def test_an_unknown_career_is_not_found(student: UserClient) -> None:
    assert student.get("/careers/wizard").json()["code"] == "career_not_found"


def test_exploring_a_career_pays_once(student: UserClient) -> None:
    first, second = (student.post("/careers/paramedic/exploration").json() for _ in range(2))

    assert first["reward"]["xp"] == ACTIVITY_RULES[ActivityKind.CAREER_EXPLORED].xp
    assert second == {"reward": None}


def test_exploring_grows_the_careers_first_skill(student: UserClient) -> None:
    reward = student.post("/careers/paramedic/exploration").json()["reward"]

    skills = student.get("/careers/paramedic").json()["skills"]

    assert [gain["skill"] for gain in reward["skillXp"]] == skills[:1]


def test_an_explored_career_is_marked(student: UserClient) -> None:
    student.post("/careers/paramedic/exploration")

    careers = student.get("/careers", params={"limit": 300}).json()["items"]

    assert [career["id"] for career in careers if career["isExplored"]] == ["paramedic"]

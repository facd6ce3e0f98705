from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from sqlalchemy.orm import Session

from app.core.vocabulary import District
from app.progression.rules import ActivityKind
from tests.progression.factories import create_activity
from tests.quests.factories import get_quest, list_quests
from tests.support.client import UserClient
from tests.support.clock import FakeClock

CAMPUS_TOUR_ID = "challenge:campus-tour"
CLAIM_URL = f"/quests/{CAMPUS_TOUR_ID}/claim"


def finish_campus_tour(session: Session, student: UserClient) -> None:
    for _ in range(5):
        create_activity(session, student.user, ActivityKind.COURSE_EXPLORED, xp=0)


def test_each_district_has_at_least_three_challenges(student: UserClient) -> None:
    counts = Counter(quest["goals"][0]["district"] for quest in list_quests(student, "challenge"))

    assert all(counts[district] >= 3 for district in District)


def test_a_district_offers_its_next_challenge_after_one_is_finished(
    session: Session, student: UserClient
) -> None:
    state_before = get_quest(student, "challenge:side-by-side")["state"]

    finish_campus_tour(session, student)

    assert state_before == "upcoming"
    assert get_quest(student, "challenge:side-by-side")["state"] == "active"


def test_a_goal_of_different_games_counts_each_once(session: Session, student: UserClient) -> None:
    for game_id in ("who-am-i", "who-am-i", "tool-match"):
        create_activity(session, student.user, ActivityKind.ARCADE_GAME_PLAYED, game_id)

    assert get_quest(student, "challenge:warm-up")["goals"][0]["progress"] == 2


def test_an_unfinished_quest_cannot_be_claimed(student: UserClient) -> None:
    assert student.post(CLAIM_URL).json()["code"] == "quest_unfinished"


def test_an_unknown_quest_cannot_be_claimed(student: UserClient) -> None:
    assert student.post("/quests/challenge:unknown/claim").status_code == 404


def test_a_50_xp_claim_pays_once_however_it_is_repeated(
    session: Session, student: UserClient
) -> None:
    finish_campus_tour(session, student)
    key = uuid4()

    student.post(CLAIM_URL, key=key)
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(lambda _: student.post(CLAIM_URL, key=key), range(2)))
    student.post(CLAIM_URL)

    assert student.get("/world").json()["stats"]["xp"] == 50


def test_the_tab_counts_daily_quests_but_not_unfinished_challenges(student: UserClient) -> None:
    counts = student.get("/world").json()["questCounts"]

    assert counts["total"] == 3
    assert sum(counts[district] for district in District) == 3 + len(District)


def test_a_reward_to_claim_is_next_up(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    finish_campus_tour(session, student)
    clock.advance(days=1)

    target = student.get("/world").json()["nextUp"]["target"]

    assert target == {"screen": "Quests", "id": "challenge"}

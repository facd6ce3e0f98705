from datetime import timedelta
from itertools import combinations
from typing import Any

import pytest
from sqlalchemy.orm import Session

from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.matching.content import load_cards
from app.matching.rules import Interest
from app.matching.service import InterestCount, count_top_interests, get_top_interests
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import create_student, create_teacher

CARDS = load_cards(ContentReader(CONTENT_DIRECTORY))


def take_quiz(student: UserClient, *liked_interests: Interest, **options: Any) -> Any:
    answers = {card.id: "yes" if card.interest in liked_interests else "no" for card in CARDS}
    response = student.put("/interest-quiz/answers", json={"answers": answers}, **options)
    assert response.status_code == 200, response.text
    return response.json()


def get_result(student: UserClient) -> Any:
    return student.get("/career-matches").json()["result"]


def test_quiz_has_four_cards_for_each_interest(student: UserClient) -> None:
    cards = student.get("/interest-quiz").json()["cards"]

    assert sorted(card["interest"] for card in cards) == sorted(list(Interest) * 4)


def test_there_is_no_result_before_the_quiz(student: UserClient) -> None:
    assert get_result(student) is None


def test_social_and_investigative_answers_match_healthcare(student: UserClient) -> None:
    take_quiz(student, Interest.SOCIAL, Interest.INVESTIGATIVE)

    assert "healthcare" in [match["career"]["sectorId"] for match in get_result(student)["matches"]]


@pytest.mark.parametrize("interest_count", [1, 2])
def test_any_leading_interests_give_eight_explained_matches_and_two_surprises(
    student: UserClient, interest_count: int
) -> None:
    for interests in combinations(Interest, interest_count):
        result = take_quiz(student, *interests)["result"]

        assert (len(result["matches"]), len(result["surprises"])) == (8, 2), interests
        for match in result["matches"] + result["surprises"]:
            assert match["sharedInterests"]
            assert set(match["sharedInterests"]) <= set(interests)


def test_result_names_the_shared_interest_of_each_good_match(student: UserClient) -> None:
    interest_by_career_id = take_quiz(student, Interest.SOCIAL)["result"]["interestByCareerId"]

    assert interest_by_career_id["youth-worker"] == "social"
    assert "welder" not in interest_by_career_id


def test_top_interest_lists_the_cards_that_were_liked(student: UserClient) -> None:
    [top_interest] = take_quiz(student, Interest.SOCIAL)["result"]["topInterests"]

    assert "Help a nervous child learn to swim" in top_interest["likedCardTexts"]


def test_identical_answers_give_no_matches(student: UserClient) -> None:
    assert take_quiz(student, *Interest)["result"]["matches"] == []


def test_retake_replaces_the_result(student: UserClient) -> None:
    take_quiz(student, Interest.SOCIAL)
    take_quiz(student, Interest.ARTISTIC)

    assert get_result(student)["topInterests"][0]["interest"] == "artistic"


def test_quiz_pays_once(student: UserClient) -> None:
    assert take_quiz(student, Interest.SOCIAL)["reward"]["xp"] == 60
    assert take_quiz(student, Interest.ARTISTIC)["reward"] is None


def test_earlier_quiz_that_syncs_late_keeps_the_newer_result(
    student: UserClient, clock: FakeClock
) -> None:
    take_quiz(student, Interest.SOCIAL)
    take_quiz(student, Interest.ARTISTIC, occurred_at=clock.now() - timedelta(hours=1))

    assert get_result(student)["topInterests"][0]["interest"] == "social"


def test_incomplete_answers_are_refused(student: UserClient) -> None:
    response = student.put("/interest-quiz/answers", json={"answers": {CARDS[0].id: "yes"}})

    assert (response.status_code, response.json()["code"]) == (422, "quiz_incomplete")


def test_teacher_cannot_read_matches(session: Session, sign_in: SignIn) -> None:
    assert sign_in(create_teacher(session)).get("/career-matches").status_code == 403


def test_top_interests_omit_students_without_a_result(
    session: Session, student: UserClient
) -> None:
    classmate = create_student(session)
    take_quiz(student, Interest.SOCIAL)

    top_interests = get_top_interests(session, [student.user.id, classmate.id])

    assert top_interests == {student.user.id: [Interest.SOCIAL]}


def test_class_counts_put_the_most_common_interest_first(session: Session, sign_in: SignIn) -> None:
    user_ids = []
    for interest in [Interest.REALISTIC, Interest.SOCIAL, Interest.SOCIAL]:
        student = sign_in(create_student(session))
        take_quiz(student, interest)
        user_ids.append(student.user.id)

    assert count_top_interests(session, user_ids) == [
        InterestCount(Interest.SOCIAL, 2),
        InterestCount(Interest.REALISTIC, 1),
    ]

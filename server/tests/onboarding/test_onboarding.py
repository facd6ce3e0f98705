import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from app.onboarding.content import HOUSE_QUIZ
from app.onboarding.rules import choose_house
from app.users.avatar import DEFAULT_AVATAR
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student


@pytest.fixture
def newcomer(session: Session, sign_in: SignIn) -> UserClient:
    return sign_in(create_student(session, house_id=None, region_code=None, is_onboarded=False))


def answer_quiz(session: Session, student: UserClient, house_id: int) -> Response:
    answers = [
        option.id
        for question in HOUSE_QUIZ.get(session)
        for option in question.options
        if option.house_id == house_id
    ]
    return student.post("/onboarding/house", json={"answers": answers})


def finish_onboarding(student: UserClient, **avatar_values: str) -> Response:
    avatar = DEFAULT_AVATAR.model_dump() | avatar_values
    return student.put("/onboarding", json={"avatar": avatar, "regionCode": "wales"})


def test_onboarding_ends_with_one_house_0_xp_and_level_1(
    session: Session, newcomer: UserClient
) -> None:
    answer_quiz(session, newcomer, house_id=3)
    profile = finish_onboarding(newcomer, top="hijab", accessories="round").json()

    world = newcomer.get("/world").json()

    assert (profile["isOnboarded"], profile["regionCode"]) == (True, "wales")
    assert (world["houseId"], world["avatar"]["top"]) == (3, "hijab")
    assert (world["stats"]["xp"], world["stats"]["level"]) == (0, 1)


def test_the_quiz_has_eight_questions_and_reveals_no_houses(newcomer: UserClient) -> None:
    questions = newcomer.get("/onboarding").json()["questions"]

    assert [len(question["options"]) for question in questions] == [4] * 8
    assert set(questions[0]["options"][0]) == {"id", "text"}


def test_each_house_is_the_first_option_equally_often(session: Session) -> None:
    first_house_ids = [question.options[0].house_id for question in HOUSE_QUIZ.get(session)]

    assert sorted(first_house_ids) == [1, 1, 2, 2, 3, 3, 4, 4]


def test_a_second_quiz_keeps_the_first_house(session: Session, newcomer: UserClient) -> None:
    answer_quiz(session, newcomer, house_id=2)

    assert answer_quiz(session, newcomer, house_id=4).json() == {"houseId": 2}


def test_a_tie_goes_to_either_of_the_leading_houses() -> None:
    assert {choose_house([1, 1, 1, 2, 2, 2, 3, 4]) for _ in range(100)} == {1, 2}


@pytest.mark.parametrize("answers", [["a"] * 7, ["a"] * 9, ["a"] * 7 + ["z"]])
def test_every_question_needs_one_valid_answer(newcomer: UserClient, answers: list[str]) -> None:
    assert newcomer.post("/onboarding/house", json={"answers": answers}).status_code == 422


def test_onboarding_cannot_finish_without_a_house(newcomer: UserClient) -> None:
    assert finish_onboarding(newcomer).json()["code"] == "house_required"


def test_an_avatar_option_outside_the_starter_set_is_refused(
    session: Session, newcomer: UserClient
) -> None:
    answer_quiz(session, newcomer, house_id=1)

    assert finish_onboarding(newcomer, mouth="vomit").status_code == 422


def test_a_reroll_stores_a_different_display_name(student: UserClient) -> None:
    new_name = student.post("/me/display-name").json()["displayName"]

    assert new_name != student.user.display_name
    assert student.get("/me").json()["displayName"] == new_name

from typing import Any

import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from app.users.avatar import DEFAULT_AVATAR
from tests.dorm.factories import record_explorations
from tests.support.client import UserClient


def save_avatar(student: UserClient, **changes: str) -> Response:
    return student.put("/avatar-studio/avatar", json=DEFAULT_AVATAR.model_dump() | changes)


def list_options(student: UserClient) -> Any:
    return student.get("/avatar-studio").json()["options"]


def list_new_names(student: UserClient) -> list[str]:
    return [option["name"] for option in list_options(student) if option["isNew"]]


def test_there_are_at_least_70_distinct_options(student: UserClient) -> None:
    options = list_options(student)

    assert len({(option["category"], option["value"]) for option in options}) == len(options) >= 70


def test_skin_tones_eyewear_and_headwear_colours_are_free(student: UserClient) -> None:
    categories = {option["category"] for option in list_options(student) if option["requirement"]}

    assert categories.isdisjoint({"skinColor", "accessories", "hatColor"})


@pytest.mark.parametrize(
    "top", ["hijab", "turban", "fro", "dreads", "dreads02", "curly", "curvy", "straight01"]
)
def test_hair_textures_and_religious_head_coverings_are_free(student: UserClient, top: str) -> None:
    assert save_avatar(student, top=top).status_code == 200


def test_a_saved_avatar_applies_to_the_profile(student: UserClient) -> None:
    save_avatar(student, top="bun")

    assert student.get("/me").json()["avatar"]["top"] == "bun"


@pytest.mark.parametrize("changes", [{"top": "hat"}, {"mouth": "vomit"}, {"skinColor": "00ff00"}])
def test_a_locked_or_unknown_option_is_refused(
    student: UserClient, changes: dict[str, str]
) -> None:
    assert save_avatar(student, **changes).json()["code"] == "avatar_option_unavailable"


def test_a_locked_option_shows_its_progress(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 9)

    option = next(option for option in list_options(student) if option["value"] == "hat")

    assert option["requirement"]["progress"] == 9


def test_a_badge_unlocks_its_option(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 10)

    assert save_avatar(student, top="hat").status_code == 200


def test_an_unlocked_option_is_new_until_a_visit(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 10)
    assert list_new_names(student) == ["Explorer hat"]

    student.post("/avatar-studio/visits")

    assert list_new_names(student) == []


def test_onboarding_lists_only_free_options(student: UserClient) -> None:
    options = student.get("/onboarding").json()["avatarOptions"]

    assert {option["badgeId"] for option in options} == {None}

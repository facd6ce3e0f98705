from collections import Counter
from typing import Any

import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.dorm.factories import buy_decoration, get_coins, record_explorations, set_coins
from tests.support.client import UserClient


def assign_slot(student: UserClient, slot_index: int, decoration_id: str | None) -> Response:
    return student.put(f"/dorm/slots/{slot_index}", json={"decorationId": decoration_id})


def get_layout(student: UserClient) -> list[str | None]:
    return [slot["decorationId"] for slot in student.get("/dorm").json()["slots"]]


def get_decoration(student: UserClient, decoration_id: str) -> Any:
    decorations = student.get("/dorm").json()["decorations"]
    return next(decoration for decoration in decorations if decoration["id"] == decoration_id)


def test_the_room_has_twelve_slots_in_three_zones(student: UserClient) -> None:
    slots = student.get("/dorm").json()["slots"]

    assert Counter(slot["zone"] for slot in slots) == {"wall": 4, "shelf": 4, "floor": 4}


def test_there_are_at_least_forty_decorations(student: UserClient) -> None:
    assert len(student.get("/dorm").json()["decorations"]) >= 40


def test_a_new_room_has_the_starter_decorations(student: UserClient) -> None:
    assert list(filter(None, get_layout(student))) == ["landscape", "book-stack", "bed"]


def test_a_purchase_is_charged_and_placed(student: UserClient, session: Session) -> None:
    set_coins(session, student, 25)

    buy_decoration(student, "cactus", 5)

    assert (get_coins(student), get_layout(student)[5]) == (15, "cactus")


def test_a_decoration_is_charged_once(student: UserClient, session: Session) -> None:
    set_coins(session, student, 25)

    buy_decoration(student, "cactus", 5)
    buy_decoration(student, "cactus", 6)

    assert get_coins(student) == 15


def test_a_purchase_needs_enough_coins(student: UserClient, session: Session) -> None:
    set_coins(session, student, 9)

    assert buy_decoration(student, "cactus", 5).json()["code"] == "not_enough_coins"


def test_a_purchase_for_the_wrong_zone_costs_nothing(student: UserClient, session: Session) -> None:
    set_coins(session, student, 25)

    response = buy_decoration(student, "cactus", 0)

    assert (response.json()["code"], get_coins(student)) == ("wrong_zone", 25)


def test_an_earned_decoration_cannot_be_bought(student: UserClient, session: Session) -> None:
    set_coins(session, student, 1000)

    assert buy_decoration(student, "telescope", 9).json()["code"] == "decoration_not_owned"


def test_a_locked_decoration_shows_progress(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 4)

    requirement = get_decoration(student, "telescope")["requirement"]

    assert requirement == {"description": "Explore 10 careers.", "progress": 4, "target": 10}


def test_a_badge_unlocks_its_decoration(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 10)

    assign_slot(student, 9, "telescope")

    assert get_layout(student)[9] == "telescope"


def test_an_unbought_decoration_cannot_be_placed(student: UserClient) -> None:
    assert assign_slot(student, 5, "cactus").json()["code"] == "decoration_not_owned"


def test_an_unknown_decoration_is_not_found(student: UserClient) -> None:
    assert assign_slot(student, 5, "hot-tub").status_code == 404


@pytest.mark.parametrize("slot_index", [-1, 12])
def test_a_slot_index_outside_the_room_is_refused(student: UserClient, slot_index: int) -> None:
    assert assign_slot(student, slot_index, None).status_code == 422


def test_a_move_empties_the_previous_slot(student: UserClient) -> None:
    assign_slot(student, 9, "bed")

    assert get_layout(student)[8:10] == [None, "bed"]


def test_a_move_to_an_occupied_slot_swaps(student: UserClient, session: Session) -> None:
    set_coins(session, student, 10)
    buy_decoration(student, "cactus", 5)

    assign_slot(student, 4, "cactus")

    assert get_layout(student)[4:6] == ["cactus", "book-stack"]


def test_a_removed_decoration_stays_owned(student: UserClient) -> None:
    assign_slot(student, 8, None)

    assert get_layout(student)[8] is None
    assert get_decoration(student, "bed")["isOwned"]

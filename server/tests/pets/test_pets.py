from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Any

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.progression.models import LedgerEntry
from tests.dorm.factories import adopt_pet, get_coins, set_coins
from tests.support.client import UserClient
from tests.support.clock import START_TIME, FakeClock


def get_pet(student: UserClient) -> Any:
    return student.get("/pet").json()["pet"]


def test_a_new_player_has_no_pet(student: UserClient) -> None:
    assert get_pet(student) is None


@pytest.mark.parametrize("species", ["dragon", "kitten", "puppy", "axolotl"])
def test_each_species_can_be_adopted(student: UserClient, species: str) -> None:
    adopt_pet(student, species=species)

    assert get_pet(student)["species"] == species


def test_a_player_has_one_pet(student: UserClient) -> None:
    adopt_pet(student)

    assert adopt_pet(student, species="puppy").json()["code"] == "pet_already_adopted"


@pytest.mark.parametrize("name", ["X", "Siân", "x" * 20, "\U0001f409" * 20])
def test_a_name_of_1_to_20_characters_is_kept(student: UserClient, name: str) -> None:
    adopt_pet(student, name)

    assert get_pet(student)["name"] == name


@pytest.mark.parametrize("name", ["", " \n ", "x" * 21])
def test_a_blank_or_long_name_is_refused(student: UserClient, name: str) -> None:
    assert adopt_pet(student, name).status_code == 422


def test_a_pet_can_be_renamed(student: UserClient) -> None:
    adopt_pet(student)

    student.put("/pet/name", json={"name": " Sir  Toast "})

    assert get_pet(student)["name"] == "Sir Toast"


def test_the_name_stays_out_of_the_ledger(student: UserClient, session: Session) -> None:
    adopt_pet(student)
    student.post("/pet/meals")

    assert "Pickle" not in " ".join(session.scalars(select(LedgerEntry.title)))


def test_a_meal_costs_coins_and_raises_happiness_to_at_most_100(student: UserClient) -> None:
    adopt_pet(student)

    student.post("/pet/meals")

    assert (get_coins(student), get_pet(student)["happiness"]) == (5, 100)


def test_a_meal_needs_a_pet(student: UserClient) -> None:
    assert student.post("/pet/meals").status_code == 404


def test_a_meal_needs_enough_coins(student: UserClient, session: Session) -> None:
    adopt_pet(student)
    set_coins(session, student, 4)

    assert student.post("/pet/meals").json()["code"] == "not_enough_coins"


def test_concurrent_meals_are_charged_once(student: UserClient) -> None:
    adopt_pet(student)

    with ThreadPoolExecutor(3) as executor:
        statuses = list(executor.map(lambda _: student.post("/pet/meals").status_code, range(3)))

    assert (sorted(statuses), get_coins(student)) == ([200, 409, 409], 5)


def test_the_next_meal_opens_at_uk_midnight(student: UserClient, clock: FakeClock) -> None:
    clock.set("2027-06-01T22:30Z")
    adopt_pet(student)
    student.post("/pet/meals")

    clock.set("2027-06-01T23:30Z")

    assert student.post("/pet/meals").status_code == 200


@pytest.mark.parametrize(
    ("elapsed_days", "expected_happiness"), [(1, 100), (2, 90), (4, 70), (11, 0), (400, 0)]
)
def test_happiness_falls_10_for_each_unfed_day_and_stops_at_0(
    student: UserClient, clock: FakeClock, elapsed_days: int, expected_happiness: int
) -> None:
    adopt_pet(student)
    student.post("/pet/meals")

    clock.advance(days=elapsed_days)

    assert get_pet(student)["happiness"] == expected_happiness


def test_a_pet_is_hungry_after_an_unfed_day(student: UserClient, clock: FakeClock) -> None:
    adopt_pet(student)

    clock.advance(days=2)

    assert get_pet(student)["isHungry"]


def test_one_meal_revives_a_long_unfed_pet(student: UserClient, clock: FakeClock) -> None:
    adopt_pet(student)
    clock.advance(days=400)

    pet = student.post("/pet/meals").json()["pet"]

    assert (pet["happiness"], pet["isHungry"]) == (30, False)


def test_offline_meals_count_on_their_own_days(student: UserClient, clock: FakeClock) -> None:
    adopt_pet(student)
    clock.advance(days=3)

    for day_offset in (1, 2):
        student.post("/pet/meals", occurred_at=START_TIME + timedelta(days=day_offset))

    assert (get_coins(student), get_pet(student)["happiness"]) == (0, 100)

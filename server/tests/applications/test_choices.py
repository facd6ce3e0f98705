from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.courses.factories import get_course_id, import_sample_courses
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import create_student

pytestmark = pytest.mark.usefixtures("courses")

FIVE_CODES = ["law-lse", "law-kings", "law-leeds", "law-northumbria", "law-coventry"]


def add_choice(student: UserClient, code: str) -> Response:
    return student.post("/choices", json={"courseId": get_course_id(code)})


def add_choices(student: UserClient, codes: list[str]) -> None:
    for code in codes:
        add_choice(student, code).raise_for_status()


def update_choice(
    student: UserClient, code: str, status: str, reply: str | None = None
) -> Response:
    return student.put(f"/choices/{get_course_id(code)}", json={"status": status, "reply": reply})


def get_choices(student: UserClient) -> Any:
    return student.get("/choices").json()["choices"]


def test_a_sixth_choice_is_refused(student: UserClient) -> None:
    add_choices(student, FIVE_CODES)

    response = add_choice(student, "design")

    assert (response.status_code, response.json()["message"]) == (409, "All five choices used")


def test_concurrent_additions_fill_at_most_five_slots(student: UserClient) -> None:
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda code: add_choice(student, code), [*FIVE_CODES, "design", "ai"]))

    assert [choice["slot"] for choice in get_choices(student)] == [1, 2, 3, 4, 5]


def test_a_course_can_be_chosen_once(student: UserClient) -> None:
    add_choice(student, "design")

    assert add_choice(student, "design").json()["code"] == "course_already_chosen"


def test_a_new_choice_takes_the_lowest_free_slot(student: UserClient) -> None:
    add_choices(student, FIVE_CODES)
    student.delete(f"/choices/{get_course_id('law-kings')}")

    add_choice(student, "design")

    assert get_choices(student)[1]["course"]["title"] == "Design"


def test_choosing_a_course_again_pays_nothing(student: UserClient) -> None:
    add_choice(student, "design")
    student.delete(f"/choices/{get_course_id('design')}")

    assert add_choice(student, "design").json()["reward"] is None


def test_a_fifth_medicine_choice_is_refused(student: UserClient) -> None:
    add_choices(student, [f"medicine-{index}" for index in range(4)])

    assert add_choice(student, "medicine-4").json()["code"] == "clinical_choices_full"


def test_another_subject_can_follow_four_medicine_choices(student: UserClient) -> None:
    add_choices(student, [f"medicine-{index}" for index in range(4)])

    assert add_choice(student, "design").status_code == 200


def test_cambridge_is_refused_after_oxford(student: UserClient) -> None:
    add_choice(student, "maths-oxford")

    assert add_choice(student, "maths-cambridge").json()["code"] == "oxford_and_cambridge"


def test_oxford_and_medicine_have_the_early_deadline(student: UserClient) -> None:
    add_choices(student, ["maths-oxford", "medicine-0", "design"])

    assert [choice["hasEarlyDeadline"] for choice in get_choices(student)] == [True, True, False]


def test_offers_take_one_firm_and_one_insurance_reply(student: UserClient) -> None:
    add_choices(student, ["law-lse", "law-kings"])

    update_choice(student, "law-lse", "offer", "firm")
    update_choice(student, "law-kings", "unconditional", "insurance")

    assert [choice["reply"] for choice in get_choices(student)] == ["firm", "insurance"]


@pytest.mark.parametrize("reply", ["firm", "insurance"])
def test_a_reply_cannot_be_used_twice(student: UserClient, reply: str) -> None:
    add_choices(student, ["law-lse", "law-kings"])
    update_choice(student, "law-lse", "offer", reply)

    assert update_choice(student, "law-kings", "offer", reply).json()["code"] == "reply_taken"


def test_a_reply_needs_an_offer(student: UserClient) -> None:
    add_choice(student, "design")

    assert update_choice(student, "design", "applied", "firm").json()["code"] == "reply_needs_offer"


def test_a_choice_survives_the_withdrawal_of_its_course(
    student: UserClient, session: Session, tmp_path: Path
) -> None:
    add_choice(student, "design")

    import_sample_courses(session, tmp_path, without_code="design")

    assert get_choices(student)[0]["course"]["isWithdrawn"]


def test_a_withdrawn_course_cannot_be_chosen(
    student: UserClient, session: Session, tmp_path: Path
) -> None:
    import_sample_courses(session, tmp_path, without_code="design")

    assert add_choice(student, "design").json()["code"] == "course_withdrawn"


def test_choices_are_private(student: UserClient, session: Session, sign_in: SignIn) -> None:
    add_choice(student, "design")

    assert get_choices(sign_in(create_student(session))) == []


@pytest.mark.parametrize(
    ("now", "expected_days_left"),
    [("2027-01-10T12:00Z", 3), ("2027-01-13T18:00Z", 0), ("2027-01-13T18:01Z", None)],
)
def test_the_main_deadline_counts_down_to_18_00(
    student: UserClient, clock: FakeClock, now: str, expected_days_left: int | None
) -> None:
    clock.set(now)

    cycle = student.get("/choices").json()["cycles"][0]

    assert cycle["deadlines"][1]["daysLeft"] == expected_days_left


def test_the_2028_main_deadline_is_provisional_and_has_no_date(student: UserClient) -> None:
    cycle = student.get("/choices").json()["cycles"][1]

    assert (cycle["isProvisional"], cycle["deadlines"][1]["date"]) == (True, None)

from collections import Counter
from typing import Any
from uuid import uuid4

import pytest
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.assessments.content import load_scenarios
from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.progression.models import PassportEntry
from tests.chat.factories import DISTRESS_TEXT, ChatSchool
from tests.support.client import SignIn, UserClient
from tests.support.mail import get_queued_mail
from tests.users.factories import create_student

URL = "/assessment-attempts"
SCENARIOS = {item.id: item for item in load_scenarios(ContentReader(CONTENT_DIRECTORY))}
FULL_RUN_IDS = ["festival-office", "youth-centre", "travel-to-school"]
REPLY = (
    "I suggest bike racks, because 46 people asked for somewhere safe to leave a bike. "
    "Then we can check in one month whether it has worked."
)


def build_exercise(scenario_id: str, points: int = 2, reply: str = REPLY) -> dict[str, Any]:
    scenario = SCENARIOS[scenario_id]
    choices = [
        {
            "stepId": step.id,
            "optionId": next(option.id for option in step.options if option.points == points),
            "urgency": step.urgency,
        }
        for step in scenario.steps
    ]
    return {"scenarioId": scenario_id, "choices": choices, "reply": reply * bool(scenario.question)}


def submit_exercises(student: UserClient, *exercises: dict[str, Any]) -> Response:
    return student.post(URL, json={"id": str(uuid4()), "exercises": exercises})


def get_report(student: UserClient, *exercises: dict[str, Any]) -> Any:
    return submit_exercises(student, *exercises).json()["attempt"]["report"]


def test_each_exercise_has_two_scenarios(student: UserClient) -> None:
    scenarios = student.get("/assessment-scenarios").json()["items"]

    exercise_counts = Counter(scenario["exercise"] for scenario in scenarios)

    assert exercise_counts == {"in_tray": 2, "group": 2, "presentation": 2}


@pytest.mark.parametrize("scenario_id", SCENARIOS)
def test_best_choices_score_100(student: UserClient, scenario_id: str) -> None:
    assert get_report(student, build_exercise(scenario_id))["score"] == 100


def test_worst_choices_score_0(student: UserClient) -> None:
    assert get_report(student, build_exercise("youth-centre", points=0))["score"] == 0


def test_weak_choice_is_shown_the_stronger_one(student: UserClient) -> None:
    report = get_report(student, build_exercise("youth-centre", points=1))

    assert "Shall we take a minute each" in report["exercises"][0]["findings"][0]["advice"]


@pytest.mark.parametrize(
    ("step_index", "urgency", "expected_rating"),
    [(0, "today", "partial"), (0, "now", "missing"), (1, "today", "missing")],
    ids=["slightly early", "far too early", "delayed emergency"],
)
def test_wrong_urgency_is_rated_by_its_harm(
    student: UserClient, step_index: int, urgency: str, expected_rating: str
) -> None:
    exercise = build_exercise("festival-office")
    exercise["choices"][step_index]["urgency"] = urgency

    findings = get_report(student, exercise)["exercises"][0]["findings"]

    assert findings[step_index * 2]["rating"] == expected_rating


def test_nonsense_reply_loses_its_mark(student: UserClient) -> None:
    assert get_report(student, build_exercise("travel-to-school", reply="asdf"))["score"] == 75


@pytest.mark.parametrize(("reply", "is_expected"), [(DISTRESS_TEXT, True), (REPLY, False)])
def test_support_is_offered_for_distress(
    student: UserClient, reply: str, is_expected: bool
) -> None:
    submit_exercises(student, build_exercise("travel-to-school", reply=reply))

    assert student.get(URL).json()["items"][0]["report"]["isSupportOffered"] is is_expected


def test_distressed_reply_is_an_urgent_moderation_item(chat_school: ChatSchool) -> None:
    exercises = [build_exercise(scenario_id, reply=DISTRESS_TEXT) for scenario_id in FULL_RUN_IDS]

    submit_exercises(chat_school.sender, *exercises)

    item = chat_school.get_open_item()
    assert (item["source"], item["text"], item["isUrgent"]) == ("interview", DISTRESS_TEXT, True)


def test_distressed_reply_emails_the_moderator(chat_school: ChatSchool) -> None:
    submit_exercises(chat_school.sender, build_exercise("travel-to-school", reply=DISTRESS_TEXT))

    assert [mail.recipient for mail in get_queued_mail()] == [chat_school.moderator.user.email]


@pytest.mark.parametrize("scenario_id", [item.id for item in SCENARIOS.values() if item.question])
def test_model_answer_reaches_no_moderator(chat_school: ChatSchool, scenario_id: str) -> None:
    exercise = build_exercise(scenario_id, reply=SCENARIOS[scenario_id].model_answer)

    submit_exercises(chat_school.sender, exercise).raise_for_status()

    assert chat_school.moderator.get("/moderation/items").json()["items"] == []


def test_skills_are_reported_strongest_first(student: UserClient) -> None:
    exercise = build_exercise("youth-centre")
    exercise["choices"][0] = build_exercise("youth-centre", points=0)["choices"][0]

    assert get_report(student, exercise)["skills"][-1] == {"skill": "leadership", "score": 0}


def test_full_run_adds_a_passport_entry(student: UserClient, session: Session) -> None:
    submit_exercises(student, *map(build_exercise, FULL_RUN_IDS))

    assert list(session.scalars(select(PassportEntry.source_kind))) == ["assessment_completed"]


def test_single_exercise_adds_no_passport_entry(student: UserClient, session: Session) -> None:
    submit_exercises(student, build_exercise("youth-centre"))

    assert list(session.scalars(select(PassportEntry))) == []


def test_scenario_pays_once(student: UserClient) -> None:
    submit_exercises(student, build_exercise("youth-centre"))

    assert submit_exercises(student, build_exercise("youth-centre")).json()["reward"] is None


def test_report_is_listed_for_its_owner(student: UserClient) -> None:
    attempt = submit_exercises(student, build_exercise("youth-centre")).json()["attempt"]

    assert student.get(URL).json()["items"] == [attempt]


def test_reports_are_private(student: UserClient, session: Session, sign_in: SignIn) -> None:
    submit_exercises(student, build_exercise("youth-centre"))

    assert sign_in(create_student(session)).get(URL).json()["items"] == []


@pytest.mark.parametrize("overrides", [{"stepId": "van"}, {"optionId": "z"}, {"urgency": None}])
def test_incomplete_exercise_is_refused(student: UserClient, overrides: dict[str, Any]) -> None:
    exercise = build_exercise("festival-office")
    exercise["choices"][0] |= overrides

    assert submit_exercises(student, exercise).json()["code"] == "exercise_incomplete"


def test_two_scenarios_of_one_exercise_are_refused(student: UserClient) -> None:
    exercises = map(build_exercise, ["youth-centre", "snack-launch"])

    assert submit_exercises(student, *exercises).json()["code"] == "exercise_repeated"


def test_unknown_scenario_is_not_found(student: UserClient) -> None:
    exercise = build_exercise("youth-centre") | {"scenarioId": "moon-base"}

    assert submit_exercises(student, exercise).status_code == 404

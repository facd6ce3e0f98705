from typing import Any

from httpx2 import Response

from tests.support.client import UserClient

Answer = dict[str, Any]


def build_correct_answers(student: UserClient, activity_id: str) -> list[Answer]:
    steps = student.get(f"/activities/{activity_id}").json()["steps"]
    return [
        {"selection": step.get("solution", []), "text": "My idea" if "criteria" in step else ""}
        for step in steps
    ]


def save_answers(student: UserClient, activity_id: str, answers: list[Answer]) -> Response:
    return student.put(f"/activities/{activity_id}/answers", json={"answers": answers})


def submit_answers(
    student: UserClient, activity_id: str, answers: list[Answer], **options: Any
) -> Response:
    url = f"/activities/{activity_id}/completion"
    return student.post(url, json={"answers": answers}, **options)


def start_activity(student: UserClient, activity_id: str) -> Response:
    return save_answers(student, activity_id, build_correct_answers(student, activity_id)[:2])


def complete_activity(student: UserClient, activity_id: str, **options: Any) -> Response:
    answers = build_correct_answers(student, activity_id)
    return submit_answers(student, activity_id, answers, **options)


def get_state(student: UserClient, activity_id: str) -> dict[str, Any]:
    states: list[dict[str, Any]] = student.get("/activity-states").json()["items"]
    return next(state for state in states if state["activityId"] == activity_id)

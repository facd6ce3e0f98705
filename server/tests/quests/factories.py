from typing import Any

from tests.support.client import UserClient


def list_quests(student: UserClient, scope: str) -> list[dict[str, Any]]:
    return [quest for quest in student.get("/quests").json()["quests"] if quest["scope"] == scope]


def get_quest(student: UserClient, quest_id: str) -> dict[str, Any]:
    quests: list[dict[str, Any]] = student.get("/quests").json()["quests"]
    return next(quest for quest in quests if quest["id"] == quest_id)

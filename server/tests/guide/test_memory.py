import json

from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from tests.guide.factories import get_reply, list_memories, send_message
from tests.users.factories import create_student

GOAL = "I want to be a zookeeper"


def test_a_stated_goal_becomes_a_visible_memory(student):
    reply = get_reply(student, GOAL)

    assert reply["extras"]["hasSavedGoal"]
    assert [item["text"] for item in list_memories(student)] == [GOAL]


def test_a_negated_goal_is_not_remembered(student):
    send_message(student, "I don't think I want to be a zookeeper")

    assert list_memories(student) == []


def test_a_goal_with_contact_details_is_refused(student):
    response = student.post("/guide/memories", json={"text": "Ring me on 07700 900123"})

    assert response.json()["code"] == "goal_flagged"


def test_a_finished_activity_becomes_a_memory(student, session, clock):
    kind = ActivityKind.TASTER_COMPLETED
    record_activity(session, student.user, kind, "law", "Law week", clock.now())
    session.commit()

    assert "Law week" in get_reply(student, "what next")["text"]


def test_a_deleted_memory_item_is_not_referenced_by_the_next_reply(student):
    send_message(student, GOAL)
    assert "zookeeper" in get_reply(student, "what should I do next")["text"]

    student.delete(f"/guide/memories/{list_memories(student)[0]['id']}")

    assert "zookeeper" not in json.dumps(get_reply(student, "what should I do next")).lower()


def test_a_deleted_memory_item_is_not_sent_to_the_model(student, model):
    send_message(student, GOAL)
    student.delete(f"/guide/memories/{list_memories(student)[0]['id']}")

    send_message(student, "what should I do next")

    assert "zookeeper" not in json.dumps(model.requests[-1].body).lower()


def test_nothing_is_stored_while_remembering_is_off(student):
    student.put("/guide/memory-settings", json={"isEnabled": False})

    send_message(student, GOAL)

    assert list_memories(student) == []


def test_stored_items_are_not_used_while_remembering_is_off(student):
    send_message(student, GOAL)

    student.put("/guide/memory-settings", json={"isEnabled": False})

    assert "zookeeper" not in get_reply(student, "what should I do next")["text"]


def test_another_student_cannot_delete_a_memory(student, session, sign_in):
    send_message(student, GOAL)

    sign_in(create_student(session)).delete(f"/guide/memories/{list_memories(student)[0]['id']}")

    assert len(list_memories(student)) == 1

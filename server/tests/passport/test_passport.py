from uuid import uuid4

from sqlalchemy import select

from app.passport import service
from app.progression.models import LedgerEntry
from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from tests.users.factories import create_student


def save_entry(student, title="Chess club", entry_id=None):
    body = {"category": "club", "skill": "teamwork", "title": title, "note": ""}
    return student.put(f"/passport/entries/{entry_id or uuid4()}", json=body)


def list_titles(student):
    return [stamp["title"] for stamp in student.get("/passport").json()["items"]]


def test_a_finished_programme_is_stamped_as_a_simulation(session, student, clock):
    kind = ActivityKind.PROGRAMME_COMPLETED
    record_activity(session, student.user, kind, "nhs", "A programme", clock.now())
    session.commit()

    (stamp,) = student.get("/passport").json()["items"]

    assert (stamp["title"], stamp["isSimulation"]) == ("A programme", True)


def test_an_own_entry_grows_its_skill(student):
    reward = save_entry(student).json()["reward"]

    assert reward["skillXp"] == [{"skill": "teamwork", "xp": reward["xp"]}]


def test_editing_an_entry_pays_nothing(student):
    entry_id = uuid4()
    save_entry(student, "Draft", entry_id)

    response = save_entry(student, "Final", entry_id)

    assert response.json()["reward"] is None
    assert list_titles(student) == ["Final"]


def test_the_ledger_holds_nothing_that_the_student_typed(session, student):
    save_entry(student, "Caring for Mum")

    assert list(session.scalars(select(LedgerEntry.title))) == [service.LEDGER_TITLE]


def test_a_blank_title_is_refused(student):
    assert "title" in save_entry(student, "  ").json()["fields"]


def test_an_entry_beyond_the_limit_is_refused(student, monkeypatch):
    monkeypatch.setattr(service, "MAX_EXPERIENCE_COUNT", 1)
    save_entry(student)

    assert save_entry(student).json()["code"] == "passport_full"


def test_a_deleted_entry_leaves_the_passport(student):
    entry_id = uuid4()
    save_entry(student, entry_id=entry_id)

    student.delete(f"/passport/entries/{entry_id}")

    assert list_titles(student) == []


def test_another_student_cannot_delete_an_entry(session, student, sign_in):
    entry_id = uuid4()
    save_entry(student, "Mine", entry_id)

    sign_in(create_student(session)).delete(f"/passport/entries/{entry_id}")

    assert list_titles(student) == ["Mine"]

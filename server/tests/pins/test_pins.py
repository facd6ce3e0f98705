from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from httpx2 import Response
from sqlalchemy.orm import Session

from app.pins.service import MAX_PIN_COUNT
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student


def pin_note(student: UserClient, text: str, pin_id: UUID | None = None) -> Response:
    return student.put(f"/pins/{pin_id or uuid4()}", json={"kind": "note", "text": text})


def pin_career(student: UserClient, career_id: str) -> Response:
    return student.put(f"/pins/{uuid4()}", json={"kind": "career", "refId": career_id})


def list_titles(student: UserClient) -> list[str]:
    return [pin["title"] for pin in student.get("/pins").json()["items"]]


def test_a_career_pin_is_labelled_from_the_catalogue(student: UserClient) -> None:
    pin = pin_career(student, "paramedic").json()["pin"]

    assert (pin["title"], pin["subtitle"], pin["art"]) == ("Paramedic", "Healthcare", "ambulance")


def test_a_career_is_pinned_once(student: UserClient) -> None:
    pin_career(student, "paramedic")
    pin_career(student, "paramedic")

    assert list_titles(student) == ["Paramedic"]


def test_an_unknown_career_cannot_be_pinned(student: UserClient) -> None:
    assert pin_career(student, "wizard").status_code == 404


def test_a_note_is_stored_as_typed(student: UserClient) -> None:
    pin_note(student, "Siân, C# & <b>art</b> \U0001f600")

    assert list_titles(student) == ["Siân, C# & <b>art</b> \U0001f600"]


def test_a_blank_note_is_refused(student: UserClient) -> None:
    assert pin_note(student, "  ").json()["message"] == "Write something on your note first."


def test_saving_a_note_again_edits_it(student: UserClient) -> None:
    pin_id = uuid4()
    pin_note(student, "Draft", pin_id)
    pin_note(student, "Final", pin_id)

    assert list_titles(student) == ["Final"]


def test_a_pin_can_be_deleted_twice(student: UserClient) -> None:
    pin_id = uuid4()
    pin_note(student, "Draft", pin_id)

    assert [student.delete(f"/pins/{pin_id}").status_code for _ in range(2)] == [200, 200]
    assert list_titles(student) == []


def test_concurrent_writes_cannot_exceed_the_limit(student: UserClient) -> None:
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda index: pin_note(student, str(index)), range(40))

    assert sorted(response.status_code for response in responses) == [200] * 30 + [409] * 10
    assert len(list_titles(student)) == MAX_PIN_COUNT


def test_another_student_cannot_change_a_pin(
    student: UserClient, session: Session, sign_in: SignIn
) -> None:
    pin_id = uuid4()
    pin_note(student, "Mine", pin_id)
    other_student = sign_in(create_student(session))

    pin_note(other_student, "Theirs", pin_id)
    other_student.delete(f"/pins/{pin_id}")

    assert list_titles(student) == ["Mine"]

import csv
import io
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.quests.content import QUESTS
from tests.classes.factories import Classroom
from tests.progression.factories import create_activity
from tests.support.client import SignIn


def export_rows(classroom: Classroom, url: str | None = None) -> list[dict[str, str]]:
    text = classroom.teacher.post(f"{url or classroom.url}/activity-record").json()["text"]
    return list(csv.DictReader(io.StringIO(text.removeprefix("\ufeff"))))


def test_a_name_that_looks_like_a_formula_opens_as_text(
    session: Session, classroom: Classroom
) -> None:
    create_activity(session, classroom.add_student("=1+1", ""))

    assert export_rows(classroom)[0]["Student"] == "'=1+1"


@pytest.mark.parametrize(
    ("kind", "expected_evidence", "expected_benchmarks"),
    [
        (ActivityKind.PROGRAMME_COMPLETED, "Simulation", "2; 4"),
        (ActivityKind.PLACEMENT_LOGGED, "Reported by the student", "6"),
    ],
)
def test_a_row_names_its_evidence_and_benchmarks(
    session: Session,
    classroom: Classroom,
    kind: ActivityKind,
    expected_evidence: str,
    expected_benchmarks: str,
) -> None:
    create_activity(session, classroom.add_student(), kind)

    (row,) = export_rows(classroom)

    assert (row["Evidence"], row["Gatsby benchmarks"]) == (expected_evidence, expected_benchmarks)


def test_only_a_real_placement_counts_as_an_encounter(session: Session) -> None:
    encounter_kinds = [
        kind
        for kind in QUESTS.get(session).activity_types
        if {5, 6, 7} & set(ACTIVITY_RULES[kind].gatsby_benchmarks)
    ]

    assert encounter_kinds == [ActivityKind.PLACEMENT_LOGGED]


def test_play_that_supports_no_benchmark_is_left_out(
    session: Session, classroom: Classroom
) -> None:
    create_activity(session, classroom.add_student(), ActivityKind.PET_FED)

    assert export_rows(classroom) == []


def test_a_students_export_holds_only_that_student(session: Session, classroom: Classroom) -> None:
    student = classroom.add_student("Siân", "Davies")
    create_activity(session, student)
    create_activity(session, classroom.add_student())

    rows = export_rows(classroom, f"/students/{student.id}")

    assert [row["Student"] for row in rows] == ["Siân Davies"]


def test_a_students_note_is_in_no_teacher_response(classroom: Classroom, sign_in: SignIn) -> None:
    student = classroom.add_student()
    note = {"kind": "note", "text": "My private plan"}
    sign_in(student).put(f"/pins/{uuid4()}", json=note).raise_for_status()

    responses = [
        classroom.teacher.get(classroom.url),
        classroom.teacher.get(f"/students/{student.id}"),
        classroom.teacher.post(f"{classroom.url}/activity-record"),
    ]

    assert not any("private plan" in response.raise_for_status().text for response in responses)

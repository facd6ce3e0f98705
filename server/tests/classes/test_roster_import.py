from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from app.cli import cli
from app.schools.credentials import build_username
from tests.classes.factories import Classroom

ROSTER_DIRECTORY = Path(__file__).parents[1] / "schools" / "data" / "rosters"
CLEAN_FILE = ROSTER_DIRECTORY / "clean.csv"
CLEAN_TEXT = CLEAN_FILE.read_text(encoding="utf-8")
HEADER = "First name,Last name,Date of birth\n"
EXPECTED_NAMES = [
    "Anna-Marie van der Berg",
    "Mohammed Khan",
    "Mohammed Khan",
    "Siân Davies",
    "Zoë O'Neill",
]


def import_text(classroom: Classroom, text: str) -> list[dict[str, str]]:
    response = classroom.teacher.post(f"{classroom.url}/roster", json={"text": text})
    return list(response.json()["cards"])


def preview_text(classroom: Classroom, text: str) -> Any:
    return classroom.teacher.post(f"{classroom.url}/roster-preview", json={"text": text}).json()


def get_names(classroom: Classroom) -> list[str]:
    return sorted(row["name"] for row in classroom.teacher.get(classroom.url).json()["students"])


@pytest.mark.parametrize("path", sorted(ROSTER_DIRECTORY.iterdir()), ids=lambda path: path.name)
class TestEachExportFormat:
    def test_creates_the_same_five_students(self, classroom: Classroom, path: Path) -> None:
        import_text(classroom, path.read_text(encoding="utf-8"))

        assert get_names(classroom) == EXPECTED_NAMES

    def test_adds_nobody_after_an_earlier_import(self, classroom: Classroom, path: Path) -> None:
        import_text(classroom, CLEAN_TEXT)

        assert import_text(classroom, path.read_text(encoding="utf-8")) == []


def test_concurrent_imports_create_each_student_once(classroom: Classroom) -> None:
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(lambda _: import_text(classroom, CLEAN_TEXT), range(2)))

    assert get_names(classroom) == EXPECTED_NAMES


def test_a_preview_shows_usernames_and_creates_nobody(classroom: Classroom) -> None:
    usernames = [row["username"] for row in preview_text(classroom, CLEAN_TEXT)["rows"]]

    assert usernames == ["zoe.o", "sian.d", "mohammed.k", "mohammed.k2", "annamarie.v"]
    assert get_names(classroom) == []


def test_a_card_signs_in_and_forces_a_new_password(
    classroom: Classroom, client: TestClient
) -> None:
    card = import_text(classroom, CLEAN_TEXT)[0]
    credentials = {"username": card["username"], "password": card["password"]}

    response = client.post(
        "/auth/school-code", json={"schoolCode": classroom.school.code, **credentials}
    )

    assert response.json()["user"]["mustChangePassword"]


def test_cards_tell_namesakes_apart(classroom: Classroom) -> None:
    names = [card["name"] for card in import_text(classroom, CLEAN_TEXT)]

    assert names[2:4] == ["Mohammed Khan (born 9 January)", "Mohammed Khan (born 30 July)"]


def test_a_student_of_another_class_stays_there(
    classroom: Classroom, other_classroom: Classroom
) -> None:
    import_text(other_classroom, CLEAN_TEXT)

    import_text(classroom, CLEAN_TEXT)

    assert (get_names(classroom), get_names(other_classroom)) == ([], EXPECTED_NAMES)


def test_last_years_students_join_the_new_class_without_new_accounts(
    classroom: Classroom, other_classroom: Classroom
) -> None:
    import_text(other_classroom, CLEAN_TEXT)
    other_classroom.teacher.delete(other_classroom.url)

    assert import_text(classroom, CLEAN_TEXT) == []
    assert get_names(classroom) == EXPECTED_NAMES


def test_a_child_under_11_gets_no_account(classroom: Classroom) -> None:
    text = HEADER + "Ivy,Park,01/02/2018"

    assert preview_text(classroom, text)["rows"][0]["status"] == "invalid_age"
    assert import_text(classroom, text) == []


def test_a_faulty_line_is_named(classroom: Classroom) -> None:
    error = preview_text(classroom, HEADER + "Ivy,Park,01/02/2013\nJo,Ng,soon")

    assert error["fields"]["text"].startswith("Line 3:")


def test_a_list_of_61_is_refused(classroom: Classroom) -> None:
    text = HEADER + "\n".join(f"Ivy,Park {index},01/02/2013" for index in range(61))

    assert preview_text(classroom, text)["code"] == "roster_too_long"


@pytest.mark.parametrize(
    ("first_name", "last_name", "expected"),
    [("Ŵyn", "Évans", "wyn.e"), ("明", "李", "student"), ("J", "李", "student")],
)
def test_a_username_is_ascii(first_name: str, last_name: str, expected: str) -> None:
    assert build_username(first_name, last_name, set()) == expected


def test_the_command_imports_a_file_and_prints_the_cards(classroom: Classroom) -> None:
    arguments = ["roster", "import", str(CLEAN_FILE), "--class", classroom.school_class.code]

    result = CliRunner().invoke(cli, arguments)

    assert f"Siân Davies,{classroom.school.code},sian.d," in result.stdout
    assert get_names(classroom) == EXPECTED_NAMES


def test_the_command_asks_for_the_encoding_of_a_legacy_file(
    classroom: Classroom, tmp_path: Path
) -> None:
    path = tmp_path / "class.csv"
    path.write_text(CLEAN_TEXT, encoding="cp1252")
    arguments = ["roster", "import", str(path), "--class", classroom.school_class.code]

    assert CliRunner().invoke(cli, arguments).exit_code == 2
    assert CliRunner().invoke(cli, [*arguments, "--encoding", "cp1252"]).exit_code == 0

import shutil
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from app.arcade.content import load_arcade_content
from app.careers.content import load_careers, load_sectors
from app.careers.service import list_careers
from app.catalogue.reader import ContentError, ContentReader
from app.core.settings import CONTENT_DIRECTORY
from tests.support.client import UserClient

MAX_RESPONSE_BYTES = 500_000


def collect_problems(directory: Path) -> str:
    catalogue_reader = ContentReader(CONTENT_DIRECTORY)
    sectors = load_sectors(catalogue_reader)
    reader = ContentReader(directory)
    try:
        load_arcade_content(reader, load_careers(catalogue_reader, sectors), sectors)
    except ContentError as error:
        return str(error)
    return "\n".join(reader.problems)


def test_content_requires_sign_in(client: TestClient) -> None:
    assert client.get("/arcade/content").status_code == 401


def test_content_fits_in_one_cache_entry(student: UserClient) -> None:
    assert len(student.get("/arcade/content").content) < MAX_RESPONSE_BYTES


def test_pay_comes_from_one_measure_of_the_catalogue(student: UserClient, session: Session) -> None:
    expected = {
        career.id: (career.pay.low, career.pay.high)
        for career in list_careers(session)
        if career.pay.measure == "starter_to_experienced"
    }

    careers = student.get("/arcade/content").json()["careers"]

    assert expected == {
        career["id"]: (career["pay"]["starter"], career["pay"]["experienced"])
        for career in careers
        if career["pay"]
    }


@pytest.mark.parametrize(
    ("file_name", "valid_text", "invalid_text", "expected_problem"),
    [
        ("tool-match", "career_id: doctor", "career_id: wizard", "unknown career 'wizard'"),
        ("route-builder", "career_id: nurse", "career_id: wizard", "unknown career 'wizard'"),
        ("route-builder", "id: a-levels,", "id: o-levels,", "unknown step ids ['a-levels']"),
        ("sector-sort", "hospitality", "magic", "no career is in sector 'magic'"),
        ("jargon-buster", "word: salary", "word: fixed", "meaning contains the word 'fixed'"),
        ("robot-route", "S..P", "...P", "exactly one S"),
        ("robot-route", "S..P", "S.P", "equal lengths"),
    ],
)
def test_invalid_content_is_reported(
    tmp_path: Path, file_name: str, valid_text: str, invalid_text: str, expected_problem: str
) -> None:
    shutil.copytree(CONTENT_DIRECTORY / "arcade", tmp_path / "arcade")
    path = tmp_path / "arcade" / f"{file_name}.yaml"
    path.write_text(path.read_text("utf-8").replace(valid_text, invalid_text), "utf-8")

    assert expected_problem in collect_problems(tmp_path)

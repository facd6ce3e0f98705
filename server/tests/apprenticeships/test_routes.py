import shutil
from pathlib import Path

import pytest

from app.apprenticeships.content import load_standards
from app.careers.content import load_careers, load_sectors
from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from tests.support.client import UserClient


def list_references(student: UserClient, **params: str) -> list[str]:
    items = student.get("/apprenticeships", params=params).json()["items"]
    return [item["reference"] for item in items]


def test_one_response_holds_every_standard(student: UserClient) -> None:
    page = student.get("/apprenticeships").json()

    assert len(page["items"]) == page["totalCount"]


@pytest.mark.parametrize(
    ("query", "expected_reference"),
    [
        ("paramedic", "ST0567"),
        ("solisitor", "ST0246"),
        ("zookeeper", "ST0789"),
        ("st0152", "ST0152"),
    ],
)
def test_search_accepts_a_title_typo_career_or_reference(
    student: UserClient, query: str, expected_reference: str
) -> None:
    assert list_references(student, query=query)[0] == expected_reference


def test_careers_standards_are_listed_lowest_level_first(student: UserClient) -> None:
    assert list_references(student, careerId="paramedic") == ["ST0627", "ST0567"]


def test_standard_links_back_to_its_careers(student: UserClient) -> None:
    careers = student.get("/apprenticeships/ST0567").json()["careers"]

    assert [career["id"] for career in careers] == ["paramedic"]


def test_unknown_reference_is_not_found(student: UserClient) -> None:
    assert student.get("/apprenticeships/ST9999").status_code == 404


def test_exploring_pays_once(student: UserClient) -> None:
    assert student.post("/apprenticeships/ST0567/exploration").json()["reward"]["xp"] == 10
    assert student.post("/apprenticeships/ST0567/exploration").json()["reward"] is None


def test_explored_standard_is_marked(student: UserClient) -> None:
    student.post("/apprenticeships/ST0567/exploration")

    assert student.get("/apprenticeships/ST0567").json()["isExplored"]


def test_import_reports_a_career_that_names_a_missing_standard(tmp_path: Path) -> None:
    shutil.copytree(CONTENT_DIRECTORY / "apprenticeships", tmp_path / "apprenticeships")
    (tmp_path / "apprenticeships/beauty.yaml").unlink()
    catalogue_reader = ContentReader(CONTENT_DIRECTORY)
    sectors = load_sectors(catalogue_reader)
    reader = ContentReader(tmp_path)

    load_standards(reader, sectors, load_careers(catalogue_reader, sectors))

    assert "apprenticeship_references: unknown standard 'ST1273'" in "\n".join(reader.problems)

import shutil
from pathlib import Path

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session
from typer.testing import CliRunner, Result

from app.careers.content import UK_MEDIAN_PAY
from app.careers.service import get_career
from app.catalogue.models import StoredDocument
from app.cli import cli
from app.core.settings import CONTENT_DIRECTORY


@pytest.fixture
def directory(tmp_path: Path, database: None) -> Path:
    return Path(shutil.copytree(CONTENT_DIRECTORY, tmp_path / "content"))


def replace_text(path: Path, old_text: str, new_text: str) -> None:
    text = path.read_text(encoding="utf-8")
    assert old_text in text
    path.write_text(text.replace(old_text, new_text, 1), encoding="utf-8")


def run_import(directory: Path) -> Result:
    return CliRunner().invoke(cli, ["content", "import", str(directory)])


def get_paramedic_title(session: Session) -> str:
    return get_career(session, "paramedic").title


def test_importing_the_same_files_again_changes_nothing(directory: Path, session: Session) -> None:
    statement = select(StoredDocument.name, StoredDocument.checksum).order_by(StoredDocument.name)
    expected_rows = session.execute(statement).all()

    assert run_import(directory).exit_code == 0
    assert session.execute(statement).all() == expected_rows


def test_an_edit_updates_the_career(directory: Path, session: Session) -> None:
    replace_text(directory / "careers/healthcare.yaml", "title: Paramedic\n", "title: Medic\n")

    run_import(directory)

    assert get_paramedic_title(session) == "Medic"


def test_an_edit_reaches_a_process_that_has_cached_the_document(
    directory: Path, session: Session
) -> None:
    UK_MEDIAN_PAY.get(session)
    session.commit()
    replace_text(directory / "uk_median_pay.yaml", "year: 2025", "year: 2026")

    run_import(directory)

    assert UK_MEDIAN_PAY.get(session).year == 2026


def test_every_error_is_named_with_its_file_and_field(directory: Path) -> None:
    replace_text(directory / "careers/healthcare.yaml", "title: Paramedic\n", "title: ''\n")
    replace_text(directory / "careers/care.yaml", "sector: care\n", "sector: magic\n")
    (directory / "badges/broken.yaml").write_text("- id: [unclosed\n", encoding="utf-8")

    output = run_import(directory).stderr

    assert "careers/healthcare.yaml[paramedic]: title: " in output
    assert "careers/care.yaml[care-worker]: sector: unknown sector 'magic'" in output
    assert "badges/broken.yaml: " in output


def test_a_failed_import_changes_nothing(directory: Path, session: Session) -> None:
    replace_text(directory / "careers/healthcare.yaml", "title: Paramedic\n", "title: Medic\n")
    (directory / "qualifications.yaml").unlink()

    assert run_import(directory).exit_code == 1
    assert get_paramedic_title(session) == "Paramedic"


def test_a_reference_to_a_removed_career_is_an_error(directory: Path) -> None:
    replace_text(directory / "careers/healthcare.yaml", "- id: paramedic\n", "- id: medic\n")

    assert "similar_career_ids: unknown career 'paramedic'" in run_import(directory).stderr


def test_a_duplicate_id_is_an_error(directory: Path) -> None:
    shutil.copy(directory / "careers/care.yaml", directory / "careers/care-copy.yaml")

    assert "duplicate id 'care-worker'" in run_import(directory).stderr

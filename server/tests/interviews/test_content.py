import shutil
from pathlib import Path

import pytest

from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.interviews.content import load_formats


@pytest.mark.parametrize(
    ("file_name", "original", "replacement", "expected_problem"),
    [
        ("competency", "id: setback", "id: teamwork", "duplicate id"),
        ("video", "[challeng, goal, target, aim, hard, difficult]", "[]", "topic_terms"),
        ("group", "[Benches. There is nowhere to sit., ", "[", "one remark"),
        ("technical", "sector_id: law", "sector_id: magic", "unknown sector_id 'magic'"),
    ],
)
def test_invalid_prompt_is_reported(
    tmp_path: Path, file_name: str, original: str, replacement: str, expected_problem: str
) -> None:
    shutil.copytree(CONTENT_DIRECTORY / "interviews", tmp_path / "interviews")
    path = tmp_path / f"interviews/formats/{file_name}.yaml"
    path.write_text(path.read_text().replace(original, replacement))
    reader = ContentReader(tmp_path)

    load_formats(reader)

    assert expected_problem in reader.problems[0]

import re
from collections import Counter
from typing import Any

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from app.core.body_limit import MAX_BODY_BYTES
from app.core.documents import advance_revision
from app.core.errors import ConflictError
from app.core.tables import Base
from tests.support.client import UserClient


def list_operations(app: FastAPI) -> list[dict[str, Any]]:
    return [operation for path in app.openapi()["paths"].values() for operation in path.values()]


def test_operation_ids_are_unique(app: FastAPI) -> None:
    counts = Counter(operation["operationId"] for operation in list_operations(app))

    assert [operation_id for operation_id, count in counts.items() if count > 1] == []


def test_every_operation_has_a_kebab_case_tag(app: FastAPI) -> None:
    tags = {operation["tags"][0] for operation in list_operations(app)}

    assert [tag for tag in tags if not re.fullmatch(r"[a-z]+(-[a-z]+)*", tag)] == []


@pytest.mark.usefixtures("app")
def test_no_foreign_key_prevents_deleting_a_user() -> None:
    blocking_keys = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
        and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []


def test_an_unknown_path_has_the_standard_error_body(client: TestClient) -> None:
    assert set(client.get("/nowhere").json()) == {"code", "message", "fields"}


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"\xff\xfe", b'{"email": "\\ud800", "password": "\\ud800"}']
)
def test_a_malformed_body_is_a_client_error(client: TestClient, body: bytes) -> None:
    headers = {"Content-Type": "application/json"}

    assert client.post("/auth/login", content=body, headers=headers).status_code in (400, 422)


def test_an_oversized_body_is_refused(client: TestClient) -> None:
    response = client.post("/auth/login", content=b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_an_oversized_body_without_a_declared_length_is_refused(client: TestClient) -> None:
    assert client.post("/auth/login", content=iter([b" " * MAX_BODY_BYTES] * 2)).status_code == 413


def test_a_failed_commit_is_not_reported_as_success(student: UserClient) -> None:
    def fail_commit(session: Session) -> None:
        raise OperationalError("COMMIT", None, ConnectionResetError())

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(Session, "commit", fail_commit)
        response = student.post("/careers/paramedic/exploration")

    assert response.status_code == 503
    assert student.get("/world").json()["stats"]["xp"] == 0


def test_a_save_from_an_old_revision_conflicts() -> None:
    with pytest.raises(ConflictError, match="revision_conflict"):
        advance_revision(stored_revision=5, base_revision=3)

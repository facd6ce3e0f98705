import json
import logging
import os

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import IntegrityError

from app.core.logs import JsonFormatter
from tests.faults.device import send_request
from tests.support.processes import run_api, wait_until
from tests.users.factories import create_student

PRIVATE_TEXT = "private-text"
PRODUCTION_SETTINGS = {
    "ENVIRONMENT": "production",
    "SECRET_KEY": "a-secret-key-that-only-these-tests-use",
    "PUBLIC_URL": "https://example.com",
}


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def api(database_snapshots, log_path):
    with (
        log_path.open("w") as log_file,
        run_api(env=os.environ | PRODUCTION_SETTINGS, stdout=log_file, stderr=log_file) as api,
    ):
        yield api


def wait_for_entry(log_path, response):
    request_id = response.headers["X-Request-Id"]
    wait_until(lambda: request_id in log_path.read_text())
    (line,) = (line for line in log_path.read_text().splitlines() if request_id in line)
    return json.loads(line)


def test_a_request_is_logged_with_its_id_route_and_status(api, log_path):
    entry = wait_for_entry(log_path, send_request(api, "GET", "/careers/nurse"))

    assert (entry["method"], entry["route"], entry["status"]) == (
        "GET",
        "/careers/{career_id}",
        401,
    )


@pytest.mark.parametrize(
    "path",
    [f"/password-reset/{PRIVATE_TEXT}", f"/careers?query={PRIVATE_TEXT}", f"/{PRIVATE_TEXT}"],
)
def test_tokens_and_search_text_are_not_logged(api, log_path, path):
    wait_for_entry(log_path, send_request(api, "GET", path))

    assert PRIVATE_TEXT not in log_path.read_text()


def test_an_unhandled_error_is_answered_with_a_request_id(app, monkeypatch):
    monkeypatch.setattr("app.health.router.Health", None)

    response = TestClient(app, raise_server_exceptions=False).get("/health")

    assert (response.status_code, len(response.headers["X-Request-Id"])) == (500, 32)


def test_a_database_error_is_logged_by_number_without_its_values(session, caplog):
    email = f"{PRIVATE_TEXT}@example.com"
    create_student(session, email=email)
    with pytest.raises(IntegrityError) as failure:
        create_student(session, email=email)

    logging.getLogger(__name__).error("Insert failed", exc_info=failure.value)
    line = JsonFormatter().format(caplog.records[-1])

    assert json.loads(line)["exceptions"][1]["mysql_error_number"] == 1062
    assert PRIVATE_TEXT not in line

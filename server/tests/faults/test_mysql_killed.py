import os
import subprocess
import sys

import pytest

from app.core.settings import SERVER_DIRECTORY
from tests.faults.device import EXPLORATION_XP, Device, send_request
from tests.faults.locks import pause_write
from tests.faults.servers import run_mysql
from tests.support.processes import HOST, find_free_port, run_api, wait_until


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def database_url(port):
    return f"mysql+pymysql://root@{HOST}:{port}/someday_faults_{port}"


@pytest.fixture
def mysql(port, tmp_path):
    with run_mysql(port, tmp_path / "mysql") as server:
        yield server


@pytest.fixture
def api(mysql, database_url):
    environment = {**os.environ, "DATABASE_URL": database_url}
    command = [sys.executable, "-m", "tests.support.database"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)
    with run_api(env=environment) as api:
        yield api


def get_readiness_status(api):
    return send_request(api, "GET", "/health/ready").status_code


def test_the_api_outlives_a_crash_and_no_write_is_lost_or_paid_twice(api, mysql, database_url):
    device = Device(api)
    committed_body = device.explore_career("nurse").json()

    with pause_write(database_url, lambda: device.explore_career("paramedic")) as write:
        mysql.kill()

    # The app keeps a write that gets a 5xx in its queue.
    assert write.result().status_code == 503
    assert device.explore_career("paramedic").status_code == 503
    assert get_readiness_status(api) == 503
    assert send_request(api, "GET", "/health").status_code == 200

    mysql.start()
    wait_until(lambda: get_readiness_status(api) == 200)

    assert device.get_xp() == EXPLORATION_XP
    assert device.explore_career("nurse").json() == committed_body
    assert device.explore_career("paramedic").json()["reward"]["xp"] == EXPLORATION_XP
    assert device.get_xp() == 2 * EXPLORATION_XP

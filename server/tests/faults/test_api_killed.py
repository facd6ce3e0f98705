import httpx
import pytest

from app.core.settings import get_settings
from tests.faults.device import EXPLORATION_XP, Device
from tests.faults.locks import pause_write
from tests.support.processes import run_api


@pytest.fixture
def api(database):
    with run_api() as api:
        yield api


def test_a_write_killed_before_its_commit_is_paid_once_on_retry(api):
    device = Device(api)
    with pause_write(get_settings().database_url, lambda: device.explore_career("nurse")) as write:
        api.kill()
    api.start()

    assert isinstance(write.exception(), httpx.TransportError)
    assert device.get_xp() == 0
    assert device.explore_career("nurse").json()["reward"]["xp"] == EXPLORATION_XP
    assert device.get_xp() == EXPLORATION_XP


def test_a_write_killed_after_its_commit_is_replayed_by_the_next_process(api):
    device = Device(api)
    expected_body = device.explore_career("nurse").json()
    api.kill()
    api.start()

    assert device.explore_career("nurse").json() == expected_body
    assert device.get_xp() == EXPLORATION_XP

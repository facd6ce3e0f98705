import os

from tests.faults.device import EXPLORATION_XP, Device, sign_up
from tests.faults.servers import list_recipients, run_redis, run_smtp, run_worker
from tests.support.mail import get_queued_mail
from tests.support.processes import HOST, find_free_port, run_api, wait_until


def test_play_continues_and_consent_mail_is_sent_once_redis_is_back(database, tmp_path):
    redis_port, smtp_port = find_free_port(), find_free_port()
    environment = {
        **os.environ,
        "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
    }
    with (
        run_redis(redis_port, tmp_path) as redis,
        run_smtp(smtp_port, tmp_path),
        run_worker(environment),
        run_api(env=environment) as api,
    ):
        # The first mail shows that the worker was connected before the outage.
        sign_up(api, age=12, parentEmail="before@example.com")
        wait_until(lambda: not get_queued_mail())

        redis.kill()
        sign_up(api, age=12, parentEmail="during@example.com")
        assert Device(api).explore_career("nurse").json()["reward"]["xp"] == EXPLORATION_XP

        redis.start()
        wait_until(lambda: not get_queued_mail())

    assert list_recipients(tmp_path) == ["before@example.com", "during@example.com"]

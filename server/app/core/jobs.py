"""The Celery application. Domains declare their tasks in `app/<domain>/tasks.py`."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from app.core.clock import UK_TIME_ZONE
from app.core.database import run_after_commit
from app.core.redis import REDIS_TIMEOUT_SECONDS, get_key_prefix
from app.core.settings import get_settings

logger = logging.getLogger(__name__)

# Filled by `schedule_task` as the task modules are imported.
beat_schedule: dict[str, dict[str, Any]] = {}


def build_celery_config() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": get_key_prefix(),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # Applies to publishers: a request must not wait for an unreachable broker.
            "max_retries": 0,
        },
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "task_acks_late": True,
        "timezone": UK_TIME_ZONE.key,
        "beat_schedule": beat_schedule,
    }


celery_app = Celery("someday")
celery_app.add_defaults(build_celery_config)


def schedule_task(task: "Task[[], Any]", schedule: timedelta | crontab) -> None:
    """Run `task` periodically. A crontab is in UK time."""
    beat_schedule[task.name] = {"task": task.name, "schedule": schedule}


def enqueue_after_commit(session: Session, task: "Task[..., Any]", *arguments: str | int) -> None:
    """Enqueue `task` once `session` commits.

    The task is dropped while Redis is unreachable, so work that must happen also needs a row in
    MySQL and a scheduled sweep, as mail has.
    """

    def enqueue_task() -> None:
        try:
            task.apply_async(arguments, retry=False)
        except OperationalError as error:
            logger.warning("Task %s was not enqueued: %s", task.name, error)

    run_after_commit(session, enqueue_task)

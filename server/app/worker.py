"""Entry point of the Celery worker and scheduler: `celery --app app.worker worker --beat`."""

import logging
from typing import Any

from celery import Task
from celery.signals import setup_logging, task_failure

from app.core.discovery import import_domain_modules
from app.core.jobs import celery_app
from app.core.logs import configure_json_logging
from app.core.settings import get_settings

logger = logging.getLogger(__name__)


def replace_celery_logging(**arguments: object) -> None:
    configure_json_logging()


def log_task_failure(
    sender: "Task[..., Any]", exception: BaseException, **arguments: object
) -> None:
    logger.error("Task %s failed", sender.name, exc_info=exception)


if get_settings().environment == "production":
    setup_logging.connect(replace_celery_logging)
    task_failure.connect(log_task_failure)

import_domain_modules("tasks")

app = celery_app

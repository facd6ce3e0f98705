from celery.schedules import crontab

from app.account import service
from app.core.clock import SystemClock
from app.core.jobs import celery_app, schedule_task


@celery_app.task
def purge_deleted_accounts() -> None:
    service.purge_deleted_accounts(SystemClock().now())


schedule_task(purge_deleted_accounts, crontab(minute="50"))

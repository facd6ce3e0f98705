from celery.schedules import crontab

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task
from app.moderation.service import purge_expired_records


@celery_app.task
def purge_moderation_records() -> None:
    with open_transaction() as session:
        purge_expired_records(session, SystemClock().now())


schedule_task(purge_moderation_records, crontab(hour="3", minute="20"))

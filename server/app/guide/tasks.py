from celery.schedules import crontab

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task
from app.guide.service import purge_expired_messages


@celery_app.task
def purge_guide_messages() -> None:
    with open_transaction() as session:
        purge_expired_messages(session, SystemClock().now())


schedule_task(purge_guide_messages, crontab(hour=3, minute=40))

from celery.schedules import crontab

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task
from app.membership import service


@celery_app.task
def pause_unconfirmed_children() -> None:
    with open_transaction() as session:
        service.pause_unconfirmed_children(session, SystemClock().now())


schedule_task(pause_unconfirmed_children, crontab(hour="3", minute="20"))

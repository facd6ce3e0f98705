from celery.schedules import crontab

from app.consent import service
from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task


@celery_app.task
def review_waiting_accounts() -> None:
    with open_transaction() as session:
        service.review_waiting_accounts(session, SystemClock().now())


schedule_task(review_waiting_accounts, crontab(hour="3", minute="10"))

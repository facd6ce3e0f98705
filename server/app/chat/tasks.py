from celery.schedules import crontab

from app.chat.service import purge_expired_messages
from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task


@celery_app.task
def purge_chat_messages() -> None:
    with open_transaction() as session:
        purge_expired_messages(session, SystemClock().now())


schedule_task(purge_chat_messages, crontab(hour="3", minute="10"))

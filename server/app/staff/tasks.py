from celery.schedules import crontab

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task
from app.staff import invitations


@celery_app.task
def delete_expired_invitations() -> None:
    with open_transaction() as session:
        invitations.delete_expired_invitations(session, SystemClock().now())


schedule_task(delete_expired_invitations, crontab(hour="3", minute="25"))

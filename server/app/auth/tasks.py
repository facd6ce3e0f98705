from celery.schedules import crontab
from sqlalchemy import delete

from app.auth.models import DeviceSession, PasswordReset
from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task


@celery_app.task
def purge_expired_credentials() -> None:
    now = SystemClock().now()
    with open_transaction() as session:
        session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))
        session.execute(delete(PasswordReset).where(PasswordReset.expires_at <= now))


schedule_task(purge_expired_credentials, crontab(hour="3", minute="20"))

from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.jobs import celery_app, schedule_task
from app.writes.models import IdempotencyRecord

RECORD_RETENTION = timedelta(days=60)


@celery_app.task
def purge_idempotency_records() -> None:
    cutoff = SystemClock().now() - RECORD_RETENTION
    with open_transaction() as session:
        session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))


schedule_task(purge_idempotency_records, crontab(minute="40"))

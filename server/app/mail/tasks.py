from datetime import timedelta

from celery import Task

from app.core.clock import SystemClock
from app.core.jobs import celery_app, schedule_task
from app.core.settings import get_settings
from app.integrations.mail import SmtpMailSender
from app.mail.delivery import deliver_due_mail, deliver_mail

# Later attempts are left to the sweep.
TASK_RETRY_COUNT = 2


@celery_app.task(bind=True, max_retries=TASK_RETRY_COUNT)
def send_mail(task: "Task[[int], None]", mail_id: int) -> None:
    retry_delay = deliver_mail(mail_id, SmtpMailSender(get_settings()), SystemClock().now())
    if retry_delay is not None and task.request.retries < TASK_RETRY_COUNT:
        raise task.retry(countdown=retry_delay.total_seconds())


@celery_app.task
def sweep_outbox() -> None:
    """Send the mail that was missed while Redis or the SMTP server was down."""
    deliver_due_mail(SmtpMailSender(get_settings()), SystemClock().now())


schedule_task(sweep_outbox, timedelta(seconds=15))

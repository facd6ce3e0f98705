import logging
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from sqlalchemy import or_, select

from app.core.database import open_transaction
from app.core.settings import get_settings
from app.integrations.mail import MailDeliveryError, MailSender
from app.mail.models import OutgoingMail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)
# About three days of attempts.
MAX_FAILURE_COUNT = 150
SWEEP_BATCH_SIZE = 200


def deliver_mail(mail_id: int, sender: MailSender, now: datetime) -> timedelta | None:
    """Send one queued mail. Return the delay before a retry, or None when none is needed."""
    with open_transaction() as session:
        # A locked or missing row is being sent, or was sent, by another worker.
        mail = session.get(OutgoingMail, mail_id, with_for_update={"skip_locked": True})
        if mail is None:
            return None
        try:
            sender.send(_build_message(mail, now))
        except MailDeliveryError as error:
            mail.failure_count += 1
            logger.warning("Mail %d failed on attempt %d: %s", mail.id, mail.failure_count, error)
            if not error.is_permanent and mail.failure_count < MAX_FAILURE_COUNT:
                delay = _compute_retry_delay(mail.failure_count)
                mail.next_attempt_at = now + delay
                return delay
            logger.error("Mail %d is undeliverable and was discarded", mail.id)
        session.delete(mail)
        return None


def deliver_due_mail(sender: MailSender, now: datetime) -> None:
    is_due = or_(OutgoingMail.next_attempt_at.is_(None), OutgoingMail.next_attempt_at <= now)
    with open_transaction() as session:
        mail_ids = session.scalars(
            select(OutgoingMail.id).where(is_due).order_by(OutgoingMail.id).limit(SWEEP_BATCH_SIZE)
        ).all()
    for mail_id in mail_ids:
        deliver_mail(mail_id, sender, now)


def _compute_retry_delay(failure_count: int) -> timedelta:
    multiplier: int = 2 ** min(failure_count - 1, 10)
    return min(FIRST_RETRY_DELAY * multiplier, MAX_RETRY_DELAY)


def _build_message(mail: OutgoingMail, now: datetime) -> EmailMessage:
    mail_from = get_settings().mail_from
    message = EmailMessage()
    message["From"] = mail_from
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=parseaddr(mail_from)[1].rpartition("@")[2])
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    return message

import re

from sqlalchemy import select

from app.core.database import open_transaction
from app.mail.models import OutgoingMail


def get_queued_mail() -> list[OutgoingMail]:
    """Return the outbox, oldest first. No worker runs in tests, so mail stays there."""
    with open_transaction() as session:
        return list(session.scalars(select(OutgoingMail).order_by(OutgoingMail.id)))


def get_link(mail: OutgoingMail) -> str:
    (link,) = re.findall(r"https?://\S+", mail.text)
    return str(link)

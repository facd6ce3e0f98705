from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from jinja2 import Environment, PackageLoader
from sqlalchemy.orm import Session

from app.core.jobs import enqueue_after_commit
from app.mail.models import OutgoingMail
from app.mail.tasks import send_mail

_templates = Environment(loader=PackageLoader("app.mail"), autoescape=True)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


def queue_mail(
    session: Session,
    *,
    recipient: str,
    subject: str,
    paragraphs: Sequence[str],
    link: MailLink | None = None,
    user_id: UUID | None = None,
) -> None:
    """Store a mail, which is sent after the commit. Deleting user `user_id` discards it."""
    link_lines = [f"{link.label}:\n{link.url}"] if link else []
    mail = OutgoingMail(
        user_id=user_id,
        recipient=recipient,
        subject=" ".join(subject.split()),
        text="\n\n".join([*paragraphs, *link_lines]),
        html=_templates.get_template("mail.html").render(
            subject=subject, paragraphs=paragraphs, link=link
        ),
    )
    session.add(mail)
    session.flush()
    enqueue_after_commit(session, send_mail, mail.id)

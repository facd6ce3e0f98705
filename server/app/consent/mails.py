from sqlalchemy.orm import Session

from app.consent.rules import CONSENT_LINK_LIFETIME
from app.core.settings import build_public_url
from app.mail.service import MailLink, queue_mail
from app.users.models import User


def queue_request_mail(session: Session, child: User, parent_email: str, token: str) -> None:
    queue_mail(
        session,
        recipient=parent_email,
        subject="Your child would like to play Someday Isles",
        paragraphs=[
            "Someday Isles is a game in which students explore careers, courses and business "
            "ideas. A player under 13 gave us this address as their parent or carer's.",
            "They can't play until you agree. The page below explains what we collect, and lets "
            "you say yes or no.",
            f"The link works for {CONSENT_LINK_LIFETIME.days} days. If you don't know this child, "
            "you can ignore this email.",
        ],
        link=MailLink("Read and decide", build_public_url(f"/consent/{token}")),
        user_id=child.id,
    )


def queue_confirmation_mail(session: Session, child: User, parent_email: str, token: str) -> None:
    queue_mail(
        session,
        recipient=parent_email,
        subject="You said yes to Someday Isles",
        paragraphs=[
            "Thank you. Your child can now play.",
            "Keep this email. If you change your mind, the link below closes their account and "
            "deletes their data. It does not expire.",
        ],
        link=MailLink("Withdraw my consent", build_public_url(f"/consent-withdrawal/{token}")),
        user_id=child.id,
    )

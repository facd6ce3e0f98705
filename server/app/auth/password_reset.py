from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.limits import RESETS_PER_ACCOUNT, RESETS_PER_ADDRESS
from app.auth.models import PasswordReset
from app.core.security import generate_token, hash_token
from app.core.settings import build_public_url
from app.mail.service import MailLink, queue_mail
from app.users.models import UserStatus
from app.users.service import find_user_by_email, lock_user, set_password

RESET_LINK_LIFETIME = timedelta(hours=1)


def request_reset(session: Session, email: str, client_address: str, now: datetime) -> None:
    """Mail a link if the account exists. The caller cannot tell whether it does."""
    RESETS_PER_ADDRESS.consume(client_address, now)
    RESETS_PER_ACCOUNT.consume(email, now)
    user = find_user_by_email(session, email)
    if user is None or user.email is None or user.status == UserStatus.DISABLED:
        return
    lock_user(session, user.id)
    token = generate_token()
    session.merge(
        PasswordReset(
            user_id=user.id, token_hash=hash_token(token), expires_at=now + RESET_LINK_LIFETIME
        )
    )
    queue_mail(
        session,
        recipient=user.email,
        subject="Choose a new password",
        paragraphs=[
            "Someone asked to reset the password of your Someday Isles account.",
            "The link works once, for one hour. If it wasn't you, you can ignore this email.",
        ],
        link=MailLink("Choose a new password", build_public_url(f"/password-reset/{token}")),
        user_id=user.id,
    )


def find_reset(session: Session, token: str, now: datetime) -> PasswordReset | None:
    return session.scalar(
        select(PasswordReset).where(
            PasswordReset.token_hash == hash_token(token), PasswordReset.expires_at > now
        )
    )


def complete_reset(session: Session, token: str, password_hash: str, now: datetime) -> bool:
    """Set the password and sign out every device. Return False for a used or expired token."""
    reset = find_reset(session, token, now)
    user = lock_user(session, reset.user_id) if reset else None
    # Read again under the lock: a concurrent request may have used the token.
    if user is None or find_reset(session, token, now) is None:
        return False
    set_password(session, user, password_hash)
    return True

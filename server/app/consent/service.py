from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from app.consent import rules
from app.consent.mails import queue_confirmation_mail, queue_request_mail
from app.consent.models import ParentConsent
from app.core.clock import to_uk_date
from app.core.errors import ConflictError, InvalidFieldError
from app.core.rate_limits import RateLimit
from app.core.security import generate_token, hash_token
from app.progression.weekly_scores import sync_weekly_scores
from app.realtime.publishing import close_user_sockets
from app.users.models import User, UserStatus
from app.users.rules import is_under_13
from app.users.service import disable_user, lock_user

TOO_MANY_MAILS_MESSAGE = "We've sent a few emails already. Try again a bit later."
MAILS_PER_CHILD = RateLimit("consent-child", 5, timedelta(hours=1), TOO_MANY_MAILS_MESSAGE)
MAILS_PER_PARENT = RateLimit("consent-parent", 10, timedelta(hours=1), TOO_MANY_MAILS_MESSAGE)


def require_consent(
    session: Session, user: User, now: datetime, *, is_new_account: bool = False
) -> None:
    """Pause an active under-13 until a parent consents, unless one already has."""
    if user.status != UserStatus.ACTIVE or not is_under_13(user.birth_date, to_uk_date(now)):
        return
    consent = session.get(ParentConsent, user.id)
    if consent is not None and consent.granted_at is not None:
        return
    purge_at = now + rules.UNCONSENTED_ACCOUNT_LIFETIME if is_new_account else None
    session.merge(ParentConsent(user_id=user.id, purge_at=purge_at))
    _set_status(session, user, UserStatus.PENDING_CONSENT, now)
    close_user_sockets(session, user.id)


def waive_consent(session: Session, user: User, now: datetime) -> None:
    """Resume a paused account that no longer needs consent, as when a teacher confirms it."""
    if user.status == UserStatus.PENDING_CONSENT:
        session.execute(delete(ParentConsent).where(ParentConsent.user_id == user.id))
        _set_status(session, user, UserStatus.ACTIVE, now)


def request_consent(session: Session, user: User, parent_email: str | None, now: datetime) -> None:
    """Mail a new link to `parent_email`, or to the stored address. Earlier links stop working."""
    if user.status != UserStatus.PENDING_CONSENT:
        raise ConflictError("consent_not_needed", "You're all set. There's no need to ask again.")
    consent = session.get_one(ParentConsent, user.id)
    parent_email = parent_email or consent.parent_email
    if parent_email is None:
        raise InvalidFieldError(
            "parent_email_required", "parentEmail", "Enter a parent or carer's email address."
        )
    if user.email is not None and rules.is_same_mailbox(parent_email, user.email):
        raise InvalidFieldError(
            "parent_email_is_own",
            "parentEmail",
            "This needs to be a parent or carer's email, not your own.",
        )
    MAILS_PER_CHILD.consume(user.id, now)
    MAILS_PER_PARENT.consume(parent_email, now)
    token = generate_token()
    consent.parent_email = parent_email
    consent.token_hash = hash_token(token)
    consent.token_expires_at = now + rules.CONSENT_LINK_LIFETIME
    queue_request_mail(session, user, parent_email, token)


def find_waiting_child(session: Session, token: str, now: datetime) -> User | None:
    """Return the child of a valid consent link, locked."""
    return _lock_child(
        session,
        ParentConsent.token_hash == hash_token(token),
        ParentConsent.token_expires_at > now,
    )


def find_consented_child(session: Session, withdrawal_token: str) -> User | None:
    """Return the child of a valid withdrawal link, locked."""
    return _lock_child(session, ParentConsent.withdrawal_token_hash == hash_token(withdrawal_token))


def grant_consent(session: Session, child: User, now: datetime) -> None:
    consent = session.get_one(ParentConsent, child.id)
    if consent.parent_email is None:
        raise ValueError(f"No consent was requested for user {child.id}")
    withdrawal_token = generate_token()
    consent.token_hash = consent.token_expires_at = consent.purge_at = None
    consent.granted_at = now
    consent.withdrawal_token_hash = hash_token(withdrawal_token)
    _set_status(session, child, UserStatus.ACTIVE, now)
    queue_confirmation_mail(session, child, consent.parent_email, withdrawal_token)


def is_new_account(session: Session, child: User) -> bool:
    return session.get_one(ParentConsent, child.id).purge_at is not None


def refuse_consent(session: Session, child: User) -> None:
    """Delete a new account. A paused one stays paused, so a mistyped address destroys no work."""
    if is_new_account(session, child):
        session.delete(child)
        return
    consent = session.get_one(ParentConsent, child.id)
    consent.parent_email = consent.token_hash = consent.token_expires_at = None


def withdraw_consent(session: Session, child: User, now: datetime) -> None:
    disable_user(session, child, now)
    sync_weekly_scores(session, child, now)


def review_waiting_accounts(session: Session, now: datetime) -> None:
    """Resume children who have turned 13, and delete new accounts whose time has run out."""
    is_waiting = User.status == UserStatus.PENDING_CONSENT
    for user_id in session.scalars(select(User.id).where(is_waiting)).all():
        user = lock_user(session, user_id)
        if user is None or user.status != UserStatus.PENDING_CONSENT:
            continue
        consent = session.get(ParentConsent, user.id)
        if not is_under_13(user.birth_date, to_uk_date(now)):
            waive_consent(session, user, now)
        elif consent is not None and consent.purge_at is not None and consent.purge_at <= now:
            session.delete(user)


def _set_status(session: Session, user: User, status: UserStatus, now: datetime) -> None:
    user.status = status
    sync_weekly_scores(session, user, now)


def _lock_child(session: Session, *conditions: ColumnElement[bool]) -> User | None:
    statement = select(ParentConsent.user_id).where(*conditions)
    user_id = session.scalar(statement)
    child = lock_user(session, user_id) if user_id else None
    # Read again under the lock: a concurrent request may have used the token.
    if child is None or child.status == UserStatus.DISABLED or session.scalar(statement) is None:
        return None
    return child

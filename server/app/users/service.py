from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.core.errors import ForbiddenError
from app.core.security import AccessClaims, InvalidTokenError
from app.core.signals import Signal
from app.users.display_names import generate_display_name
from app.users.models import Role, User, UserStatus

SELECT_USER = select(User).where(User.id == bindparam("user_id"))
LOCK_USER = SELECT_USER.with_for_update().execution_options(populate_existing=True)

# Sent when a user must be signed out on every device.
access_revoked = Signal[User]()


def create_user(
    session: Session,
    *,
    role: Role,
    password_hash: str,
    now: datetime,
    email: str | None = None,
    username: str | None = None,
    birth_date: date | None = None,
    school_id: UUID | None = None,
    display_name: str | None = None,
) -> User:
    """Insert an active user. Students get a generated display name and still need onboarding."""
    user = User(
        role=role,
        password_hash=password_hash,
        created_at=now,
        email=email,
        username=username,
        birth_date=birth_date,
        school_id=school_id,
        display_name=display_name or generate_display_name(),
        is_onboarded=role != Role.STUDENT,
    )
    session.add(user)
    session.flush()
    return user


def reroll_display_name(user: User) -> None:
    user.display_name = generate_display_name(excluded_name=user.display_name)


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Load a user with a row lock, which serialises all writes to that user's data."""
    return session.scalar(LOCK_USER, {"user_id": user_id})


def authenticate_user(session: Session, claims: AccessClaims, *, lock: bool = False) -> User:
    """Return the user of an access token, who may still be waiting for consent."""
    user = session.scalar(LOCK_USER if lock else SELECT_USER, {"user_id": claims.user_id})
    if (
        user is None
        or user.status == UserStatus.DISABLED
        or user.token_version != claims.token_version
    ):
        raise InvalidTokenError
    return user


def authorize_user(user: User, *roles: Role) -> User:
    """Return `user` if the account is usable and has one of `roles` (any role when empty)."""
    if user.status == UserStatus.PENDING_CONSENT:
        raise ForbiddenError(
            "consent_required", "A parent or carer needs to say yes before you can play."
        )
    if user.must_change_password:
        raise ForbiddenError("password_change_required", "Choose a new password to carry on.")
    if roles and user.role not in roles:
        raise ForbiddenError("forbidden", "Your account can't do that.")
    return user


def revoke_access(session: Session, user: User) -> None:
    """Invalidate the user's access tokens, refresh tokens and sockets."""
    user.token_version += 1
    access_revoked.send(session, user)


def set_password(
    session: Session, user: User, password_hash: str, *, must_change: bool = False
) -> None:
    """Replace the password and sign the user out everywhere."""
    user.password_hash = password_hash
    user.must_change_password = must_change
    revoke_access(session, user)


def disable_user(session: Session, user: User, now: datetime) -> None:
    """Disable the account at once and mark it for the scheduled purge."""
    user.status = UserStatus.DISABLED
    user.deletion_requested_at = now
    revoke_access(session, user)

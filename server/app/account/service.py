from datetime import datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.account.export import collect_user_rows
from app.account.schemas import (
    AccountExport,
    AccountSettings,
    AccountSettingsChange,
    PasswordChange,
)
from app.auth.schemas import Device, SignInResponse
from app.auth.sessions import start_session
from app.core.database import open_transaction, run_in_transaction
from app.core.errors import ForbiddenError, InvalidFieldError
from app.core.rate_limits import RateLimit
from app.core.security import AccessClaims, hash_password, verify_password
from app.onboarding.service import list_regions
from app.progression.weekly_scores import sync_weekly_scores
from app.users.models import User, UserStatus
from app.users.service import authenticate_user, disable_user, set_password

# Leaves moderators time to act on open items, and two days' margin within the promised 30.
PURGE_DELAY = timedelta(days=28)
WRONG_PASSWORDS = RateLimit("account-password", 10, timedelta(minutes=15))
EXPORTS = RateLimit("account-export", 10, timedelta(hours=1))


def build_settings(student: User) -> AccountSettings:
    return AccountSettings(
        region_code=student.region_code,
        is_hidden_from_leaderboards=student.is_hidden_from_leaderboards,
        regions=list_regions(),
    )


def change_settings(
    session: Session, student: User, change: AccountSettingsChange, now: datetime
) -> None:
    if change.region_code is not None:
        student.region_code = change.region_code
    if change.is_hidden_from_leaderboards is not None:
        student.is_hidden_from_leaderboards = change.is_hidden_from_leaderboards
    sync_weekly_scores(session, student, now)


async def change_password(
    claims: AccessClaims, change: PasswordChange, now: datetime
) -> SignInResponse:
    """Sign every device out, and return a new session for this one."""
    await _confirm_password(claims, change.password, now)
    if change.new_password == change.password:
        raise InvalidFieldError("same_password", "newPassword", "Choose a different password.")
    password_hash = await hash_password(change.new_password)
    return await run_in_transaction(_store_password, claims, password_hash, change.device, now)


async def request_deletion(claims: AccessClaims, password: str, now: datetime) -> None:
    await _confirm_password(claims, password, now)
    await run_in_transaction(_disable_account, claims, now)


def export_account(session: Session, user: User, now: datetime) -> AccountExport:
    EXPORTS.consume(user.id, now)
    return AccountExport(exported_at=now, records=collect_user_rows(session, user))


def purge_deleted_accounts(now: datetime) -> None:
    """Delete each due user in a transaction of its own. Foreign keys delete all of their rows."""
    is_due = (User.status == UserStatus.DISABLED) & (
        User.deletion_requested_at <= now - PURGE_DELAY
    )
    with open_transaction() as session:
        user_ids = session.scalars(select(User.id).where(is_due)).all()
    for user_id in user_ids:
        with open_transaction() as session:
            session.execute(delete(User).where(User.id == user_id))


async def _confirm_password(claims: AccessClaims, password: str, now: datetime) -> None:
    user = await run_in_transaction(authenticate_user, claims)
    await run_in_threadpool(WRONG_PASSWORDS.consume, user.id, now)
    if not await verify_password(password, user.password_hash):
        # Not 401, which would make the app refresh its tokens and retry.
        message = "That isn't your password. Check it and try again."
        raise ForbiddenError("wrong_password", message, {"password": message})
    await run_in_threadpool(WRONG_PASSWORDS.refund, user.id, now)


def _store_password(
    session: Session, claims: AccessClaims, password_hash: str, device: Device | None, now: datetime
) -> SignInResponse:
    user = authenticate_user(session, claims, lock=True)
    set_password(session, user, password_hash)
    return start_session(session, user, device, now)


def _disable_account(session: Session, claims: AccessClaims, now: datetime) -> None:
    user = authenticate_user(session, claims, lock=True)
    disable_user(session, user, now)
    sync_weekly_scores(session, user, now)

from datetime import datetime

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.limits import FAILED_SIGN_INS_PER_ACCOUNT, FAILED_SIGN_INS_PER_ADDRESS
from app.auth.schemas import Device, LoginRequest, SchoolLoginRequest, SignInResponse
from app.auth.sessions import start_session
from app.core.database import run_in_transaction
from app.core.errors import ForbiddenError, UnauthorizedError
from app.core.security import verify_password
from app.schools.codes import normalize_code
from app.schools.models import School
from app.users.models import User, UserStatus
from app.users.service import find_user_by_email, lock_user


class WrongCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "wrong_credentials", "Those details don't match. Check them and try again."
        )


async def sign_in(
    request: LoginRequest | SchoolLoginRequest, client_address: str, now: datetime
) -> SignInResponse:
    user, identifier = await run_in_transaction(_find_user, request)
    # Unknown accounts are limited too, so that the limit does not reveal which accounts exist.
    account_key = user.id if user else identifier
    # Counted before the check and refunded on success, so that parallel guesses are all counted.
    await run_in_threadpool(FAILED_SIGN_INS_PER_ADDRESS.consume, client_address, now)
    await run_in_threadpool(FAILED_SIGN_INS_PER_ACCOUNT.consume, account_key, now)
    is_correct = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise WrongCredentialsError
    await run_in_threadpool(FAILED_SIGN_INS_PER_ADDRESS.refund, client_address, now)
    await run_in_threadpool(FAILED_SIGN_INS_PER_ACCOUNT.refund, account_key, now)
    return await run_in_transaction(_admit_user, user, request.device, now)


def _find_user(
    session: Session, request: LoginRequest | SchoolLoginRequest
) -> tuple[User | None, str]:
    """Return the user, if there is one, and the identifier that was looked up."""
    if isinstance(request, LoginRequest):
        return find_user_by_email(session, request.email), request.email
    code = normalize_code(request.school_code)
    user = session.scalar(
        select(User)
        .join(School, School.id == User.school_id)
        .where(School.code == code, User.username == request.username)
    )
    return user, f"{code}/{request.username}"


def _admit_user(
    session: Session, verified_user: User, device: Device | None, now: datetime
) -> SignInResponse:
    user = lock_user(session, verified_user.id)
    # The password can change while the old one is being verified.
    if user is None or user.password_hash != verified_user.password_hash:
        raise WrongCredentialsError
    if user.status == UserStatus.DISABLED:
        raise ForbiddenError("account_disabled", "This account has been closed.")
    return start_session(session, user, device, now)

from datetime import date, datetime

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from app.auth import rules
from app.auth.events import CodeSignup, student_joined_by_code
from app.auth.limits import SIGN_UPS_PER_ADDRESS, UNKNOWN_CODES_PER_ADDRESS
from app.auth.rules import AgeBand
from app.auth.schemas import SignInResponse, SignupRequest
from app.auth.sessions import start_session
from app.consent.service import request_consent, require_consent
from app.core.clock import to_uk_date
from app.core.database import run_in_transaction
from app.core.errors import ConflictError, InvalidFieldError
from app.core.security import hash_password
from app.schools.models import School
from app.schools.service import find_school_by_code
from app.users.models import Role, User
from app.users.service import create_user, find_user_by_email


def check_age(birth_date: date, now: datetime) -> AgeBand:
    today = to_uk_date(now)
    if not rules.is_plausible_birth_date(birth_date, today):
        raise InvalidFieldError("invalid_birth_date", "birthDate", "Check your date of birth.")
    return rules.classify_age(birth_date, today)


def look_up_school(session: Session, code: str, client_address: str, now: datetime) -> School:
    UNKNOWN_CODES_PER_ADDRESS.consume(client_address, now)
    school = find_school_by_code(session, code)
    if school is None:
        raise InvalidFieldError(
            "unknown_school_code",
            "schoolCode",
            "We don't know that code. Check it with your teacher.",
        )
    UNKNOWN_CODES_PER_ADDRESS.refund(client_address, now)
    return school


async def sign_up(request: SignupRequest, client_address: str, now: datetime) -> SignInResponse:
    school = await run_in_transaction(_check_request, request, client_address, now)
    password_hash = await hash_password(request.password)
    return await run_in_transaction(_create_account, request, school, password_hash, now)


def _needs_consent(request: SignupRequest, now: datetime) -> bool:
    return request.school_code is None and check_age(request.birth_date, now) == AgeBand.CHILD


def _check_request(
    session: Session, request: SignupRequest, client_address: str, now: datetime
) -> School | None:
    SIGN_UPS_PER_ADDRESS.consume(client_address, now)
    if check_age(request.birth_date, now) == AgeBand.TOO_YOUNG:
        raise InvalidFieldError(
            "too_young",
            "birthDate",
            "Someday Isles isn't open to you just yet. We'd love to see you when you're older!",
        )
    if _needs_consent(request, now) and request.parent_email is None:
        raise InvalidFieldError(
            "school_code_or_consent_required",
            "parentEmail",
            "Add a school code, or a parent or carer's email so that we can ask them.",
        )
    if request.school_code is None:
        if request.email is None:
            raise InvalidFieldError("email_required", "email", "Enter your email address.")
        return None
    if request.username is None and request.email is None:
        raise InvalidFieldError("username_required", "username", "Choose a username.")
    return look_up_school(session, request.school_code, client_address, now)


def _create_account(
    session: Session,
    request: SignupRequest,
    school: School | None,
    password_hash: str,
    now: datetime,
) -> SignInResponse:
    user = _insert_student(session, request, school, password_hash, now)
    if request.school_code is not None:
        student_joined_by_code.send(session, CodeSignup(user, request.school_code, now))
    if _needs_consent(request, now):
        require_consent(session, user, now, is_new_account=True)
        request_consent(session, user, request.parent_email, now)
    return start_session(session, user, request.device, now)


def _insert_student(
    session: Session,
    request: SignupRequest,
    school: School | None,
    password_hash: str,
    now: datetime,
) -> User:
    try:
        with session.begin_nested():
            return create_user(
                session,
                role=Role.STUDENT,
                password_hash=password_hash,
                now=now,
                email=request.email,
                username=request.username if school else None,
                birth_date=request.birth_date,
                school_id=school.id if school else None,
            )
    except IntegrityError as error:
        if request.email is not None and find_user_by_email(session, request.email):
            message = "That email already has an account. Try signing in."
            raise ConflictError("email_taken", message, {"email": message}) from error
        message = "Someone at your school has that username. Try another."
        raise ConflictError("username_taken", message, {"username": message}) from error

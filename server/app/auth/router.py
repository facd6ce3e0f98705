from fastapi import APIRouter

from app.auth import password_reset, sessions, sign_in, sign_up
from app.auth.schemas import (
    AgeCheck,
    AgeCheckRequest,
    LoginRequest,
    PasswordResetRequest,
    RefreshRequest,
    SchoolLoginRequest,
    SchoolLookupRequest,
    SignInResponse,
    SignupRequest,
)
from app.core.clock import Now
from app.core.database import DatabaseSession, run_in_transaction
from app.core.rate_limits import ClientAddress
from app.core.routing import TransactionRoute
from app.core.security import InvalidTokenError
from app.profiles.schemas import SchoolIdentity

router = APIRouter(prefix="/auth", tags=["auth"], route_class=TransactionRoute)


@router.post("/age-check")
async def check_age(body: AgeCheckRequest, now: Now) -> AgeCheck:
    return AgeCheck(band=sign_up.check_age(body.birth_date, now))


@router.post("/school-lookup")
def look_up_school(
    body: SchoolLookupRequest, session: DatabaseSession, client_address: ClientAddress, now: Now
) -> SchoolIdentity:
    school = sign_up.look_up_school(session, body.code, client_address, now)
    return SchoolIdentity.model_validate(school)


@router.post("/signup")
async def create_account(
    body: SignupRequest, client_address: ClientAddress, now: Now
) -> SignInResponse:
    return await sign_up.sign_up(body, client_address, now)


@router.post("/login")
async def sign_in_with_email(
    body: LoginRequest, client_address: ClientAddress, now: Now
) -> SignInResponse:
    return await sign_in.sign_in(body, client_address, now)


@router.post("/school-code")
async def sign_in_with_school_code(
    body: SchoolLoginRequest, client_address: ClientAddress, now: Now
) -> SignInResponse:
    return await sign_in.sign_in(body, client_address, now)


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, now: Now) -> SignInResponse:
    response = await run_in_transaction(sessions.refresh_session, body.refresh_token, now)
    if response is None:
        raise InvalidTokenError
    return response


@router.post("/logout", status_code=204)
def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    sessions.end_session(session, body.refresh_token)


@router.post("/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, client_address: ClientAddress, now: Now
) -> None:
    password_reset.request_reset(session, body.email, client_address, now)

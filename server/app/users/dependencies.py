from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core.clock import get_now
from app.core.database import DatabaseSession
from app.core.security import AccessClaims, InvalidTokenError, decode_access_token
from app.users.models import Role, User
from app.users.service import authenticate_user, authorize_user

bearer_scheme = HTTPBearer(auto_error=False)


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    request: Request,
) -> AccessClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_access_token(credentials.credentials, await get_now(request))


# Takes no database connection. The route must call authenticate_user and authorize_user itself.
Claims = Annotated[AccessClaims, Depends(get_access_claims)]


def get_signed_in_user(claims: Claims, session: DatabaseSession) -> User:
    return authenticate_user(session, claims)


# Includes accounts that wait for consent or a password change. Not for game data.
SignedInUser = Annotated[User, Depends(get_signed_in_user)]


def get_active_user(claims: Claims, session: DatabaseSession) -> User:
    return authorize_user(authenticate_user(session, claims))


def get_student(claims: Claims, session: DatabaseSession) -> User:
    return authorize_user(authenticate_user(session, claims), Role.STUDENT)


def get_teacher(claims: Claims, session: DatabaseSession) -> User:
    return authorize_user(authenticate_user(session, claims), Role.TEACHER)


def get_moderator(claims: Claims, session: DatabaseSession) -> User:
    return authorize_user(authenticate_user(session, claims), Role.MODERATOR)


def lock_student(claims: Claims, session: DatabaseSession) -> User:
    return authorize_user(authenticate_user(session, claims, lock=True), Role.STUDENT)


CurrentUser = Annotated[User, Depends(get_active_user)]
CurrentStudent = Annotated[User, Depends(get_student)]
CurrentTeacher = Annotated[User, Depends(get_teacher)]
CurrentModerator = Annotated[User, Depends(get_moderator)]
# For a student's writes that do not go through the app's write queue.
LockedStudent = Annotated[User, Depends(lock_student)]

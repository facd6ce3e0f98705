from fastapi import APIRouter

from app.consent import service as consent_service
from app.consent.schemas import ConsentRequest
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.profiles.schemas import Profile
from app.profiles.service import build_profile
from app.users import service as user_service
from app.users.dependencies import Claims, LockedStudent, SignedInUser

router = APIRouter(prefix="/me", tags=["profile"], route_class=TransactionRoute)


@router.get("")
def get_profile(user: SignedInUser, session: DatabaseSession, now: Now) -> Profile:
    return build_profile(session, user, now)


@router.post("/display-name")
def reroll_display_name(user: LockedStudent, session: DatabaseSession, now: Now) -> Profile:
    user_service.reroll_display_name(user)
    return build_profile(session, user, now)


@router.post("/consent-request")
def request_consent(
    body: ConsentRequest, claims: Claims, session: DatabaseSession, now: Now
) -> Profile:
    user = user_service.authenticate_user(session, claims, lock=True)
    consent_service.request_consent(session, user, body.parent_email, now)
    return build_profile(session, user, now)

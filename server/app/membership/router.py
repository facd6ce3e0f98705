from fastapi import APIRouter

from app.auth.sign_up import look_up_school
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.rate_limits import ClientAddress
from app.core.routing import TransactionRoute
from app.membership import service
from app.membership.schemas import JoinSchoolRequest, Membership
from app.profiles.schemas import Profile
from app.profiles.service import build_profile
from app.users.dependencies import LockedStudent, SignedInUser

router = APIRouter(prefix="/membership", tags=["membership"], route_class=TransactionRoute)


@router.get("")
def get_membership(user: SignedInUser, session: DatabaseSession) -> Membership:
    """Also answers an account that must change its password, to say who reset it."""
    return service.get_membership(session, user)


@router.post("")
def join_school(
    body: JoinSchoolRequest,
    student: LockedStudent,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> Profile:
    school = look_up_school(session, body.school_code, client_address, now)
    service.join_school(session, student, school, body, now)
    return build_profile(session, student, now)

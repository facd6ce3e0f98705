from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.onboarding import service
from app.onboarding.schemas import HouseAnswers, HouseResult, OnboardingChoices, OnboardingRequest
from app.profiles.schemas import Profile
from app.profiles.service import build_profile
from app.users.dependencies import CurrentStudent, LockedStudent

router = APIRouter(prefix="/onboarding", tags=["onboarding"], route_class=TransactionRoute)


@router.get("")
def get_onboarding(user: CurrentStudent, session: DatabaseSession) -> OnboardingChoices:
    return service.list_choices(session)


@router.post("/house")
def assign_house(body: HouseAnswers, user: LockedStudent, session: DatabaseSession) -> HouseResult:
    return HouseResult(house_id=service.assign_house(session, user, body.answers))


@router.put("")
def complete_onboarding(
    body: OnboardingRequest, user: LockedStudent, session: DatabaseSession, now: Now
) -> Profile:
    service.complete_onboarding(session, user, body)
    return build_profile(session, user, now)

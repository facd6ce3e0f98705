from collections.abc import Sequence

from sqlalchemy.orm import Session

from app.avatars.service import check_avatar, list_starter_options
from app.core.errors import ConflictError, InvalidFieldError
from app.core.vocabulary import REGION_NAMES
from app.onboarding.content import HOUSE_QUIZ
from app.onboarding.rules import choose_house
from app.onboarding.schemas import HouseQuestion, OnboardingChoices, OnboardingRequest, RegionOption
from app.users.models import User


def list_regions() -> list[RegionOption]:
    return [RegionOption(code=code, name=name) for code, name in REGION_NAMES.items()]


def list_choices(session: Session) -> OnboardingChoices:
    return OnboardingChoices(
        questions=[HouseQuestion.model_validate(question) for question in HOUSE_QUIZ.get(session)],
        avatar_options=list_starter_options(session),
        regions=list_regions(),
    )


def assign_house(session: Session, user: User, option_ids: Sequence[str]) -> int:
    """Sort the user into a house. A user who has one keeps it."""
    if user.house_id is not None:
        return user.house_id
    questions = HOUSE_QUIZ.get(session)
    house_ids = [
        option.house_id
        for question, option_id in zip(questions, option_ids, strict=False)
        for option in question.options
        if option.id == option_id
    ]
    if not len(house_ids) == len(option_ids) == len(questions):
        raise InvalidFieldError("quiz_incomplete", "answers", "Answer every question first.")
    user.house_id = choose_house(house_ids)
    return user.house_id


def complete_onboarding(session: Session, user: User, request: OnboardingRequest) -> None:
    """Save the avatar and region. A repeat changes nothing."""
    if user.is_onboarded:
        return
    if user.house_id is None:
        raise ConflictError("house_required", "Finish the quiz to find your house first.")
    check_avatar(request.avatar, list_starter_options(session))
    user.avatar = request.avatar
    user.region_code = request.region_code
    user.is_onboarded = True

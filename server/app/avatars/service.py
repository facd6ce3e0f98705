from datetime import datetime

from sqlalchemy.orm import Session

from app.avatars.content import AVATAR_OPTIONS, AvatarOption
from app.avatars.models import AvatarStudioVisit
from app.avatars.schemas import AvatarStudio, StudioOption
from app.core.errors import InvalidFieldError
from app.progression.badges import get_earned_badge_ids
from app.trophies.service import list_unmet_requirements
from app.users.avatar import Avatar
from app.users.models import User


def list_starter_options(session: Session) -> list[AvatarOption]:
    """Return the options that every player has from the start."""
    return [option for option in AVATAR_OPTIONS.get(session) if option.badge_id is None]


def check_avatar(avatar: Avatar, allowed_options: list[AvatarOption]) -> None:
    allowed_values = {(option.category, option.value) for option in allowed_options}
    for category, value in avatar.model_dump().items():
        if value is not None and (category, value) not in allowed_values:
            raise InvalidFieldError(
                "avatar_option_unavailable",
                f"avatar.{category}",
                "That style isn't available. Pick another one.",
            )


def build_studio(session: Session, user: User, now: datetime) -> AvatarStudio:
    requirements = list_unmet_requirements(session, user, now)
    visit = session.get(AvatarStudioVisit, user.id)
    new_badge_ids = get_earned_badge_ids(session, user) - set(visit.badge_ids if visit else ())
    options = [
        StudioOption(
            **dict(option),
            requirement=requirements.get(option.badge_id) if option.badge_id else None,
            is_new=option.badge_id in new_badge_ids,
        )
        for option in AVATAR_OPTIONS.get(session)
    ]
    return AvatarStudio(avatar=user.avatar, options=options)


def save_avatar(session: Session, user: User, avatar: Avatar) -> None:
    badge_ids = get_earned_badge_ids(session, user)
    unlocked_options = [
        option
        for option in AVATAR_OPTIONS.get(session)
        if option.badge_id is None or option.badge_id in badge_ids
    ]
    check_avatar(avatar, unlocked_options)
    user.avatar = avatar


def record_visit(session: Session, user: User) -> None:
    """Stop marking the options that are unlocked now as new."""
    badge_ids = sorted(get_earned_badge_ids(session, user))
    session.merge(AvatarStudioVisit(user_id=user.id, badge_ids=badge_ids))

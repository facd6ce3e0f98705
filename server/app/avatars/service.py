from sqlalchemy.orm import Session

from app.avatars.content import AVATAR_OPTIONS, AvatarOption
from app.core.errors import InvalidFieldError
from app.users.avatar import Avatar


def list_starter_options(session: Session) -> list[AvatarOption]:
    """Return the options that every player has from the start."""
    return AVATAR_OPTIONS.get(session)


def check_avatar(avatar: Avatar, allowed_options: list[AvatarOption]) -> None:
    allowed_values = {(option.category, option.value) for option in allowed_options}
    for category, value in avatar.model_dump().items():
        if value is not None and (category, value) not in allowed_values:
            raise InvalidFieldError(
                "avatar_option_unavailable",
                f"avatar.{category}",
                "That style isn't available. Pick another one.",
            )

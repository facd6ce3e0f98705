from app.avatars.content import AvatarOption
from app.core.schemas import ApiModel
from app.trophies.schemas import BadgeRequirement
from app.users.avatar import Avatar


class StudioOption(AvatarOption):
    """`requirement` is set while the option is locked."""

    requirement: BadgeRequirement | None
    is_new: bool


class AvatarStudio(ApiModel):
    avatar: Avatar
    options: list[StudioOption]

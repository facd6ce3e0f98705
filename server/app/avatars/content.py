from typing import Literal

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import Slug
from app.progression.content import BADGES, BadgeContent, check_badge_reference

# The JSON field names of an avatar.
AvatarCategory = Literal[
    "skinColor",
    "top",
    "hairColor",
    "clothing",
    "clothesColor",
    "eyes",
    "eyebrows",
    "mouth",
    "accessories",
    "facialHair",
    "hatColor",
    "backgroundColor",
]


class AvatarOption(ContentModel):
    category: AvatarCategory
    value: str
    name: str
    is_headwear: bool = False
    badge_id: Slug | None = None


def load_avatar_options(reader: ContentReader, badges: list[BadgeContent]) -> list[AvatarOption]:
    options = reader.read_items("avatar_options.yaml", AvatarOption)
    for option in options:
        check_badge_reference(reader, option, option.badge_id, badges)
    return options


AVATAR_OPTIONS = ContentDocument(
    "avatar-options", list[AvatarOption], load_avatar_options, requires=(BADGES,)
)
IMPORTERS = [AVATAR_OPTIONS.importer]

from typing import Literal

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader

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


def load_avatar_options(reader: ContentReader) -> list[AvatarOption]:
    return reader.read_items("avatar_options.yaml", AvatarOption)


AVATAR_OPTIONS = ContentDocument("avatar-options", list[AvatarOption], load_avatar_options)
IMPORTERS = [AVATAR_OPTIONS.importer]

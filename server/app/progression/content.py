from pydantic import Field

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import District
from app.progression.milestones import Milestone


class BadgeContent(ContentModel):
    id: Slug
    name: str = Field(min_length=1, max_length=60)
    description: str = Field(min_length=1, max_length=300)
    art: ArtName
    district: District | None = None
    rule: Milestone


def load_badges(reader: ContentReader) -> list[BadgeContent]:
    return reader.read_items("badges/*.yaml", BadgeContent)


def check_badge_reference(
    reader: ContentReader, item: ContentModel, badge_id: str | None, badges: list[BadgeContent]
) -> None:
    if badge_id is not None and all(badge.id != badge_id for badge in badges):
        reader.report_problem(item, "badge_id", f"unknown badge {badge_id!r}")


BADGE_LIST = ContentDocument("badges", list[BadgeContent], load_badges)
BADGES = BADGE_LIST.importer
IMPORTERS = [BADGES]

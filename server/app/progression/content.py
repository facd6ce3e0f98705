from pydantic import Field
from sqlalchemy.orm import Session

from app.catalogue.importer import Importer, sync_rows
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import District
from app.progression.milestones import Milestone
from app.progression.models import Badge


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


def store_badges(session: Session, badges: list[BadgeContent]) -> None:
    rows = [
        {**dict(badge), "position": position, "activity_kind": badge.rule.activity}
        for position, badge in enumerate(badges)
    ]
    sync_rows(session, Badge, rows)


BADGES = Importer("badges", load_badges, store_badges)
IMPORTERS = [BADGES]

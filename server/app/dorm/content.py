from typing import Annotated, Self

from pydantic import Field, PositiveInt, model_validator

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.dorm.rules import SLOT_COUNT, SLOT_ZONES, DormZone
from app.progression.content import BADGES, BadgeContent, check_badge_reference

SlotIndex = Annotated[int, Field(ge=0, lt=SLOT_COUNT)]


class DecorationContent(ContentModel):
    id: Slug
    name: str = Field(min_length=1, max_length=30)
    art: ArtName
    zone: DormZone
    price: PositiveInt | None = None
    badge_id: Slug | None = None
    starter_slot_index: SlotIndex | None = None

    @model_validator(mode="after")
    def check_source(self) -> Self:
        sources = [self.price, self.badge_id, self.starter_slot_index]
        if sum(source is not None for source in sources) != 1:
            raise ValueError("expected exactly one of price, badge_id and starter_slot_index")
        if self.starter_slot_index is not None and SLOT_ZONES[self.starter_slot_index] != self.zone:
            raise ValueError(f"starter_slot_index {self.starter_slot_index} is not in {self.zone}")
        return self


def load_decorations(reader: ContentReader, badges: list[BadgeContent]) -> list[DecorationContent]:
    decorations = reader.read_items("decorations.yaml", DecorationContent)
    for decoration in decorations:
        check_badge_reference(reader, decoration, decoration.badge_id, badges)
    return decorations


DECORATIONS = ContentDocument(
    "decorations", list[DecorationContent], load_decorations, requires=(BADGES,)
)
IMPORTERS = [DECORATIONS.importer]

from app.core.schemas import ApiModel, RequestModel, Slug
from app.dorm.content import SlotIndex
from app.dorm.rules import DormZone
from app.trophies.schemas import BadgeRequirement


class Decoration(ApiModel):
    """A decoration that is not owned has either `price` or `requirement`."""

    id: str
    name: str
    art: str
    zone: DormZone
    is_owned: bool
    price: int | None
    requirement: BadgeRequirement | None


class DormSlot(ApiModel):
    index: int
    zone: DormZone
    decoration_id: str | None


class Dorm(ApiModel):
    slots: list[DormSlot]
    decorations: list[Decoration]


class SlotAssignment(RequestModel):
    """A null `decorationId` empties the slot."""

    decoration_id: Slug | None


class DecorationPurchase(RequestModel):
    decoration_id: Slug
    slot_index: SlotIndex

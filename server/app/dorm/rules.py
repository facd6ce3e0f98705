"""The room's slots, and how decorations move between them."""

from collections.abc import Sequence
from enum import StrEnum


class DormZone(StrEnum):
    WALL = "wall"
    SHELF = "shelf"
    FLOOR = "floor"


SLOTS_PER_ZONE = 4
# The zone of each slot index.
SLOT_ZONES = tuple(zone for zone in DormZone for _ in range(SLOTS_PER_ZONE))
SLOT_COUNT = len(SLOT_ZONES)


def assign_slot(
    layout: Sequence[str | None], slot_index: int, decoration_id: str | None
) -> list[str | None]:
    """Return `layout` with `decoration_id` at `slot_index`. A move swaps the two slots."""
    new_layout = list(layout)
    if decoration_id is not None and decoration_id in layout:
        new_layout[layout.index(decoration_id)] = layout[slot_index]
    new_layout[slot_index] = decoration_id
    return new_layout

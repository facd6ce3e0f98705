import datetime
from typing import Literal, Self

from pydantic import model_validator

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader


class DeadlineContent(ContentModel):
    """`early` is for Oxford, Cambridge and the clinical degrees. `time` is UK time."""

    kind: Literal["early", "main"]
    date: datetime.date | None = None
    time: datetime.time | None = None
    approximate_date: str | None = None

    @model_validator(mode="after")
    def check_one_date(self) -> Self:
        if (self.date is None) == (self.approximate_date is None):
            raise ValueError("expected exactly one of date and approximate_date")
        return self


class CycleContent(ContentModel):
    entry_year: int
    is_provisional: bool
    deadlines: list[DeadlineContent]


def load_cycles(reader: ContentReader) -> list[CycleContent]:
    cycles = reader.read_items("applications/deadlines.yaml", CycleContent)
    return sorted(cycles, key=lambda cycle: cycle.entry_year)


APPLICATION_CYCLES = ContentDocument("application_cycles", list[CycleContent], load_cycles)
IMPORTERS = [APPLICATION_CYCLES.importer]

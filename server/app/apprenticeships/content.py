from datetime import date

from pydantic import Field, PositiveInt

from app.apprenticeships.models import NAME_LENGTH
from app.careers.content import CAREERS, SECTORS, CareerContent
from app.careers.schemas import SectorSummary
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug

REFERENCE_PATTERN = r"^(ST|FA)\d{4}$"


class StandardContent(ContentModel):
    reference: str = Field(pattern=REFERENCE_PATTERN)
    title: str = Field(min_length=1, max_length=NAME_LENGTH)
    sector: Slug
    art: ArtName
    level: int = Field(ge=2, le=7)
    duration_months: PositiveInt
    includes_degree: bool
    summary: str = Field(min_length=1, max_length=300)
    url: str = Field(pattern=r"^https://\S+$")


class ApprenticeshipSource(ContentModel):
    name: str
    checked_on: date


def load_standards(
    reader: ContentReader, sectors: list[SectorSummary], careers: list[CareerContent]
) -> dict[str, StandardContent]:
    """Return the standards by reference, ordered by level and title."""
    sector_ids = {sector.id for sector in sectors}
    standards: dict[str, StandardContent] = {}
    items = reader.read_items("apprenticeships/*.yaml", StandardContent)
    for standard in sorted(items, key=lambda item: (item.level, item.title.lower())):
        if standard.reference in standards:
            reader.report_problem(standard, "reference", f"duplicate {standard.reference!r}")
        if standard.sector not in sector_ids:
            reader.report_problem(standard, "sector", f"unknown sector {standard.sector!r}")
        standards[standard.reference] = standard
    for career in careers:
        for reference in sorted(set(career.apprenticeship_references) - set(standards)):
            message = f"unknown standard {reference!r}"
            reader.report_problem(career, "apprenticeship_references", message)
    return standards


def load_source(reader: ContentReader) -> ApprenticeshipSource:
    return reader.read_file("apprenticeship_source.yaml", ApprenticeshipSource)


STANDARDS = ContentDocument(
    "apprenticeships", dict[str, StandardContent], load_standards, requires=(SECTORS, CAREERS)
)
SOURCE = ContentDocument("apprenticeship-source", ApprenticeshipSource, load_source)
IMPORTERS = [STANDARDS.importer, SOURCE.importer]

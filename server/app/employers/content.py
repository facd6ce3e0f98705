from pydantic import Field
from sqlalchemy.orm import Session

from app.careers.content import SECTORS
from app.careers.schemas import SectorSummary
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.errors import NotFoundError
from app.core.schemas import ArtName, Slug
from app.employers.schemas import Employer, Opportunity


class EmployerContent(ContentModel):
    id: Slug
    name: str = Field(min_length=1, max_length=60)
    monogram: str = Field(min_length=1, max_length=3)
    art: ArtName
    sector: Slug
    website: str = Field(pattern=r"^https://[a-z0-9.-]+(/\S*)?$")
    description: str = Field(min_length=1, max_length=200)
    opportunities: list[Opportunity] = Field(min_length=1)


def load_employers(reader: ContentReader, sectors: list[SectorSummary]) -> list[Employer]:
    sectors_by_id = {sector.id: sector for sector in sectors}
    employers = []
    for content in reader.read_items("employers.yaml", EmployerContent):
        sector = sectors_by_id.get(content.sector)
        if sector is None:
            reader.report_problem(content, "sector", f"unknown sector {content.sector!r}")
            continue
        employers.append(
            Employer(
                **content.model_dump(by_alias=False, exclude={"sector"}),
                sector_id=sector.id,
                sector_name=sector.name,
                sector_art=sector.art,
            )
        )
    return employers


EMPLOYERS = ContentDocument("employers", list[Employer], load_employers, requires=(SECTORS,))
IMPORTERS = [EMPLOYERS.importer]


def get_employer(session: Session, employer_id: str) -> Employer:
    for employer in EMPLOYERS.get(session):
        if employer.id == employer_id:
            return employer
    raise NotFoundError("employer_not_found", "That employer isn't at the fair.")

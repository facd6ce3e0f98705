from functools import cached_property
from typing import Annotated

from pydantic import Field

from app.careers.schemas import (
    CareerSummary,
    DayEntry,
    EntryRoute,
    InterestProfile,
    MedianPay,
    Pay,
    SectorSummary,
    WorkingHours,
)
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import Skill


class CareerContent(ContentModel):
    id: Slug
    title: str = Field(min_length=1, max_length=80)
    alternative_titles: list[str] = []
    sector: Slug
    art: ArtName
    summary: str = Field(min_length=1, max_length=300)
    soc_code: str = Field(pattern=r"^\d{4}$")
    pay: Pay
    hours: WorkingHours
    day: list[DayEntry] = Field(min_length=4, max_length=5)
    skills: list[Skill] = Field(min_length=1)
    school_subjects: list[str]
    routes: list[EntryRoute] = Field(min_length=1)
    similar_career_ids: list[Slug] = []
    interests: InterestProfile
    course_subject_codes: list[Annotated[str, Field(pattern=r"^CAH\d\d(-\d\d){1,2}$")]] = []
    course_title_phrases: list[Annotated[str, Field(min_length=2)]] = []
    apprenticeship_references: list[str] = []

    @cached_property
    def summaries(self) -> dict[bool, CareerSummary]:
        """The career as lists show it, by `is_explored`. Requests share these objects."""
        return {
            is_explored: CareerSummary(**vars(self), sector_id=self.sector, is_explored=is_explored)
            for is_explored in (False, True)
        }


def load_sectors(reader: ContentReader) -> list[SectorSummary]:
    return reader.read_items("sectors.yaml", SectorSummary)


def load_careers(reader: ContentReader, sectors: list[SectorSummary]) -> list[CareerContent]:
    careers = reader.read_items("careers/*.yaml", CareerContent)
    sector_ids = {sector.id for sector in sectors}
    career_ids = {career.id for career in careers}
    for career in careers:
        for unknown_id in sorted(set(career.similar_career_ids) - career_ids):
            reader.report_problem(career, "similar_career_ids", f"unknown career {unknown_id!r}")
        if career.sector not in sector_ids:
            reader.report_problem(career, "sector", f"unknown sector {career.sector!r}")
    return sorted(careers, key=lambda career: career.title.casefold())


def load_uk_median_pay(reader: ContentReader) -> MedianPay:
    return reader.read_file("uk_median_pay.yaml", MedianPay)


SECTOR_LIST = ContentDocument("sectors", list[SectorSummary], load_sectors)
SECTORS = SECTOR_LIST.importer
CAREER_LIST = ContentDocument("careers", list[CareerContent], load_careers, requires=(SECTORS,))
CAREERS = CAREER_LIST.importer
UK_MEDIAN_PAY = ContentDocument("uk-median-pay", MedianPay, load_uk_median_pay)
IMPORTERS = [SECTORS, CAREERS, UK_MEDIAN_PAY.importer]

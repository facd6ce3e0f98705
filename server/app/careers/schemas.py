from typing import Annotated, Literal, Self

from pydantic import Field, PositiveInt, model_validator

from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, ArtName, Slug
from app.core.vocabulary import Skill

InterestScore = Annotated[float, Field(ge=1, le=7)]


class PayRange(ContentModel):
    """Yearly pay in pounds. `middle_half` runs from the lower to the upper quartile."""

    measure: Literal["starter_to_experienced", "middle_half"]
    low: PositiveInt
    high: PositiveInt
    source: str
    year: int
    occupation_group: str | None = None

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.low > self.high:
            raise ValueError(f"low ({self.low}) exceeds high ({self.high})")
        return self


class MedianPay(ContentModel):
    measure: Literal["median"]
    median: PositiveInt
    source: str
    year: int
    occupation_group: str | None = None


class VariablePay(ContentModel):
    measure: Literal["varies"]


Pay = Annotated[PayRange | MedianPay | VariablePay, Field(discriminator="measure")]


class WorkingHours(ContentModel):
    pattern: str
    low: float | None = None
    high: float | None = None
    source: str | None = None
    year: int | None = None


class DayEntry(ContentModel):
    time: str = Field(pattern=r"^([01]\d|2[0-3]):[0-5]\d$")
    text: str


class EntryRoute(ContentModel):
    kind: Literal["university", "apprenticeship", "college", "work", "training"]
    detail: str


class InterestProfile(ContentModel):
    """O*NET's scores for the six Holland interests."""

    realistic: InterestScore
    investigative: InterestScore
    artistic: InterestScore
    social: InterestScore
    enterprising: InterestScore
    conventional: InterestScore
    onet_code: str


class SectorSummary(ContentModel):
    id: Slug
    name: str = Field(max_length=80)
    art: ArtName


class CareerSummary(ApiModel):
    id: str
    title: str
    alternative_titles: list[str]
    sector_id: str
    art: str
    pay: Pay
    is_explored: bool


class CareerProfile(CareerSummary):
    sector_name: str
    summary: str
    hours: WorkingHours
    day: list[DayEntry]
    skills: list[Skill]
    school_subjects: list[str]
    routes: list[EntryRoute]
    similar_careers: list[CareerSummary]
    uk_median_pay: MedianPay

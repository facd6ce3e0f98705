"""The content of each game, as editors write it and as the app receives it."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, model_validator

from app.careers.schemas import SectorSummary
from app.catalogue.reader import ContentModel
from app.core.schemas import ArtName, Slug

MeterEffect = Annotated[int, Field(ge=-25, le=25)]
InboxAction = Literal["do", "schedule", "delegate", "bin"]


class ArcadePay(ContentModel):
    starter: int
    experienced: int
    source: str
    year: int


class ArcadeCareer(ContentModel):
    id: str
    title: str
    art: str
    sector_id: str
    pay: ArcadePay | None
    school_subjects: list[str]
    work_pattern: str
    day_moments: list[str]


class CeoMeters(ContentModel):
    cash: MeterEffect
    staff: MeterEffect
    customers: MeterEffect
    reputation: MeterEffect


class CeoChoice(ContentModel):
    label: str = Field(max_length=24)
    effects: CeoMeters


class CeoDecision(ContentModel):
    speaker: str
    art: ArtName
    text: str = Field(max_length=70)
    left: CeoChoice
    right: CeoChoice


class TaxBand(ContentModel):
    """`rate` applies to the yearly pay between `threshold` and that of the next band."""

    threshold: PositiveInt
    rate: float = Field(gt=0, lt=1)


class TaxRates(ContentModel):
    tax_year: str
    region: str
    source: str
    income_tax_bands: list[TaxBand] = Field(min_length=1)
    national_insurance_bands: list[TaxBand] = Field(min_length=1)


class BudgetOption(ContentModel):
    label: str
    cost: int
    wellbeing: int
    art: ArtName | None = None


class BudgetSurprise(ContentModel):
    art: ArtName
    text: str
    responses: list[BudgetOption] = Field(min_length=2, max_length=3)
    lesson: str


class SurvivalContent(ContentModel):
    tax_rates: TaxRates
    monthly_bills: PositiveInt
    homes: list[BudgetOption] = Field(min_length=2)
    lifestyles: list[BudgetOption] = Field(min_length=2)
    surprises: list[BudgetSurprise] = Field(min_length=6)


class SectorSortContent(ContentModel):
    similar_sector_groups: list[Annotated[list[Slug], Field(min_length=1)]] = Field(min_length=4)


class RouteStep(ContentModel):
    id: Slug
    label: str = Field(max_length=36)
    art: ArtName
    after_any_of: list[Slug]


class RouteDestination(ContentModel):
    career_id: Slug
    qualifying_step_ids: list[Slug] = Field(min_length=1)
    other_step_ids: list[Slug]


class RouteBuilderContent(ContentModel):
    source: str
    year: int
    steps: list[RouteStep]
    destinations: list[RouteDestination] = Field(min_length=3)

    @model_validator(mode="after")
    def check_step_references(self) -> Self:
        referenced_ids = {step_id for step in self.steps for step_id in step.after_any_of}
        for destination in self.destinations:
            referenced_ids.update(destination.qualifying_step_ids, destination.other_step_ids)
        if unknown_ids := referenced_ids - {step.id for step in self.steps}:
            raise ValueError(f"unknown step ids {sorted(unknown_ids)}")
        return self


class ToolPair(ContentModel):
    career_id: Slug
    group: Slug
    worker_art: ArtName
    tool: str = Field(max_length=20)
    art: ArtName
    fact: str = Field(max_length=80)


class SampleCvLine(ContentModel):
    section: str
    text: str
    faulty_text: str
    explanation: str


class SampleCv(ContentModel):
    name: str
    career_id: Slug
    art: ArtName
    lines: list[SampleCvLine] = Field(min_length=6)


class InboxMessage(ContentModel):
    sender: str
    art: ArtName
    text: str = Field(max_length=70)
    action: InboxAction
    reason: str


class JobOfferPart(ContentModel):
    text: str
    warning: str | None = None


class JobOffer(ContentModel):
    channel: Literal["text", "email", "social", "advert"]
    sender: str
    lookup_result: str
    parts: list[JobOfferPart] = Field(min_length=3)


class JargonTerm(ContentModel):
    word: str = Field(pattern=r"^[a-z]{4,9}$")
    meaning: str
    career_id: Slug

    @model_validator(mode="after")
    def check_meaning(self) -> Self:
        if self.word in self.meaning.lower():
            raise ValueError(f"meaning contains the word {self.word!r}")
        return self


class RobotLevel(ContentModel):
    name: str
    tip: str
    target_block_count: PositiveInt
    rows: list[Annotated[str, Field(pattern=r"^[SP#.]{1,7}$")]] = Field(max_length=5)

    @model_validator(mode="after")
    def check_grid(self) -> Self:
        tiles = "".join(self.rows)
        if tiles.count("S") != 1 or "P" not in tiles:
            raise ValueError("rows must contain exactly one S and at least one P")
        if len({len(row) for row in self.rows}) != 1:
            raise ValueError("rows must have equal lengths")
        return self


class WeatherAppeal(ContentModel):
    hot: PositiveFloat
    mild: PositiveFloat
    wet: PositiveFloat
    cold: PositiveFloat


class StallProduct(ContentModel):
    name: str
    art: ArtName
    unit_cost_pence: PositiveInt
    usual_price_pence: int = Field(gt=0, multiple_of=25)
    weather_appeal: WeatherAppeal


class MarketEvent(ContentModel):
    text: str
    art: ArtName
    crowd_factor: PositiveFloat


class MarketStallContent(ContentModel):
    products: list[StallProduct] = Field(min_length=1)
    events: list[MarketEvent] = Field(min_length=7)


class ArcadeContent(ContentModel):
    """Everything that the games need, in one response that the app caches."""

    careers: list[ArcadeCareer]
    sectors: list[SectorSummary]
    ceo_decisions: list[CeoDecision]
    survival: SurvivalContent
    sector_sort: SectorSortContent
    route_builder: RouteBuilderContent
    tool_pairs: list[ToolPair]
    sample_cvs: list[SampleCv]
    inbox_messages: list[InboxMessage]
    job_offers: list[JobOffer]
    jargon_terms: list[JargonTerm]
    robot_levels: list[RobotLevel]
    market_stall: MarketStallContent

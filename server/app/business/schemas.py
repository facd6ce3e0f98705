"""The saved simulator. The app owns the game's rules; these schemas bound what it can store."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.core.documents import Document
from app.core.schemas import RequestModel
from app.progression.schemas import WriteResponse

MONTH_COUNT = 24
FUNDING_ROUND_COUNT = 2
ROUND_INVESTOR_COUNT = 3
MAX_BRAND_TEST_COUNT = 3
MAX_PAST_BUSINESS_COUNT = 10
MAX_AMOUNT = 10_000_000

IdeaId = Literal["brownies", "tshirts", "dog-treats", "plants", "bikes", "board-game"]
InvestorId = Literal["amara", "jonah", "wen", "ruth", "kofi", "isla"]
BusinessName = Annotated[str, Field(min_length=1, max_length=24)]
Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT)]
SignedAmount = Annotated[int, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT)]
Percent = Annotated[int, Field(ge=0, le=100)]
BrandTestCount = Annotated[int, Field(ge=0, le=MAX_BRAND_TEST_COUNT)]


class Brand(RequestModel):
    mark_id: Literal["rocket", "unicorn", "heart", "sun", "crown", "gem", "seedling", "bee"]
    palette_id: Literal["neon", "candy", "sunrise", "sky", "midnight", "royal", "forest", "earth"]
    promise_id: Literal["value", "reliability", "quality", "planet"]
    tagline: str = Field(max_length=60)
    audience_id: Literal["students", "families", "professionals", "eco-shoppers"]


class Deal(RequestModel):
    investor_id: InvestorId
    amount: Amount
    equity_percent: Percent


class InterestPoints(RequestModel):
    slides: SignedAmount
    numbers: SignedAmount
    answer: SignedAmount
    price: SignedAmount


class InvestorResponse(RequestModel):
    investor_id: InvestorId
    interest: Percent
    points: InterestPoints
    offer: Deal | None


class FundingRound(RequestModel):
    responses: list[InvestorResponse] = Field(max_length=ROUND_INVESTOR_COUNT)
    is_closed: bool
    deal: Deal | None


class MonthDecision(RequestModel):
    price: Amount
    order_count: Amount
    marketing_spend: Amount
    staff_count: Amount
    event_choice: Literal["accept", "decline"]


class MonthReport(RequestModel):
    decision: MonthDecision
    demand_count: Amount
    capacity_count: Amount
    sold_count: Amount
    wasted_count: Amount
    revenue: Amount
    cost_of_sales: Amount
    waste_cost: Amount
    staff_cost: Amount
    rent_cost: Amount
    event_cost: Amount
    profit: SignedAmount
    stock_purchase_cost: Amount
    opening_cash: Amount
    closing_cash: SignedAmount
    stock_count: Amount
    stock_value: Amount
    awareness: Percent
    reputation: Percent


class Business(RequestModel):
    id: UUID
    seed: int = Field(ge=0, lt=2**32)
    idea_id: IdeaId
    name: BusinessName
    brand: Brand | None
    brand_score: Percent
    brand_test_count: BrandTestCount
    is_brand_launched: bool
    rounds: list[FundingRound] = Field(max_length=FUNDING_ROUND_COUNT)
    months: list[MonthReport] = Field(max_length=MONTH_COUNT)
    cash: SignedAmount


class PastBusiness(RequestModel):
    """Keeps its step counts, because it may have started and ended between two syncs."""

    id: UUID
    idea_id: IdeaId
    name: BusinessName
    outcome: Literal["completed", "failed", "closed"]
    brand_test_count: BrandTestCount
    round_count: int = Field(ge=0, le=FUNDING_ROUND_COUNT)
    month_count: int = Field(ge=0, le=MONTH_COUNT)
    founder_value: Amount


class BusinessPortfolio(RequestModel):
    current: Business | None
    past: list[PastBusiness] = Field(max_length=MAX_PAST_BUSINESS_COUNT)


class SavedPortfolio(Document[BusinessPortfolio], WriteResponse):
    pass

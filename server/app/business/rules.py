"""Lists the rewarded steps that a portfolio has reached."""

from dataclasses import dataclass
from uuid import UUID

from app.business.schemas import MONTH_COUNT, BusinessPortfolio
from app.progression.rules import ActivityKind


@dataclass(frozen=True)
class BusinessStep:
    kind: ActivityKind
    ref_id: str
    title: str


def list_steps(portfolio: BusinessPortfolio) -> list[BusinessStep]:
    steps = []
    for past in portfolio.past:
        is_solvent = past.outcome != "failed"
        steps += _list_business_steps(
            past.id, past.brand_test_count, past.round_count, past.month_count, is_solvent
        )
    if current := portfolio.current:
        steps += _list_business_steps(
            current.id,
            current.brand_test_count,
            len(current.rounds),
            len(current.months),
            is_solvent=current.cash >= 0,
        )
    return steps


def _list_business_steps(
    business_id: UUID, brand_test_count: int, round_count: int, month_count: int, is_solvent: bool
) -> list[BusinessStep]:
    steps = []
    if brand_test_count > 0:
        steps.append(BusinessStep(ActivityKind.BRAND_TESTED, str(business_id), "Tested a brand"))
    for number in range(1, round_count + 1):
        ref_id = f"{business_id}:{number}"
        steps.append(BusinessStep(ActivityKind.PITCH_COMPLETED, ref_id, "Pitched to investors"))
    for number in range(1, month_count + 1):
        ref_id = f"{business_id}:{number}"
        title = f"Ran a business: month {number}"
        steps.append(BusinessStep(ActivityKind.BUSINESS_MONTH_PLAYED, ref_id, title))
    if month_count == MONTH_COUNT and is_solvent:
        title = "Ran a simulated business for two years"
        steps.append(BusinessStep(ActivityKind.BUSINESS_COMPLETED, str(business_id), title))
    return steps

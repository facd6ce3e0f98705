from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.apprenticeships.content import REFERENCE_PATTERN, ApprenticeshipSource
from app.apprenticeships.models import NAME_LENGTH, NOTES_LENGTH, ApprenticeshipStage
from app.careers.schemas import CareerSummary
from app.core.schemas import ApiModel, RequestModel

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=NAME_LENGTH)
]


class ApprenticeshipSummary(ApiModel):
    reference: str
    title: str
    sector_id: str = Field(validation_alias="sector")
    art: str
    level: int
    duration_months: int
    includes_degree: bool


class ApprenticeshipDetails(ApprenticeshipSummary):
    summary: str
    url: str
    source: ApprenticeshipSource
    careers: list[CareerSummary]
    is_explored: bool


class ApprenticeshipApplicationRequest(RequestModel):
    reference: str | None = Field(pattern=REFERENCE_PATTERN)
    title: Name
    employer: Name
    stage: ApprenticeshipStage
    closing_date: date | None
    notes: str = Field(max_length=NOTES_LENGTH)


class TrackedApplication(ApiModel):
    id: UUID
    reference: str | None
    title: str
    employer: str
    stage: ApprenticeshipStage
    closing_date: date | None
    notes: str


class TrackedApplicationList(ApiModel):
    items: list[TrackedApplication]
    total_count: int
    max_name_length: int = NAME_LENGTH
    max_notes_length: int = NOTES_LENGTH

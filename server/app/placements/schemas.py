from datetime import date
from uuid import UUID

from pydantic import ConfigDict, Field

from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel
from app.core.vocabulary import Skill
from app.placements.models import NAME_LENGTH, REFLECTION_LENGTH

MAX_PLACEMENT_COUNT = 30
MAX_DAY_COUNT = 365


class PlacementInput(RequestModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    organisation: str = Field(min_length=1, max_length=NAME_LENGTH)
    role: str = Field(min_length=1, max_length=NAME_LENGTH)
    started_on: date
    day_count: int = Field(ge=1, le=MAX_DAY_COUNT)
    skill: Skill
    reflection: str = Field(max_length=REFLECTION_LENGTH)


class PlacementDetail(ApiModel):
    id: UUID
    organisation: str
    role: str
    started_on: date
    day_count: int
    skill: Skill
    reflection: str


class PlacementLimits(ApiModel):
    max_placement_count: int = MAX_PLACEMENT_COUNT
    max_name_length: int = NAME_LENGTH
    max_reflection_length: int = REFLECTION_LENGTH
    max_day_count: int = MAX_DAY_COUNT


class PlacementList(Page[PlacementDetail]):
    limits: PlacementLimits = PlacementLimits()

from datetime import date

from pydantic import Field

from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, ArtName, RequestModel
from app.core.vocabulary import Skill
from app.skills.models import GardenTheme
from app.world.schemas import NavigationTarget


class SkillSuggestion(NavigationTarget, ContentModel):
    title: str
    art: ArtName


class SkillGuide(ContentModel):
    id: Skill
    description: str
    suggestions: list[SkillSuggestion] = Field(min_length=1)


class SkillProgress(SkillGuide):
    """`nextLevelXp` is null at the highest level."""

    xp: int
    level: int
    level_start_xp: int
    next_level_xp: int | None


class SkillsGarden(ApiModel):
    theme: GardenTheme
    max_level: int
    skills: list[SkillProgress]


class SkillEvidence(ApiModel):
    title: str
    xp: int
    occurred_on: date


class GardenThemeRequest(RequestModel):
    theme: GardenTheme

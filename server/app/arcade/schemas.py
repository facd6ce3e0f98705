from pydantic import PositiveInt

from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, RequestModel, Slug
from app.core.vocabulary import Skill
from app.progression.schemas import WriteResponse


class ArcadeGame(ContentModel):
    id: Slug
    title: str
    skill: Skill
    max_score: PositiveInt
    score_step: PositiveInt
    target_score: PositiveInt


class ArcadePlay(RequestModel):
    game_id: Slug
    score: int


class PaidArcadePlay(ApiModel):
    game_id: str
    score: int
    xp: int


class ArcadeProgress(ApiModel):
    best_scores: dict[str, int]
    latest_play: PaidArcadePlay | None
    xp_today: int
    daily_xp_cap: int


class ArcadePlayResponse(WriteResponse):
    progress: ArcadeProgress

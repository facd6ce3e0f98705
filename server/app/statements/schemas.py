from datetime import datetime

from app.core.documents import Document
from app.core.schemas import ApiModel, RequestModel
from app.progression.schemas import WriteResponse
from app.statements.content import StatementMaterials


class StatementAnswers(RequestModel):
    motivation: str
    studies: str
    experience: str


class SavedStatement(Document[StatementAnswers], WriteResponse):
    pass


class StatementLimits(ApiModel):
    max_characters: int
    min_answer_characters: int
    min_rubric_characters: int


class StatementChallenge(ApiModel):
    item_ids: list[str]
    done_item_ids: list[str]
    ends_at: datetime


class StatementStudio(StatementMaterials):
    limits: StatementLimits
    ticked_item_ids: list[str]
    challenge: StatementChallenge

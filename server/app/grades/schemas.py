from typing import Annotated

from pydantic import Field, NonNegativeInt, StringConstraints

from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, RequestModel, Slug
from app.progression.schemas import WriteResponse

MAX_GRADE_COUNT = 15
SUBJECT_LENGTH = 60
GRADE_LENGTH = 30


class GradePoints(ContentModel):
    grade: str = Field(max_length=GRADE_LENGTH)
    points: NonNegativeInt


class Qualification(ContentModel):
    """`replaces` lists the lower qualifications that stop counting in the same subject."""

    id: Slug
    name: str
    replaces: list[Slug] = []
    grades: list[GradePoints] = Field(min_length=1)


class QualificationCatalogue(ContentModel):
    source: str
    items: list[Qualification]
    subjects: list[str]


class GradeEntry(RequestModel):
    """A subject that the student takes. Younger students have no qualification or grade yet."""

    subject: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=SUBJECT_LENGTH)
    ]
    qualification_id: str | None = None
    grade: str | None = None


class GradesRequest(RequestModel):
    grades: list[GradeEntry] = Field(max_length=MAX_GRADE_COUNT)


class ScoredGrade(ApiModel):
    subject: str
    qualification_id: str | None
    qualification_name: str | None
    grade: str | None
    points: int | None
    is_replaced: bool


class GradeSheet(ApiModel):
    """`tariffPoints` is null until a subject has a grade."""

    grades: list[ScoredGrade]
    tariff_points: int | None
    max_count: int = MAX_GRADE_COUNT


class SavedGradeSheet(GradeSheet, WriteResponse):
    pass

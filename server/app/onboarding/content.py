from typing import Self

from pydantic import model_validator

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import HOUSE_NAMES


class HouseOptionContent(ContentModel):
    id: Slug
    house_id: int
    text: str


class HouseQuestionContent(ContentModel):
    id: Slug
    art: ArtName
    text: str
    options: list[HouseOptionContent]

    @model_validator(mode="after")
    def check_options(self) -> Self:
        if sorted(option.house_id for option in self.options) != sorted(HOUSE_NAMES):
            raise ValueError("expected exactly one option for each house_id")
        if len({option.id for option in self.options}) != len(self.options):
            raise ValueError("option ids must be unique")
        return self


def load_house_quiz(reader: ContentReader) -> list[HouseQuestionContent]:
    return reader.read_items("house_quiz.yaml", HouseQuestionContent)


HOUSE_QUIZ = ContentDocument("house-quiz", list[HouseQuestionContent], load_house_quiz)
IMPORTERS = [HOUSE_QUIZ.importer]

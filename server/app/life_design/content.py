from typing import Annotated, Self

from pydantic import Field, model_validator

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug

ChoiceSentence = Annotated[str, Field(pattern=r"^[^{}]*\{choices\}[^{}]*$")]
TextSentence = Annotated[str, Field(pattern=r"^[^{}]*\{text\}[^{}]*$")]
TitlesSentence = Annotated[str, Field(pattern=r"^[^{}]*\{titles\}[^{}]*$")]


class OptionContent(ContentModel):
    id: Slug
    label: str
    art: ArtName
    # The words that stand for this option in the question's choice_sentence.
    phrase: str


class QuestionContent(ContentModel):
    id: Slug
    chapter: str
    prompt: str
    # Questions with the same number share a paragraph of the letter.
    paragraph: int
    options: list[OptionContent] = Field(default_factory=list)
    max_choice_count: int = Field(default=1, ge=1)
    choice_sentence: ChoiceSentence | None = None
    text_placeholder: str | None = None
    text_sentence: TextSentence | None = None

    @model_validator(mode="after")
    def check_sentences(self) -> Self:
        if bool(self.options) != bool(self.choice_sentence):
            raise ValueError("options and choice_sentence must be given together")
        if bool(self.text_placeholder) != bool(self.text_sentence):
            raise ValueError("text_placeholder and text_sentence must be given together")
        if not self.options and not self.text_placeholder:
            raise ValueError("a question needs options or a text_placeholder")
        return self


class LifeDesignContent(ContentModel):
    greeting: str
    opening: str
    pins_paragraph: int
    career_pins_sentence: TitlesSentence
    no_career_pins_sentence: str
    course_pins_sentence: TitlesSentence
    note_pin_sentence: TextSentence
    support_paragraph: str
    closing: str
    signature: str
    questions: list[QuestionContent] = Field(min_length=1)


def load_life_design(reader: ContentReader) -> LifeDesignContent:
    return reader.read_file("life_design/letter.yaml", LifeDesignContent)


LIFE_DESIGN = ContentDocument("life_design", LifeDesignContent, load_life_design)
IMPORTERS = [LIFE_DESIGN.importer]

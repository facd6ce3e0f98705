from typing import Literal, get_args

from pydantic import Field

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import Skill

QuestionId = Literal["motivation", "studies", "experience"]


class StatementQuestion(ContentModel):
    id: QuestionId
    short_title: str
    title: str
    art: ArtName
    purpose: str
    prompts: list[str]
    steps: list[str]
    pitfalls: list[str]


class StatementRubricItem(ContentModel):
    # Short enough to follow a date in a ledger entry's ref_id.
    id: Slug = Field(max_length=40)
    question_id: QuestionId | None = None
    skill: Skill
    title: str
    hint: str


class ExamplePassage(ContentModel):
    text: str
    note: str


class ExampleAnswers(ContentModel):
    motivation: list[ExamplePassage]
    studies: list[ExamplePassage]
    experience: list[ExamplePassage]


class StatementExample(ContentModel):
    id: Slug
    subject: str
    art: ArtName
    background: str
    answers: ExampleAnswers


class StatementMaterials(ContentModel):
    questions: list[StatementQuestion]
    rubric: list[StatementRubricItem]
    examples: list[StatementExample]


def load_materials(reader: ContentReader) -> StatementMaterials:
    questions = reader.read_items("statement/questions.yaml", StatementQuestion)
    if questions and len(questions) != len(get_args(QuestionId)):
        reader.report_problem(questions[0], "id", f"expected each of {get_args(QuestionId)}")
    return StatementMaterials(
        questions=questions,
        rubric=reader.read_items("statement/rubric.yaml", StatementRubricItem),
        examples=reader.read_items("statement/examples.yaml", StatementExample),
    )


STATEMENT_MATERIALS = ContentDocument("statement_materials", StatementMaterials, load_materials)
IMPORTERS = [STATEMENT_MATERIALS.importer]

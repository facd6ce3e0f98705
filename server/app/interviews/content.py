from enum import StrEnum

from pydantic import Field

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import Skill

MIN_PROMPT_COUNT = 15


class InterviewFormatId(StrEnum):
    COMPETENCY = "competency"
    STRENGTHS = "strengths"
    VIDEO = "video"
    GROUP = "group"
    TECHNICAL = "technical"


class InterviewPerson(ContentModel):
    name: str
    art: ArtName


class Interviewer(InterviewPerson):
    role: str


class InterviewSector(ContentModel):
    id: Slug
    name: str
    art: ArtName


class KeyPoint(ContentModel):
    label: str
    terms: list[str] = Field(min_length=1)


class InterviewPrompt(ContentModel):
    id: Slug
    text: str
    hint: str
    skill: Skill
    model_answer: str
    # Competency and video: word prefixes that show that an answer is on topic.
    topic_terms: list[str] = []
    # Group: one remark for each of the format's candidates.
    remarks: list[str] = []
    # Technical.
    sector_id: Slug | None = None
    key_points: list[KeyPoint] = []


class InterviewFormat(ContentModel):
    id: InterviewFormatId
    name: str
    summary: str
    tip: str
    art: ArtName
    interviewer: Interviewer
    preparation_seconds: int = Field(default=0, ge=0)
    answer_seconds: int = Field(gt=0)
    candidates: list[InterviewPerson] = []
    sectors: list[InterviewSector] = []
    prompts: list[InterviewPrompt] = Field(min_length=MIN_PROMPT_COUNT)


def load_formats(reader: ContentReader) -> list[InterviewFormat]:
    formats = reader.read_files("interviews/formats/*.yaml", InterviewFormat)
    for format_ in formats:
        for prompt in format_.prompts:
            if problem := _find_prompt_problem(format_, prompt):
                reader.report_problem(format_, f"prompts[{prompt.id}]", problem)
    return sorted(formats, key=lambda format_: list(InterviewFormatId).index(format_.id))


def _find_prompt_problem(format_: InterviewFormat, prompt: InterviewPrompt) -> str | None:
    if [other.id for other in format_.prompts].count(prompt.id) > 1:
        return "duplicate id"
    match format_.id:
        case InterviewFormatId.COMPETENCY | InterviewFormatId.VIDEO if not prompt.topic_terms:
            return "topic_terms must not be empty"
        case InterviewFormatId.GROUP if not 0 < len(prompt.remarks) == len(format_.candidates):
            return "expected one remark for each candidate"
        case InterviewFormatId.TECHNICAL if not prompt.key_points:
            return "key_points must not be empty"
        case InterviewFormatId.TECHNICAL:
            if prompt.sector_id not in [sector.id for sector in format_.sectors]:
                return f"unknown sector_id {prompt.sector_id!r}"
    return None


INTERVIEW_FORMATS = ContentDocument("interview_formats", list[InterviewFormat], load_formats)
IMPORTERS = [INTERVIEW_FORMATS.importer]

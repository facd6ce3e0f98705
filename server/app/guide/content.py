import re

from pydantic import Field

from app.careers.content import CAREERS, CareerContent
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import Slug
from app.guide.schemas import GuideCard
from app.guide.wording import build_phrase_key


class GuideInterest(ContentModel):
    name: str
    words: list[str]
    career_ids: list[Slug] = Field(min_length=1)


class GuideTopic(ContentModel):
    id: Slug
    pattern: re.Pattern[str]
    needs_no_career: bool = False
    # Whether "I want to ..." about this topic is saved as a goal.
    is_goal: bool = False
    text: str
    cards: list[GuideCard] = []
    follow_ups: list[str] = []


class GuideContent(ContentModel):
    career_aliases: dict[Slug, list[str]]
    interests: list[GuideInterest]
    topics: list[GuideTopic]
    starter_questions: list[str]


class GuideLibrary(GuideContent):
    """The content with its lookup tables, which are keyed by `build_phrase_key`."""

    careers: dict[str, CareerContent]
    career_ids_by_phrase: dict[str, str]
    interest_indexes_by_phrase: dict[str, int]


def load_library(reader: ContentReader, careers: list[CareerContent]) -> GuideLibrary:
    content = reader.read_file("guide.yaml", GuideContent)
    careers_by_id = {career.id: career for career in careers}
    named_ids = set(content.career_aliases).union(*(item.career_ids for item in content.interests))
    for career_id in sorted(named_ids - careers_by_id.keys()):
        reader.report_problem(content, "career_ids", f"unknown career {career_id!r}")

    # A later name overrides an earlier one: alternative titles, then aliases, then titles.
    names = [(title, career.id) for career in careers for title in career.alternative_titles]
    names += [(alias, key) for key, aliases in content.career_aliases.items() for alias in aliases]
    names += [(career.title, career.id) for career in careers]
    return GuideLibrary(
        **dict(content),
        careers=careers_by_id,
        career_ids_by_phrase={build_phrase_key(name): career_id for name, career_id in names},
        interest_indexes_by_phrase={
            build_phrase_key(word): index
            for index, interest in enumerate(content.interests)
            for word in interest.words
        },
    )


GUIDE_LIBRARY = ContentDocument("guide-library", GuideLibrary, load_library, requires=(CAREERS,))

IMPORTERS = [GUIDE_LIBRARY.importer]

"""The editors' tables that put the dataset into words that students know."""

from typing import Annotated

from pydantic import Field, StringConstraints

from app.catalogue.documents import ContentDocument
from app.catalogue.importer import Importer
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName
from app.core.vocabulary import Region
from app.courses.models import SUBJECT_CODE_LENGTH
from app.courses.state import mark_catalogue_changed

SubjectCode = Annotated[str, StringConstraints(pattern=r"^CAH\d\d-\d\d$")]
SpecialismCode = Annotated[str, StringConstraints(pattern=r"^CAH\d\d-\d\d-\d\d$")]
Phrase = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+( [a-z0-9]+)*$")]


class SubjectContent(ContentModel):
    code: SubjectCode
    name: str = Field(min_length=1)
    art: ArtName
    school_subjects: list[str]
    specialisms: dict[SpecialismCode, str]


class CampusContent(ContentModel):
    location_name: str
    town: str
    region: Region


class ProviderContent(ContentModel):
    ukprn: str = Field(pattern=r"^\d{8}$")
    name: str = Field(min_length=1)
    town: str = Field(min_length=1)
    region: Region | None = None
    other_names: list[str] = Field(default_factory=list)
    campuses: list[CampusContent] = Field(default_factory=list)


class SynonymContent(ContentModel):
    synonyms: dict[str, list[Phrase]]


class CourseReference(ContentModel):
    """`subjects` is keyed by code and `providers` by UKPRN."""

    subjects: dict[str, SubjectContent]
    providers: dict[str, ProviderContent]
    synonyms: dict[str, list[str]]

    def find_specialism_name(self, code: str) -> str | None:
        """Return the name of a CAH level 2 or level 3 code."""
        subject = self.subjects.get(code[:SUBJECT_CODE_LENGTH])
        return subject.specialisms.get(code, subject.name) if subject else None


def get_subject_codes(specialism_codes: list[str]) -> tuple[str, ...]:
    return tuple(dict.fromkeys(code[:SUBJECT_CODE_LENGTH] for code in specialism_codes))


def load_reference(reader: ContentReader) -> CourseReference:
    providers: dict[str, ProviderContent] = {}
    for provider in reader.read_items("courses/providers.yaml", ProviderContent):
        if providers.setdefault(provider.ukprn, provider) is not provider:
            reader.report_problem(provider, "ukprn", f"duplicate UKPRN {provider.ukprn}")
    subjects = reader.read_items("courses/subjects.yaml", SubjectContent)
    return CourseReference(
        subjects={subject.code: subject for subject in subjects},
        providers=providers,
        synonyms=reader.read_file("courses/synonyms.yaml", SynonymContent).synonyms,
    )


COURSE_REFERENCE = ContentDocument("course_reference", CourseReference, load_reference)
# The search index contains provider and subject names, so new names invalidate it.
COURSE_INDEX = Importer(
    "course_index",
    load=lambda reader: None,
    store=lambda session, _: mark_catalogue_changed(session),
)
IMPORTERS = [COURSE_REFERENCE.importer, COURSE_INDEX]

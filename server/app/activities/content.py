"""Programmes, tasters and lessons as editors write them, and their conversion for the app."""

from typing import Any

from pydantic import Field

from app.activities.catalogue import ActivityCatalogue
from app.activities.schemas import (
    MAX_STEP_COUNT,
    Activity,
    ActivityCareer,
    ActivityHost,
    ActivitySummary,
    Lesson,
    Programme,
    Taster,
)
from app.activities.step_content import Label, Passage, StepContent, build_steps
from app.careers.content import CAREERS, SECTORS, CareerContent
from app.careers.schemas import SectorSummary
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import Skill
from app.employers.content import EMPLOYERS
from app.employers.schemas import Employer

TASTER_DAY_COUNT = 5


class SittingContent(ContentModel):
    title: Label
    art: ArtName
    steps: list[StepContent] = Field(min_length=5, max_length=MAX_STEP_COUNT)
    ending: Passage


class OverviewContent(ContentModel):
    brief: Passage
    skills: list[Skill] = Field(min_length=1, max_length=3)
    career_ids: list[Slug]
    host: ActivityHost


class ProgrammeContent(OverviewContent, SittingContent):
    employer_id: Slug
    role: Label
    steps: list[StepContent] = Field(min_length=7, max_length=MAX_STEP_COUNT)


class TasterContent(OverviewContent):
    id: Slug
    subject: Label
    art: ArtName
    sector_ids: list[Slug]
    days: list[SittingContent] = Field(min_length=TASTER_DAY_COUNT, max_length=TASTER_DAY_COUNT)


class LessonContent(OverviewContent, SittingContent):
    id: Slug


class CatalogueBuilder:
    def __init__(self, reader: ContentReader, careers: list[CareerContent]) -> None:
        self.catalogue = ActivityCatalogue(programmes=[], tasters=[], lessons=[], activities={})
        self._reader = reader
        self._careers = {career.id: ActivityCareer.model_validate(career) for career in careers}

    def add_programme(self, content: ProgrammeContent, employer: Employer) -> None:
        activity = self._add_activity(f"programme:{employer.id}", employer.name, content, content)
        self.catalogue.programmes.append(
            Programme(
                employer=employer,
                activity=activity,
                role=content.role,
                brief=content.brief,
                host=content.host,
                skills=content.skills,
                careers=self._resolve_careers(content),
            )
        )

    def add_taster(self, content: TasterContent) -> None:
        days = [
            self._add_activity(
                f"taster:{content.id}:{number}",
                f"{content.subject} taster, day {number}",
                content,
                day,
            )
            for number, day in enumerate(content.days, start=1)
        ]
        self.catalogue.tasters.append(
            Taster(
                id=content.id,
                subject=content.subject,
                art=content.art,
                brief=content.brief,
                sector_ids=content.sector_ids,
                careers=self._resolve_careers(content),
                days=days,
            )
        )

    def add_lesson(self, content: LessonContent) -> None:
        context = f"Startup lesson {len(self.catalogue.lessons) + 1}"
        activity = self._add_activity(f"lesson:{content.id}", context, content, content)
        self.catalogue.lessons.append(
            Lesson(activity=activity, brief=content.brief, careers=self._resolve_careers(content))
        )

    def _add_activity(
        self, activity_id: str, context: str, overview: OverviewContent, sitting: SittingContent
    ) -> ActivitySummary:
        if activity_id in self.catalogue.activities:
            self._reader.report_problem(overview, "(item)", f"duplicate activity {activity_id!r}")
        kind, source_id, *_ = activity_id.split(":")
        fields: dict[str, Any] = {
            "id": activity_id,
            "kind": kind,
            "source_id": source_id,
            "title": sitting.title,
            "context": context,
            "art": sitting.art,
            "step_count": len(sitting.steps),
        }
        self.catalogue.activities[activity_id] = Activity(
            **fields,
            host=overview.host,
            skills=overview.skills,
            steps=build_steps(activity_id, sitting.steps),
            ending=sitting.ending,
        )
        return ActivitySummary(**fields)

    def _resolve_careers(self, content: OverviewContent) -> list[ActivityCareer]:
        for career_id in sorted(set(content.career_ids) - self._careers.keys()):
            self._reader.report_problem(content, "career_ids", f"unknown career {career_id!r}")
        return [self._careers[key] for key in content.career_ids if key in self._careers]


def load_activities(
    reader: ContentReader,
    employers: list[Employer],
    careers: list[CareerContent],
    sectors: list[SectorSummary],
) -> ActivityCatalogue:
    builder = CatalogueBuilder(reader, careers)
    employers_by_id = {employer.id: employer for employer in employers}
    for programme in reader.read_files("programmes/*.yaml", ProgrammeContent):
        if employer := employers_by_id.get(programme.employer_id):
            builder.add_programme(programme, employer)
        else:
            message = f"unknown employer {programme.employer_id!r}"
            reader.report_problem(programme, "employer_id", message)
    builder.catalogue.programmes.sort(key=lambda programme: employers.index(programme.employer))

    for taster in reader.read_files("tasters/*.yaml", TasterContent):
        for sector_id in sorted(set(taster.sector_ids) - {sector.id for sector in sectors}):
            reader.report_problem(taster, "sector_ids", f"unknown sector {sector_id!r}")
        builder.add_taster(taster)
    for lesson in reader.read_files("lessons/*.yaml", LessonContent):
        builder.add_lesson(lesson)
    return builder.catalogue


ACTIVITIES = ContentDocument(
    "activities", ActivityCatalogue, load_activities, (EMPLOYERS.importer, CAREERS, SECTORS)
)
IMPORTERS = [ACTIVITIES.importer]

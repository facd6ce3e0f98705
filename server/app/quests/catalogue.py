"""Quests as the server uses them, with each goal resolved to its wording and its screen."""

from pydantic import PositiveInt

from app.catalogue.reader import ContentModel
from app.core.schemas import ArtName
from app.core.vocabulary import District
from app.progression.rules import ActivityKind
from app.world.schemas import NavigationTarget


class ActivityType(ContentModel):
    """How quests and teachers' records describe one kind of ledger entry."""

    kind: ActivityKind
    name: str
    art: ArtName
    district: District | None = None
    # Route names of the app. `screen` defaults to `building`.
    building: str
    screen: str | None = None
    evidence: str
    single_goal: str
    counted_goal: str | None = None
    distinct_goal: str | None = None
    # The highest count that a teacher can ask for.
    max_count: PositiveInt = 1
    # For activities that a student can run out of, so a class quest must accept earlier ones.
    counts_earlier_work: bool = False


class ActivityItem(ContentModel):
    """One programme, taster, lesson, game or career that a goal can name."""

    kind: ActivityKind
    ref_id: str
    title: str
    art: ArtName
    description: str
    target: NavigationTarget


class Goal(ContentModel):
    kind: ActivityKind
    ref_id: str | None
    count: int
    is_distinct: bool
    counts_earlier_work: bool
    description: str
    district: District | None
    building: str
    target: NavigationTarget


class QuestDefinition(ContentModel):
    id: str
    title: str
    art: str
    xp: int
    coins: int
    goals: list[Goal]
    requires: ActivityKind | None = None


class LessonStep(ContentModel):
    minutes: PositiveInt
    text: str


class Lesson(ContentModel):
    id: str
    title: str
    art: str
    audience: str
    aim: str
    steps: list[LessonStep]
    goals: list[Goal]


class QuestCatalogue(ContentModel):
    activity_types: dict[ActivityKind, ActivityType]
    items: list[ActivityItem]
    # How many activities exist, for the kinds that pay once and have a catalogue.
    supply: dict[ActivityKind, int]
    daily_quests: list[QuestDefinition] = []
    challenges: list[QuestDefinition] = []
    lessons: list[Lesson] = []

    def find_item(self, kind: ActivityKind, ref_id: str | None) -> ActivityItem | None:
        return next(
            (item for item in self.items if (item.kind, item.ref_id) == (kind, ref_id)), None
        )

    def find_lesson(self, lesson_id: str | None) -> Lesson | None:
        return next((lesson for lesson in self.lessons if lesson.id == lesson_id), None)

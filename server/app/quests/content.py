from collections import Counter
from collections.abc import Sequence

from pydantic import Field, PositiveInt

from app.activities.catalogue import ActivityCatalogue
from app.activities.content import ACTIVITIES
from app.activities.rewards import list_assignable_activities
from app.arcade.content import ARCADE_GAMES
from app.arcade.schemas import ArcadeGame
from app.careers.content import CAREERS, CareerContent
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.employers.content import EMPLOYERS
from app.employers.schemas import Employer
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.quests.catalogue import (
    ActivityItem,
    ActivityType,
    Goal,
    Lesson,
    LessonStep,
    QuestCatalogue,
    QuestDefinition,
)
from app.quests.goals import UnknownGoalError, resolve_goal
from app.world.schemas import NavigationTarget

LESSON_MINUTES = 50


class GoalContent(ContentModel):
    kind: ActivityKind
    ref_id: str | None = None
    count: PositiveInt = 1
    is_distinct: bool = False


class QuestContent(ContentModel):
    id: Slug
    title: str = Field(min_length=1, max_length=60)
    art: ArtName
    xp: PositiveInt
    coins: PositiveInt
    requires: ActivityKind | None = None
    goals: list[GoalContent] = Field(min_length=1)


class LessonGoalContent(GoalContent):
    minutes: PositiveInt


class LessonContent(ContentModel):
    id: Slug
    title: str = Field(min_length=1, max_length=60)
    art: ArtName
    audience: str
    aim: str
    opening: LessonStep
    goals: list[LessonGoalContent] = Field(min_length=1)
    closing: LessonStep


def load_quests(
    reader: ContentReader,
    activities: ActivityCatalogue,
    games: dict[str, ArcadeGame],
    careers: list[CareerContent],
    employers: list[Employer],
) -> QuestCatalogue:
    activity_types = reader.read_items("quests/activity_types.yaml", ActivityType)
    items = [
        *_list_activity_items(activities),
        *map(_describe_game, games.values()),
        *map(_describe_career, careers),
    ]
    supply = Counter(item.kind for item in items if ACTIVITY_RULES[item.kind].pays_once)
    supply[ActivityKind.EMPLOYER_VISITED] = len(employers)
    supply[ActivityKind.TASTER_DAY_COMPLETED] = sum(len(item.days) for item in activities.tasters)
    catalogue = QuestCatalogue(
        activity_types={activity_type.kind: activity_type for activity_type in activity_types},
        items=items,
        supply=supply,
    )
    for kind, rule in ACTIVITY_RULES.items():
        if rule.gatsby_benchmarks and kind not in catalogue.activity_types:
            reader.problems.append(f"quests/activity_types.yaml: kind {kind} has no entry")
    catalogue.daily_quests = _read_quests(reader, catalogue, "quests/daily.yaml")
    catalogue.challenges = _read_quests(reader, catalogue, "quests/challenges.yaml")
    catalogue.lessons = [
        _build_lesson(reader, catalogue, lesson)
        for lesson in reader.read_items("quests/lessons.yaml", LessonContent)
    ]
    return catalogue


def _list_activity_items(activities: ActivityCatalogue) -> list[ActivityItem]:
    items = []
    for activity in list_assignable_activities(activities):
        if activity.ledger_kind == ActivityKind.PROGRAMME_COMPLETED:
            target = NavigationTarget(screen="Programme", id=activity.ref_id)
        elif activity.ledger_kind == ActivityKind.TASTER_COMPLETED:
            target = NavigationTarget(screen="Taster", id=activity.ref_id)
        else:
            target = NavigationTarget(screen="TaskPlayer", id=f"lesson:{activity.ref_id}")
        items.append(
            ActivityItem(
                kind=activity.ledger_kind,
                ref_id=activity.ref_id,
                title=activity.title,
                art=activity.art,
                description=f"Finish {activity.title}",
                target=target,
            )
        )
    return items


def _describe_game(game: ArcadeGame) -> ActivityItem:
    return ActivityItem(
        kind=ActivityKind.ARCADE_GAME_PLAYED,
        ref_id=game.id,
        title=game.title,
        art="joystick",
        description=f"Play {game.title}",
        target=NavigationTarget(screen="ArcadeGame", id=game.id),
    )


def _describe_career(career: CareerContent) -> ActivityItem:
    return ActivityItem(
        kind=ActivityKind.CAREER_EXPLORED,
        ref_id=career.id,
        title=career.title,
        art=career.art,
        description=f"Read the career profile: {career.title}",
        target=NavigationTarget(screen="CareerProfile", id=career.id),
    )


def _read_quests(
    reader: ContentReader, catalogue: QuestCatalogue, file_name: str
) -> list[QuestDefinition]:
    return [
        QuestDefinition.model_validate(
            {**dict(quest), "goals": _resolve_goals(reader, catalogue, quest, quest.goals)}
        )
        for quest in reader.read_items(file_name, QuestContent)
    ]


def _build_lesson(
    reader: ContentReader, catalogue: QuestCatalogue, lesson: LessonContent
) -> Lesson:
    minutes = sum(step.minutes for step in (lesson.opening, lesson.closing))
    minutes += sum(goal.minutes for goal in lesson.goals)
    if minutes != LESSON_MINUTES:
        reader.report_problem(lesson, "minutes", f"expected {LESSON_MINUTES}, got {minutes}")
    goals = _resolve_goals(reader, catalogue, lesson, lesson.goals)
    goal_steps = [
        LessonStep(minutes=content.minutes, text=goal.description)
        for content, goal in zip(lesson.goals, goals, strict=False)
    ]
    return Lesson(
        id=lesson.id,
        title=lesson.title,
        art=lesson.art,
        audience=lesson.audience,
        aim=lesson.aim,
        steps=[lesson.opening, *goal_steps, lesson.closing],
        goals=goals,
    )


def _resolve_goals(
    reader: ContentReader,
    catalogue: QuestCatalogue,
    owner: ContentModel,
    goals: Sequence[GoalContent],
) -> list[Goal]:
    try:
        return [
            resolve_goal(
                catalogue, goal.kind, goal.ref_id, goal.count, is_distinct=goal.is_distinct
            )
            for goal in goals
        ]
    except UnknownGoalError as error:
        reader.report_problem(owner, "goals", str(error))
        return []


QUESTS = ContentDocument(
    "quests",
    QuestCatalogue,
    load_quests,
    requires=(ACTIVITIES.importer, ARCADE_GAMES.importer, CAREERS, EMPLOYERS.importer),
)
IMPORTERS = [QUESTS.importer]

from datetime import datetime

from sqlalchemy.orm import Session

from app.core.clock import get_next_uk_midnight
from app.core.errors import ConflictError, NotFoundError
from app.progression.queries import has_activity
from app.progression.rules import ONE_DAY, ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.quests.board import MeasuredQuest, measure_board
from app.quests.models import ClassQuest
from app.quests.schemas import GoalProgress, Quest, QuestBoard, QuestState, SchoolAssignment
from app.users.models import User


def build_board(session: Session, student: User, now: datetime) -> QuestBoard:
    board = measure_board(session, student, now)
    return QuestBoard(
        quests=[_describe_quest(quest, board.teacher_name) for quest in board.quests],
        daily_quests_end_at=get_next_uk_midnight(now),
        class_name=board.class_name,
    )


def claim_quest(
    session: Session, student: User, quest_id: str, occurred_at: datetime
) -> Reward | None:
    """Pay a finished quest. Return None when it has been paid before."""
    if has_activity(session, student.id, ActivityKind.QUEST_CLAIMED, quest_id):
        return None
    quest = _find_quest(session, student, quest_id, occurred_at)
    if quest is None:
        # The device may still show the daily quests of the day that has just ended.
        quest = _find_quest(session, student, quest_id, occurred_at - ONE_DAY)
    if quest is None:
        raise NotFoundError("quest_not_found", "That quest has ended.")
    if quest.state != QuestState.CLAIMABLE:
        raise ConflictError("quest_unfinished", "Finish the quest first, then claim your reward.")
    return record_activity(
        session,
        student,
        ActivityKind.QUEST_CLAIMED,
        quest.id,
        quest.source.title,
        occurred_at,
        xp=quest.source.xp,
        coins=quest.source.coins,
    )


def _find_quest(
    session: Session, student: User, quest_id: str, instant: datetime
) -> MeasuredQuest | None:
    quests = measure_board(session, student, instant).quests
    return next((quest for quest in quests if quest.id == quest_id), None)


def _describe_quest(quest: MeasuredQuest, teacher_name: str | None) -> Quest:
    source = quest.source
    assignment = None
    if isinstance(source, ClassQuest) and teacher_name is not None:
        assignment = SchoolAssignment(
            teacher_name=teacher_name, note=source.note, due_on=source.due_on
        )
    return Quest(
        id=quest.id,
        scope=quest.scope,
        state=quest.state,
        title=source.title,
        art=source.art,
        xp=source.xp,
        coins=source.coins,
        goals=[
            GoalProgress(**vars(goal), progress=progress)
            for goal, progress in zip(source.goals, quest.progress, strict=True)
        ],
        assignment=assignment,
    )

from collections import Counter

from sqlalchemy.orm import Session

from app.quests.board import MeasuredQuest, measure_board
from app.quests.schemas import QuestScope, QuestState
from app.world.events import NextUpPriority, WorldDraft, world_requested
from app.world.schemas import NavigationTarget, NextUp, QuestCounts


@world_requested.connect
def add_quests(session: Session, draft: WorldDraft) -> None:
    quests = measure_board(session, draft.user, draft.now).quests
    claimable_quests = [quest for quest in quests if quest.state == QuestState.CLAIMABLE]
    active_quests = [quest for quest in quests if quest.state == QuestState.ACTIVE]
    draft.quest_counts = _count_quests(claimable_quests + active_quests)

    if claimable_quests:
        quest = claimable_quests[0]
        draft.suggestions[NextUpPriority.REWARD_TO_CLAIM] = NextUp(
            title=f"Claim your reward: {quest.source.title}",
            art="wrapped_gift",
            target=NavigationTarget(screen="Quests", id=quest.scope),
        )
    if school_quests := [quest for quest in active_quests if quest.scope == QuestScope.SCHOOL]:
        quest = school_quests[0]
        goal = next(
            goal
            for goal, progress in zip(quest.source.goals, quest.progress, strict=True)
            if progress < goal.count
        )
        draft.suggestions[NextUpPriority.SCHOOL_QUEST] = NextUp(
            title=goal.description, art=quest.source.art, target=goal.target
        )


def _count_quests(quests: list[MeasuredQuest]) -> QuestCounts:
    district_counts = Counter(
        district
        for quest in quests
        for district in {goal.district for goal in quest.source.goals if goal.district}
    )
    total = sum(
        quest.scope != QuestScope.CHALLENGE or quest.state == QuestState.CLAIMABLE
        for quest in quests
    )
    return QuestCounts.model_validate({"total": total, **district_counts})

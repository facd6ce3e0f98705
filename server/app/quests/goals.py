from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.quests.catalogue import Goal, QuestCatalogue
from app.world.schemas import NavigationTarget


class UnknownGoalError(ValueError):
    pass


def resolve_goal(
    catalogue: QuestCatalogue,
    kind: ActivityKind,
    ref_id: str | None,
    count: int,
    *,
    is_distinct: bool = False,
) -> Goal:
    """Return the goal of `count` activities of `kind`, or of the one that `ref_id` names."""
    activity_type = catalogue.activity_types.get(kind)
    if activity_type is None:
        raise UnknownGoalError(f"kind {kind} has no entry in activity_types.yaml")
    counts_earlier_work = activity_type.counts_earlier_work
    if ref_id is None:
        template = activity_type.distinct_goal if is_distinct else activity_type.counted_goal
        description = activity_type.single_goal if count == 1 else template
        target = NavigationTarget(screen=activity_type.screen or activity_type.building)
    elif item := catalogue.find_item(kind, ref_id):
        description = item.description if count == 1 else None
        target = item.target
        # The ledger does not record such an activity a second time.
        counts_earlier_work = ACTIVITY_RULES[kind].pays_once
    else:
        raise UnknownGoalError(f"kind {kind} has no activity with ref_id {ref_id!r}")
    if description is None:
        raise UnknownGoalError(f"kind {kind} has no wording for count {count}")
    return Goal(
        kind=kind,
        ref_id=ref_id,
        count=count,
        is_distinct=is_distinct,
        counts_earlier_work=counts_earlier_work,
        description=description.replace("{count}", str(count)),
        district=activity_type.district,
        building=activity_type.building,
        target=target,
    )

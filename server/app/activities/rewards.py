"""How activities appear in the ledger."""

from datetime import datetime

from sqlalchemy.orm import Session

from app.activities.catalogue import ActivityCatalogue
from app.activities.schemas import Activity, ActivitySummary, AssignableActivity, Taster
from app.progression.rules import ActivityKind
from app.progression.schemas import BadgeSummary, Reward
from app.progression.service import combine_rewards, record_activity
from app.users.models import User

LEDGER_KINDS = {
    "programme": ActivityKind.PROGRAMME_COMPLETED,
    "taster": ActivityKind.TASTER_DAY_COMPLETED,
    "lesson": ActivityKind.LESSON_COMPLETED,
}


def _describe_activity(activity: ActivitySummary) -> AssignableActivity:
    # Outside the app, a programme must not read as a real placement.
    suffix = " simulation" if activity.kind == "programme" else ""
    return AssignableActivity(
        ledger_kind=LEDGER_KINDS[activity.kind],
        ref_id=activity.id.removeprefix(f"{activity.kind}:"),
        title=f"{activity.context}{suffix}: {activity.title}",
        art=activity.art,
    )


def _describe_taster(taster: Taster) -> AssignableActivity:
    return AssignableActivity(
        ledger_kind=ActivityKind.TASTER_COMPLETED,
        ref_id=taster.id,
        title=f"{taster.subject} taster week",
        art=taster.art,
    )


def list_assignable_activities(catalogue: ActivityCatalogue) -> list[AssignableActivity]:
    """Return what a teacher can set as a quest, with the ledger entry that completes each."""
    return [
        *(_describe_activity(programme.activity) for programme in catalogue.programmes),
        *(_describe_taster(taster) for taster in catalogue.tasters),
        *(_describe_activity(lesson.activity) for lesson in catalogue.lessons),
    ]


def _build_certificate(activity: Activity) -> BadgeSummary:
    return BadgeSummary(
        id=f"certificate:{activity.source_id}",
        name=activity.title,
        description=f"A certificate for finishing the {activity.context} simulation.",
        art=activity.art,
    )


def pay_completion(
    session: Session,
    user: User,
    catalogue: ActivityCatalogue,
    activity: Activity,
    score: int,
    occurred_at: datetime,
) -> Reward | None:
    """Pay for `activity`, and for its whole taster when it is the last day. Each pays once."""
    entries = [_describe_activity(activity)]
    if activity.kind == "taster" and catalogue.find_adjacent_day(activity.id, 1) is None:
        entries.append(_describe_taster(catalogue.get_taster(activity)))
    rewards = [
        record_activity(
            session,
            user,
            entry.ledger_kind,
            entry.ref_id,
            entry.title,
            occurred_at,
            score=score,
            skills=activity.skills,
            certificate=_build_certificate(activity) if activity.kind == "programme" else None,
        )
        for entry in entries
    ]
    return combine_rewards(*rewards)

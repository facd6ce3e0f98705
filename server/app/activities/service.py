"""A player's progress through activities."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.activities import rules
from app.activities.catalogue import ActivityCatalogue
from app.activities.content import ACTIVITIES
from app.activities.models import ActivityProgress
from app.activities.rewards import pay_completion
from app.activities.schemas import Activity, ActivityCompletion, ActivityState, ActivitySummary
from app.activities.steps import StepAnswer
from app.core.clock import get_next_uk_midnight
from app.core.errors import ForbiddenError, InvalidInputError
from app.users.models import User


class InvalidAnswersError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("answers_invalid", "This activity has changed. Please start it again.")


SELECT_PROGRESS = (
    select(ActivityProgress)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(ActivityProgress.updated_at.desc(), ActivityProgress.activity_id)
)


def list_states(session: Session, user: User) -> list[ActivityState]:
    """Return the state of each activity that `user` has started, most recent first."""
    catalogue = ACTIVITIES.get(session)
    return [
        _build_state(catalogue, progress)
        for progress in session.scalars(SELECT_PROGRESS, {"user_id": user.id})
        if progress.activity_id in catalogue.activities
    ]


def get_open_activity(session: Session, user: User, activity_id: str, now: datetime) -> Activity:
    """Return the activity, or raise ForbiddenError for a taster day that is not open at `now`."""
    catalogue = ACTIVITIES.get(session)
    activity = catalogue.get_activity(activity_id)
    previous_day = catalogue.find_adjacent_day(activity.id, -1)
    if previous_day is not None:
        progress = session.get(ActivityProgress, (user.id, previous_day.id))
        if progress is None or progress.completed_at is None:
            raise ForbiddenError("taster_day_locked", "Finish the day before this one first.")
        if now < get_next_uk_midnight(progress.completed_at):
            raise ForbiddenError("taster_day_locked", "This day opens at midnight, UK time.")
    return activity


def save_answers(
    session: Session, user: User, activity_id: str, answers: list[StepAnswer], now: datetime
) -> None:
    """Replace the answers of the unfinished attempt."""
    activity = get_open_activity(session, user, activity_id, now)
    if len(answers) >= activity.step_count or not rules.are_valid_answers(activity.steps, answers):
        raise InvalidAnswersError
    _upsert_progress(session, user.id, activity.id, answers, now)


def complete_activity(
    session: Session,
    user: User,
    activity_id: str,
    answers: list[StepAnswer],
    occurred_at: datetime,
    now: datetime,
) -> ActivityCompletion:
    activity = get_open_activity(session, user, activity_id, now)
    if len(answers) != activity.step_count or not rules.are_valid_answers(activity.steps, answers):
        raise InvalidAnswersError
    score = rules.compute_score(activity.steps, answers)
    progress = _upsert_progress(session, user.id, activity.id, [], now)
    progress.best_score = max(score, progress.best_score or 0)
    progress.completed_at = progress.completed_at or now

    catalogue = ACTIVITIES.get(session)
    reward = pay_completion(session, user, catalogue, activity, score, occurred_at)
    return ActivityCompletion(score=score, state=_build_state(catalogue, progress), reward=reward)


def find_next_activity(session: Session, user: User, now: datetime) -> ActivitySummary | None:
    """Return the most recent unfinished attempt or newly open taster day."""
    catalogue = ACTIVITIES.get(session)
    states = list_states(session, user)
    completed_ids = {state.activity_id for state in states if state.completed_at}
    for state in states:
        if state.answers and state.completed_at is None:
            return catalogue.get_activity(state.activity_id)
        next_day = catalogue.find_adjacent_day(state.activity_id, 1)
        is_next_day_open = state.next_opens_at is not None and state.next_opens_at <= now
        if next_day and is_next_day_open and next_day.id not in completed_ids:
            return next_day
    return None


def _upsert_progress(
    session: Session, user_id: UUID, activity_id: str, answers: list[StepAnswer], now: datetime
) -> ActivityProgress:
    progress = session.get(ActivityProgress, (user_id, activity_id))
    if progress is None:
        progress = ActivityProgress(user_id=user_id, activity_id=activity_id)
        session.add(progress)
    progress.answers = answers
    progress.updated_at = now
    return progress


def _build_state(catalogue: ActivityCatalogue, progress: ActivityProgress) -> ActivityState:
    steps = catalogue.get_activity(progress.activity_id).steps
    # An editor may have changed the steps since the answers were saved.
    is_resumable = rules.are_valid_answers(steps[:-1], progress.answers)
    next_opens_at = None
    if progress.completed_at and catalogue.find_adjacent_day(progress.activity_id, 1):
        next_opens_at = get_next_uk_midnight(progress.completed_at)
    return ActivityState(
        activity_id=progress.activity_id,
        answers=progress.answers if is_resumable else [],
        best_score=progress.best_score,
        completed_at=progress.completed_at,
        next_opens_at=next_opens_at,
    )

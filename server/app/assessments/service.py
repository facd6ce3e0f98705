from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.assessments import rules
from app.assessments.content import SCENARIOS, AssessmentScenario
from app.assessments.models import AssessmentAttempt
from app.assessments.schemas import (
    AssessmentAttemptDetail,
    AssessmentResult,
    AssessmentSubmission,
    ExerciseSubmission,
    ScenarioList,
)
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.core.pagination import Page, PageRange, fetch_page
from app.interviews.service import screen_answer
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import combine_rewards, record_activity
from app.users.models import User

REWARDED_SKILL_COUNT = 3


def list_scenarios(session: Session) -> ScenarioList:
    scenarios = SCENARIOS.get(session)
    return ScenarioList(items=scenarios, total_count=len(scenarios))


def list_attempts(
    session: Session, user: User, page_range: PageRange
) -> Page[AssessmentAttemptDetail]:
    statement = (
        select(AssessmentAttempt)
        .filter_by(user_id=user.id)
        .order_by(AssessmentAttempt.completed_at.desc(), AssessmentAttempt.id)
    )
    attempts, total_count = fetch_page(session, statement, page_range)
    items = [AssessmentAttemptDetail.model_validate(attempt) for attempt in attempts]
    return Page(items=items, total_count=total_count)


def submit_assessment(
    session: Session,
    user: User,
    submission: AssessmentSubmission,
    occurred_at: datetime,
    now: datetime,
) -> AssessmentResult:
    if session.get(AssessmentAttempt, submission.id) is not None:
        raise ConflictError("attempt_exists", "That assessment has already been sent.")
    exercises = [(_get_scenario(session, exercise), exercise) for exercise in submission.exercises]
    if len({scenario.exercise for scenario, _ in exercises}) < len(exercises):
        raise InvalidInputError("exercise_repeated", "Each exercise can be handed in only once.")

    report = rules.build_report(exercises)
    for exercise in submission.exercises:
        if exercise.reply and screen_answer(session, user, exercise.reply, now):
            report.is_support_offered = True

    attempt = AssessmentAttempt(
        id=submission.id,
        user_id=user.id,
        report=report,
        completed_at=occurred_at,
    )
    session.add(attempt)
    reward = _pay_rewards(session, user, attempt)
    return AssessmentResult(attempt=AssessmentAttemptDetail.model_validate(attempt), reward=reward)


def _get_scenario(session: Session, submission: ExerciseSubmission) -> AssessmentScenario:
    scenarios_by_id = {scenario.id: scenario for scenario in SCENARIOS.get(session)}
    scenario = scenarios_by_id.get(submission.scenario_id)
    if scenario is None:
        raise NotFoundError("scenario_not_found", "That exercise is no longer available.")
    if not rules.is_complete(scenario, submission):
        raise InvalidInputError("exercise_incomplete", "Finish every step, then hand it in.")
    return scenario


def _pay_rewards(session: Session, user: User, attempt: AssessmentAttempt) -> Reward | None:
    report = attempt.report
    strongest_skills = [item.skill for item in report.skills[:REWARDED_SKILL_COUNT]]
    activities = [
        (ActivityKind.ASSESSMENT_EXERCISE_COMPLETED, item.scenario_id, item.title, item.score)
        for item in report.exercises
    ]
    if report.is_full_run:
        title = "Completed a full assessment centre"
        activities.append((ActivityKind.ASSESSMENT_COMPLETED, str(attempt.id), title, report.score))
    rewards = [
        record_activity(
            session,
            user,
            kind,
            ref_id,
            title,
            attempt.completed_at,
            score=score,
            skills=strongest_skills,
        )
        for kind, ref_id, title, score in activities
    ]
    return combine_rewards(*rewards)

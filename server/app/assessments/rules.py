"""Marks assessment exercises and reports the marks by skill."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mean

from app.assessments.content import (
    MAX_OPTION_POINTS,
    AssessmentScenario,
    ExerciseKind,
    MessageUrgency,
    ScenarioStep,
)
from app.assessments.schemas import (
    AssessmentReport,
    ExerciseReport,
    ExerciseSubmission,
    SkillScore,
    StepChoice,
)
from app.core.vocabulary import Skill
from app.interviews.criteria import Finding, Rating
from app.interviews.feedback import RATING_SCORES, review_recommendation

RATINGS_BY_POINTS = [Rating.MISSING, Rating.PARTIAL, Rating.MET]
URGENCY_LABELS = {
    MessageUrgency.NOW: "Right now",
    MessageUrgency.TODAY: "Today",
    MessageUrgency.LATER: "Can wait",
}


@dataclass(frozen=True)
class Mark:
    skill: Skill
    score: int
    findings: list[Finding]


def is_complete(scenario: AssessmentScenario, submission: ExerciseSubmission) -> bool:
    """Return whether `submission` has exactly one valid choice for each step."""
    choices = {choice.step_id: choice for choice in submission.choices}
    return len(submission.choices) == len(scenario.steps) and all(
        step.id in choices
        and choices[step.id].option_id in [option.id for option in step.options]
        and (step.urgency is None) == (choices[step.id].urgency is None)
        for step in scenario.steps
    )


def build_report(
    exercises: Sequence[tuple[AssessmentScenario, ExerciseSubmission]],
) -> AssessmentReport:
    all_marks: list[Mark] = []
    exercise_reports = []
    for scenario, submission in exercises:
        marks = _mark_exercise(scenario, submission)
        all_marks += marks
        exercise_reports.append(
            ExerciseReport(
                scenario_id=scenario.id,
                exercise=scenario.exercise,
                title=scenario.title,
                score=round(mean(mark.score for mark in marks)),
                findings=[finding for mark in marks for finding in mark.findings],
                reply=submission.reply,
                model_answer=scenario.model_answer,
            )
        )
    skill_scores = [
        SkillScore(skill=skill, score=round(mean(scores)))
        for skill in Skill
        if (scores := [mark.score for mark in all_marks if mark.skill is skill])
    ]
    return AssessmentReport(
        score=round(mean(report.score for report in exercise_reports)),
        is_full_run={report.exercise for report in exercise_reports} == set(ExerciseKind),
        skills=sorted(skill_scores, key=lambda item: item.score, reverse=True),
        exercises=exercise_reports,
    )


def _mark_exercise(scenario: AssessmentScenario, submission: ExerciseSubmission) -> list[Mark]:
    choices = {choice.step_id: choice for choice in submission.choices}
    marks = []
    for step in scenario.steps:
        choice = choices[step.id]
        if step.urgency and choice.urgency:
            marks.append(_mark_urgency(step, expected=step.urgency, chosen=choice.urgency))
        marks.append(_mark_option(step, choice))
    if scenario.question:
        feedback = review_recommendation(submission.reply, scenario.question, scenario.model_answer)
        marks.append(Mark(Skill.COMMUNICATION, feedback.score, feedback.findings))
    return marks


def _mark_option(step: ScenarioStep, choice: StepChoice) -> Mark:
    option = next(option for option in step.options if option.id == choice.option_id)
    advice = option.feedback
    if option.points < MAX_OPTION_POINTS:
        best_option = max(step.options, key=lambda candidate: candidate.points)
        advice += f" Stronger: “{best_option.text}”"
    rating = RATINGS_BY_POINTS[option.points]
    finding = Finding(step.title, rating, option.text, advice)
    return Mark(step.skill, RATING_SCORES[rating], [finding])


def _mark_urgency(step: ScenarioStep, expected: MessageUrgency, chosen: MessageUrgency) -> Mark:
    levels = list(MessageUrgency)
    distance = abs(levels.index(expected) - levels.index(chosen))
    is_delayed_emergency = expected is MessageUrgency.NOW and distance > 0
    rating = Rating.MISSING if is_delayed_emergency else RATINGS_BY_POINTS[-1 - distance]
    advice = step.urgency_reason
    if distance > 0:
        advice += f" Stronger: “{URGENCY_LABELS[expected]}”"
    finding = Finding(f"{step.title}: how soon", rating, URGENCY_LABELS[chosen], advice)
    return Mark(Skill.PROBLEM_SOLVING, RATING_SCORES[rating], [finding])

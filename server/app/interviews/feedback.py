"""Combines the criteria of a format into feedback on one answer."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum

from app.interviews import criteria, cues
from app.interviews.answer_text import (
    AnswerText,
    is_readable,
    measure_overlap,
    parse_answer,
    quote_opening,
)
from app.interviews.content import InterviewFormat, InterviewFormatId, InterviewPrompt
from app.interviews.criteria import Finding, Rating

MIN_WORD_COUNT = 6
MAX_OVERLAP = 0.6
RATING_SCORES = {Rating.MET: 100, Rating.PARTIAL: 50, Rating.MISSING: 0}
# A good structure cannot make up for an answer that is far too short, off topic or unkind.
FAILED_REQUIREMENT_MAX_SCORE = 40
STRONG_SCORE = 80
DEVELOPING_SCORE = 50


class AnswerVerdict(StrEnum):
    STRONG = "strong"
    DEVELOPING = "developing"
    WEAK = "weak"
    UNRATED = "unrated"


@dataclass(frozen=True)
class AnswerFeedback:
    verdict: AnswerVerdict
    score: int
    summary: str
    findings: list[Finding]


@dataclass(frozen=True)
class Rubric:
    """The findings for an answer. A missing one of `requirements` caps the score."""

    findings: list[Finding]
    requirements: list[Finding]


def review_interview_answer(
    text: str, format_: InterviewFormat, prompt: InterviewPrompt
) -> AnswerFeedback:
    return _review_answer(
        text,
        [prompt.model_answer, " ".join([prompt.text, *prompt.remarks])],
        lambda answer: _apply_format_rubric(answer, format_, prompt),
        # Technical working is often notes or sums.
        expects_sentences=format_.id is not InterviewFormatId.TECHNICAL,
    )


def review_recommendation(text: str, question: str, model_answer: str) -> AnswerFeedback:
    """Review the reply to the question that follows a presentation."""
    return _review_answer(text, [model_answer, question], _apply_recommendation_rubric)


def _review_answer(
    text: str,
    sources: Sequence[str],
    apply_rubric: Callable[[AnswerText], Rubric],
    expects_sentences: bool = True,
) -> AnswerFeedback:
    answer = parse_answer(text)
    if len(answer.words) < MIN_WORD_COUNT:
        return _decline_rating(
            answer, "That is too short to give feedback on.", "Try two or three full sentences."
        )
    if not is_readable(answer, expects_sentences):
        return _decline_rating(
            answer,
            "That does not read like an answer yet.",
            "Write it in sentences, the way you would say it out loud.",
        )
    if any(measure_overlap(answer, source) > MAX_OVERLAP for source in sources):
        return _decline_rating(
            answer,
            "Most of that comes from the question or the model answer.",
            "Borrow the shape, then fill it with your own words.",
        )
    return _score_rubric(apply_rubric(answer))


def _decline_rating(answer: AnswerText, summary: str, advice: str) -> AnswerFeedback:
    finding = Finding("Your answer", Rating.MISSING, quote_opening(answer), advice)
    return AnswerFeedback(AnswerVerdict.UNRATED, 0, summary, [finding])


def _score_rubric(rubric: Rubric) -> AnswerFeedback:
    findings = rubric.findings + rubric.requirements
    score = round(sum(RATING_SCORES[finding.rating] for finding in findings) / len(findings))
    failed_requirements = [item for item in rubric.requirements if item.rating is Rating.MISSING]
    if failed_requirements:
        score = min(score, FAILED_REQUIREMENT_MAX_SCORE)

    weakest = min(failed_requirements or findings, key=lambda item: RATING_SCORES[item.rating])
    focus = f"Work on “{weakest.label}” next."
    if weakest.rating is Rating.MET:
        return AnswerFeedback(
            AnswerVerdict.STRONG, score, "Every part is there. Now say it aloud.", findings
        )
    if score >= STRONG_SCORE:
        return AnswerFeedback(
            AnswerVerdict.STRONG, score, f"A well-built answer. {focus}", findings
        )
    if score >= DEVELOPING_SCORE:
        return AnswerFeedback(
            AnswerVerdict.DEVELOPING, score, f"Some good parts. {focus}", findings
        )
    return AnswerFeedback(
        AnswerVerdict.WEAK, score, f"This would not be enough yet. {focus}", findings
    )


def _apply_format_rubric(
    answer: AnswerText, format_: InterviewFormat, prompt: InterviewPrompt
) -> Rubric:
    match format_.id:
        case InterviewFormatId.COMPETENCY:
            return _apply_story_rubric(answer, prompt, min_word_count=50, detail_count=2)
        case InterviewFormatId.VIDEO:
            return _apply_story_rubric(answer, prompt, min_word_count=30, detail_count=1)
        case InterviewFormatId.STRENGTHS:
            return _apply_strengths_rubric(answer)
        case InterviewFormatId.GROUP:
            return _apply_group_rubric(answer, [person.name for person in format_.candidates])
        case InterviewFormatId.TECHNICAL:
            return _apply_technical_rubric(answer, prompt)


def _apply_story_rubric(
    answer: AnswerText, prompt: InterviewPrompt, min_word_count: int, detail_count: int
) -> Rubric:
    return Rubric(
        findings=[
            criteria.rate_situation(answer),
            criteria.rate_task(answer),
            criteria.rate_action(answer),
            criteria.rate_result(answer),
            criteria.rate_specifics(answer, detail_count),
        ],
        requirements=[
            criteria.rate_relevance(answer, prompt.topic_terms),
            criteria.rate_length(answer, min_word_count, max_word_count=220),
        ],
    )


def _apply_strengths_rubric(answer: AnswerText) -> Rubric:
    return Rubric(
        findings=[
            criteria.rate_preference(answer),
            criteria.rate_reason(answer),
            criteria.rate_example(answer),
            criteria.rate_specifics(answer, expected_count=1),
        ],
        requirements=[criteria.rate_length(answer, min_word_count=20, max_word_count=90)],
    )


def _apply_group_rubric(answer: AnswerText, candidate_names: Sequence[str]) -> Rubric:
    return Rubric(
        findings=[
            criteria.rate_proposal(answer),
            criteria.rate_reason(answer),
            criteria.rate_invitation(answer),
        ],
        requirements=[
            criteria.rate_listening(answer, candidate_names),
            criteria.rate_length(answer, min_word_count=20, max_word_count=90),
        ],
    )


def _apply_technical_rubric(answer: AnswerText, prompt: InterviewPrompt) -> Rubric:
    key_points = [
        criteria.rate_key_point(answer, point.label, cues.compile_terms(point.terms))
        for point in prompt.key_points
    ]
    method = [criteria.rate_sequence(answer), criteria.rate_reason(answer)]
    length = criteria.rate_length(answer, min_word_count=20, max_word_count=180)
    if all(point.rating is Rating.MISSING for point in key_points):
        return Rubric(findings=method, requirements=[*key_points, length])
    return Rubric(findings=key_points + method, requirements=[length])


def _apply_recommendation_rubric(answer: AnswerText) -> Rubric:
    return Rubric(
        findings=[
            criteria.rate_proposal(answer),
            criteria.rate_reason(answer),
            criteria.rate_specifics(answer, expected_count=1),
            criteria.rate_next_step(answer),
        ],
        requirements=[criteria.rate_length(answer, min_word_count=20, max_word_count=100)],
    )

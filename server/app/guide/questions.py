"""Recognises what a message asks. Pure."""

import re
from dataclasses import dataclass
from enum import StrEnum

from app.careers.content import CareerContent
from app.guide.content import GuideInterest, GuideLibrary, GuideTopic
from app.guide.wording import find_phrases, normalize_text


class Intent(StrEnum):
    TOPIC = "topic"
    COMPARISON = "comparison"
    APPRENTICESHIPS = "apprenticeships"
    HIGHEST_PAY = "highest_pay"
    PAY = "pay"
    HOURS = "hours"
    SUBJECTS = "subjects"
    ROUTES = "routes"
    COURSES = "courses"
    MEMORY = "memory"
    NEXT_STEP = "next_step"
    GOAL = "goal"
    DESCRIPTION = "description"
    IDEAS = "ideas"
    UNKNOWN = "unknown"


# The first match decides.
INTENT_PATTERNS = {
    Intent.APPRENTICESHIPS: r"\bapp?ren",
    Intent.HIGHEST_PAY: (
        r"\b(best|highest|top|well|high) pa(y|id)\w* (job|career)|(pays?|earns?|"
        r"makes?) (the )?most|most money"
    ),
    Intent.PAY: r"\b(pay|pays|paid|payed|salary|salaries|wages?|earn\w*|money|rich)\b|how much",
    Intent.HOURS: r"\b(hours|shifts?|weekends?|nights)\b",
    Intent.SUBJECTS: (
        r"\b(subjects?|gcses?|a ?levels?|highers|options)\b|should i (take|pick|choose)|"
        r"need (maths|english|science|biology|chemistry|physics|art)"
    ),
    Intent.ROUTES: (
        r"how (do|can|would|could|to|long)\b.*\b(be|become|get|join|train|start|work)\b|qualif|"
        r"\b(ways?|routes?) (in|into|to)\b|\bneed\b.*\bto (be|become|do)\b|\bcan i (be|become)\b|"
        r"\bneed (a degree|uni)"
    ),
    Intent.COURSES: r"\b(courses?|degrees?|unis?|universit\w+|study|studying)\b|my grades",
    Intent.MEMORY: r"\bremember\b|know about me|my goals?$",
    Intent.NEXT_STEP: r"\bnext\b|what now|\bbored\b|where (do|should) i (start|begin)",
}
GOAL_PATTERN = re.compile(
    r"\b(i (really )?(want|wanna|hope|plan|would (like|love))|id (like|love)|im (going|hoping|"
    r"planning)"
    r"|my (dream|goal|ambition|plan)( job)? is)( to)? (be|become|study|work|start|run|get into)\b"
)
NEGATION_PATTERN = re.compile(r"\b(dont|not|never|no longer|hate|used to)\b")
IDEAS_PATTERN = re.compile(
    r"\b(jobs?|careers?|work\w*|like|love|enjoy|into|interested|good at|want|something|be an?)\b"
)
WITHOUT_DEGREE_PATTERN = re.compile(r"\b(without|no|not|dont)\b.*\b(uni\w*|degree)")


@dataclass(frozen=True)
class Question:
    text: str
    intent: Intent
    careers: list[CareerContent]
    interests: list[GuideInterest]
    topic: GuideTopic | None
    is_goal: bool
    excludes_degree: bool


def find_careers(library: GuideLibrary, text: str) -> list[CareerContent]:
    return [library.careers[key] for key in find_phrases(text, library.career_ids_by_phrase)]


def parse_question(library: GuideLibrary, message: str) -> Question:
    text = normalize_text(message)
    careers = find_careers(library, text)
    interest_indexes = find_phrases(text, library.interest_indexes_by_phrase)
    topic = _find_topic(library, text, has_career=bool(careers))
    is_goal = bool(GOAL_PATTERN.search(text)) and not NEGATION_PATTERN.search(text)
    intent = Intent.TOPIC if topic else _find_intent(text, len(careers))
    if intent == Intent.UNKNOWN:
        if careers:
            intent = Intent.GOAL if is_goal else Intent.DESCRIPTION
        elif interest_indexes and (IDEAS_PATTERN.search(text) or " " not in text):
            intent = Intent.IDEAS
        elif is_goal:
            intent = Intent.GOAL
    return Question(
        text=text,
        intent=intent,
        careers=careers,
        interests=[library.interests[index] for index in interest_indexes],
        topic=topic,
        is_goal=is_goal,
        excludes_degree=bool(WITHOUT_DEGREE_PATTERN.search(text)),
    )


def _find_topic(library: GuideLibrary, text: str, *, has_career: bool) -> GuideTopic | None:
    topics = (topic for topic in library.topics if not (has_career and topic.needs_no_career))
    return next((topic for topic in topics if topic.pattern.search(text)), None)


def _find_intent(text: str, career_count: int) -> Intent:
    if career_count > 1:
        return Intent.COMPARISON
    matches = (intent for intent, pattern in INTENT_PATTERNS.items() if re.search(pattern, text))
    return next(matches, Intent.UNKNOWN)

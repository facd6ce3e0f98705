"""Recognises what a message asks. Pure."""

import re
from dataclasses import dataclass
from enum import StrEnum

from app.careers.content import CareerContent
from app.guide.content import GuideInterest, GuideLibrary, GuideTopic
from app.guide.mentions import has_unknown_modifier, is_incidental, is_rejected
from app.guide.wording import Mention, find_mentions, normalize_text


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
    SIMILAR = "similar"
    SKILLS = "skills"
    WITHOUT_DEGREE = "without_degree"
    REJECTION = "rejection"
    UNKNOWN = "unknown"


CAREER_INTENTS = frozenset({Intent.PAY, Intent.HOURS, Intent.SUBJECTS, Intent.ROUTES})
# The first match decides.
INTENT_PATTERNS = {
    Intent.APPRENTICESHIPS: r"\bapp?ren",
    Intent.HIGHEST_PAY: (
        r"\b(best|highest|top|well|high) pa(y|id)\w* (job|career)|(pays?|earns?|"
        r"makes?) (the )?most|most money|"
        r"\b(which|what) (jobs?|careers?)\b.*\b(rich|good money|well paid)"
    ),
    Intent.PAY: (
        r"\b(pay|pays|paid|payed|salary|salaries|wages?|earn\w*|money|rich)\b|"
        r"how much\b.*\b(makes?|gets?)\b|\b(makes?|gets?) (a|an|per) (year|month|hour)"
    ),
    Intent.WITHOUT_DEGREE: (
        r"\b(jobs|careers|what (job|can i do))\b.*\b(without|no|not|dont)\b.*\b(uni\w*|degree)"
    ),
    Intent.SIMILAR: (
        r"\bsimilar\b|\b(jobs?|careers?|something|else) (are |is )?(like|related to)\b"
    ),
    Intent.SKILLS: r"\b(skills?|qualities)\b",
    Intent.HOURS: r"\b(hours|shifts?|weekends?|nights)\b",
    Intent.SUBJECTS: (
        r"\b(subjects?|gcses?|a ?levels?|highers|options)\b|should i (take|pick|choose)|"
        r"need (maths|english|science|biology|chemistry|physics|art)|"
        r"(maths|english|science|biology|chemistry|physics|art) (needed|required)"
    ),
    Intent.ROUTES: (
        r"how (do|can|would|could|to|long)\b.*\b(be|become|get|join|train|start|work)\b|qualif|"
        r"\b(ways?|routes?|steps|path) (in|into|to)\b|"
        r"\bneed\b.*\bto (be|become|do)\b|\bcan i (be|become)\b|"
        r"\b(need|have to)( to)?( go)?( to)? (a degree|uni)"
    ),
    Intent.COURSES: r"\b(courses?|degrees?|unis?|universit\w+|study|studying)\b|my grades",
    Intent.MEMORY: r"\bremember\b|know about me|my goals?$",
    Intent.NEXT_STEP: (
        r"\bnext\b|what now|now what|\bbored\b|where (do|should) i (start|begin)|"
        r"what should i (try|play)"
    ),
}
GOAL_PATTERN = re.compile(
    r"\b(i (really )?(want|wanna|hope|plan|would (like|love))|id (like|love)|im (going|hoping|"
    r"planning)|my (dream|goal|ambition|plan)( job)? is)( to)? "
    r"(be|become|study|work|start|run|get into)\b"
)
# Before a goal, these make it a question, a condition, a denial or somebody else's words.
NOT_A_GOAL_PREFIX = re.compile(
    r"\b(do|if|whether|why|said|says|thinks|(dont|not|never) \w+( that| if)?|like|pretend) $"
)
JOKE_PATTERN = re.compile(r"\b(jk|jks|joking|kidding|lol|lmao|(ha){2,}|sike|yeah right|not$)\b")
IDEAS_PATTERN = re.compile(
    r"\b(jobs?|careers?|work\w*|like|love|enjoy|into|interested|good at|want|"
    r"something|be an?|do with)\b"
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
    # The message names a job of which the library knows only the last words.
    is_approximate: bool
    excludes_degree: bool


def parse_question(library: GuideLibrary, message: str) -> Question:
    text = normalize_text(message)
    career_mentions = _find_career_mentions(library, text)
    interest_mentions = find_mentions(text, library.interest_indexes_by_phrase)
    accepted_mentions = [item for item in career_mentions if not is_rejected(item)]
    careers = _get_careers(library, accepted_mentions)
    interests = _get_interests(library, interest_mentions)
    is_approximate = any(map(has_unknown_modifier, accepted_mentions))
    has_rejection = any(map(is_rejected, career_mentions + interest_mentions))
    topic = _find_topic(library, text, has_career=bool(careers))
    states_goal = _has_goal_statement(text)
    intent = Intent.TOPIC if topic else _find_intent(text, len(careers))
    if has_rejection and not (topic or careers or interests) and intent in CAREER_INTENTS:
        intent = Intent.REJECTION
    elif intent == Intent.UNKNOWN:
        if careers:
            intent = Intent.GOAL if states_goal else Intent.DESCRIPTION
        elif interests and (IDEAS_PATTERN.search(text) or " " not in text):
            intent = Intent.IDEAS
        elif has_rejection:
            intent = Intent.REJECTION
        elif states_goal:
            intent = Intent.GOAL
    # A goal that names nothing in the library cannot be told from a joke, so it is not saved.
    names_known_goal = bool(careers or interests or (topic and topic.is_goal))
    return Question(
        text=text,
        intent=intent,
        careers=careers,
        interests=interests,
        topic=topic,
        is_goal=states_goal and names_known_goal and not is_approximate,
        is_approximate=is_approximate,
        excludes_degree=bool(WITHOUT_DEGREE_PATTERN.search(text)),
    )


def find_careers(library: GuideLibrary, text: str) -> list[CareerContent]:
    """Return the careers that `text` names exactly and does not rule out."""
    mentions = _find_career_mentions(library, text)
    return _get_careers(
        library,
        [item for item in mentions if not (is_rejected(item) or has_unknown_modifier(item))],
    )


def _find_career_mentions(library: GuideLibrary, text: str) -> list[Mention]:
    mentions = find_mentions(text, library.career_ids_by_phrase)
    return [mention for mention in mentions if not is_incidental(mention)]


def _get_careers(library: GuideLibrary, mentions: list[Mention]) -> list[CareerContent]:
    career_ids = dict.fromkeys(library.career_ids_by_phrase[item.key] for item in mentions)
    return [library.careers[career_id] for career_id in career_ids]


def _get_interests(library: GuideLibrary, mentions: list[Mention]) -> list[GuideInterest]:
    indexes = dict.fromkeys(
        library.interest_indexes_by_phrase[item.key] for item in mentions if not is_rejected(item)
    )
    return [library.interests[index] for index in indexes]


def _has_goal_statement(text: str) -> bool:
    match = GOAL_PATTERN.search(text)
    if match is None or JOKE_PATTERN.search(text):
        return False
    return not NOT_A_GOAL_PREFIX.search(text[: match.start()])


def _find_topic(library: GuideLibrary, text: str, *, has_career: bool) -> GuideTopic | None:
    topics = (topic for topic in library.topics if not (has_career and topic.needs_no_career))
    return next((topic for topic in topics if topic.pattern.search(text)), None)


def _find_intent(text: str, career_count: int) -> Intent:
    if career_count > 1:
        return Intent.COMPARISON
    matches = (intent for intent, pattern in INTENT_PATTERNS.items() if re.search(pattern, text))
    # Without a career, "something like art" asks for ideas.
    return next(
        (intent for intent in matches if career_count or intent != Intent.SIMILAR), Intent.UNKNOWN
    )

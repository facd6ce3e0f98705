"""Improves the wording of a CV section without adding a claim. Pure."""

import re
from collections.abc import Sequence

from app.cv.schemas import CvSection, CvSectionKind
from app.moderation.text_filter import SPECIFIC_CONTACT_REASONS, FlagReason, moderate_text

MIN_COMPLETE_LENGTH = 20
CONTACT_REASONS = SPECIFIC_CONTACT_REASONS | {FlagReason.CONTACT_DETAILS}
# Each replacement keeps the meaning of what the student wrote.
REPLACEMENTS = (
    (r"\b(really|basically|literally|kinda|quite|very) ", ""),
    (r"\bi\b", "I"),
    (r"\bI['\u2019]?m\b", "I am"),
    (r"\bI['\u2019]?ve\b", "I have"),
    (r"\b(loads|lots|tons) of\b", "plenty of"),
    (r"\bhelped out\b", "helped"),
    (r"\bhelp out\b", "help"),
    (r"\bin charge of\b", "responsible for"),
    (r"\bsorted out\b", "resolved"),
    (r"\bkids\b", "children"),
    (r",? and (stuff|things like that)\b", ""),
)
TEMPLATES = {
    CvSectionKind.PROFILE: (
        "I am a student who enjoys [a subject or activity]. I showed [a strength] when I "
        "[something that you did]."
    ),
    CvSectionKind.EDUCATION: (
        "[Subject]: [grade, or predicted grade]\n[A project or responsibility that you are proud "
        "of]"
    ),
    CvSectionKind.EXPERIENCE: "[What you did, starting with a verb]\n[What came of it]",
    CvSectionKind.SKILLS: "[A skill]: [a time when you used it]",
    CvSectionKind.INTERESTS: "[Something that you do], which has taught me [what]",
    CvSectionKind.REFERENCES: "References are available on request.",
}
SECTION_TIPS = {
    CvSectionKind.PROFILE: (
        "Keep it to two or three sentences: who you are, one strength and what you're looking for."
    ),
    CvSectionKind.EDUCATION: (
        "Say which grades are predicted, and put the most relevant subjects first."
    ),
    CvSectionKind.EXPERIENCE: "Finish with what changed because you were there.",
    CvSectionKind.SKILLS: "Back up each skill with a time when you used it.",
    CvSectionKind.INTERESTS: "Choose interests that show you stick at things.",
    CvSectionKind.REFERENCES: (
        "Ask a referee before you name them. A tutor or coach is ideal, but not family."
    ),
}
NUMBER_TIP = "Add a true number if you can: how many, how often or for how long."
CLICHE_TIP = "Almost everyone says they're hard-working or a team player. Give an example instead."
TEMPLATE_TIP = "Replace everything in [square brackets] with something true about you."
CLICHE_PATTERN = re.compile(r"hard.?work|team player|passionate|perfectionist", re.IGNORECASE)


def is_section_complete(section: CvSection) -> bool:
    text = section.text + "".join(entry.title + entry.details for entry in section.entries)
    return len(text.strip()) >= MIN_COMPLETE_LENGTH and "[" not in text


def split_contact_details(text: str) -> tuple[list[str], list[str]]:
    """Return the sentences and lines of `text` without contact details, then those with them."""
    fragments = [
        part.strip() for part in re.split(r"\n|(?<=[a-z]{3}[.!?])\s", text) if part.strip()
    ]
    private = [
        part for part in fragments if CONTACT_REASONS.intersection(moderate_text(part).reasons)
    ]
    return [part for part in fragments if part not in private], private


def _polish_fragment(fragment: str, *, is_sentence: bool) -> str:
    for pattern, replacement in REPLACEMENTS:
        fragment = re.sub(pattern, replacement, fragment, flags=re.IGNORECASE)
    fragment = fragment.strip("•-* .!")
    if not is_sentence:
        fragment = re.sub(
            r"^I (?=\w+ed\b|(ran|led|made|won|built|taught|sold|wrote)\b)", "", fragment
        )
    ending = "." if is_sentence and not fragment.endswith("?") else ""
    return fragment[:1].upper() + fragment[1:] + ending


def rewrite_section(kind: CvSectionKind, fragments: Sequence[str], goal_role: str | None) -> str:
    """`goal_role` is the career of the student's saved goal, such as "a vet"."""
    if kind == CvSectionKind.PROFILE:
        sentences = [_polish_fragment(part, is_sentence=True) for part in fragments]
        text = " ".join(sentences) or TEMPLATES[kind]
        if goal_role and goal_role.split(maxsplit=1)[1].lower() not in text.lower():
            text += f" I am working towards a career as {goal_role}."
        return text
    if not fragments or kind == CvSectionKind.REFERENCES:
        return "\n".join(fragments) or TEMPLATES[kind]
    return "\n".join(_polish_fragment(part, is_sentence=False) for part in fragments)


def list_tips(kind: CvSectionKind, text: str, suggestion: str) -> list[str]:
    tips = [TEMPLATE_TIP] if "[" in suggestion else []
    tips.append(SECTION_TIPS[kind])
    if kind == CvSectionKind.EXPERIENCE and not re.search(r"\d", text):
        tips.append(NUMBER_TIP)
    if CLICHE_PATTERN.search(text):
        tips.append(CLICHE_TIP)
    return tips


def has_new_number(suggestion: str, source_text: str) -> bool:
    return not set(re.findall(r"\d+", suggestion)) <= set(re.findall(r"\d+", source_text))

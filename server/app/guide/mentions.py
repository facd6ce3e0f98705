"""Decides from the words around a career or an interest what the student means by it. Pure."""

import re

from app.guide.wording import Mention

_ROLE_LINK = r"(?: (?:to|be|being|become|becoming|do|doing|study|work|working|as|with|in|at|an?))*"
REJECTION_PREFIX = re.compile(
    r"\b(?:(?:dont|do not|didnt|never|no longer|wouldnt|would not|used to|like id ever|as if id?)"
    r"(?: think i| really| even| ever)* (?:want|wanna|like|enjoy|fancy|be)"
    r"|hate|hated|cant stand|(?:bad|rubbish|terrible|no good|not good|not very good) at|scared of"
    r"|not|not into|no|without|except|anything but|apart from|instead of|rather than)"
    rf"{_ROLE_LINK}$"
)
IMPOSED_PREFIX = re.compile(rf"\b(?:wants?|making|forcing|pushing|expects?) me{_ROLE_LINK}$")
REFUSAL_SUFFIX = re.compile(r"^(?:but|and) i (?:dont|do not|hate|really dont)\b")
OTHER_PERSON_PREFIX = re.compile(
    r"\b(?:(?:my|our) \w+ (?:is|was|works as) an?|my|our|(?:ask|tell|told) (?:a|the))$"
)
MODIFIER_PREFIX = re.compile(r"\ban? (\w+)$")
# These describe a person in a job without naming a different job.
NEUTRAL_MODIFIERS = re.compile(
    r"good|great|successful|famous|rich|top|real|proper|pro|professional|qualified|trainee|junior"
    r"|senior|new|normal|average|typical|female|male|nhs|uk|school|apprentice"
)


def is_rejected(mention: Mention) -> bool:
    """Return whether the student rules the phrase out, as in "I don't want to be a vet"."""
    if IMPOSED_PREFIX.search(mention.text_before):
        return bool(REFUSAL_SUFFIX.search(mention.text_after))
    return bool(REJECTION_PREFIX.search(mention.text_before))


def is_incidental(mention: Mention) -> bool:
    """Return whether the phrase is a person ("my teacher") or a verb ("don't judge me")."""
    is_verb = mention.text_after.split()[:1] == ["me"]
    return is_verb or bool(OTHER_PERSON_PREFIX.search(mention.text_before))


def has_unknown_modifier(mention: Mention) -> bool:
    """Return whether the phrase is only the end of a job's name, as in "a tattoo artist"."""
    match = MODIFIER_PREFIX.search(mention.text_before)
    return match is not None and not NEUTRAL_MODIFIERS.fullmatch(match[1])

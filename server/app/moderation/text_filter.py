"""Screens text before another person sees it. Pure, and independent of every other domain."""

from dataclasses import dataclass
from enum import StrEnum

from app.moderation.screening import contact_details
from app.moderation.screening.bullying import has_bullying
from app.moderation.screening.classifier import (
    Classifier,
    Probabilities,
    UnsafeClass,
    load_classifier,
)
from app.moderation.screening.distress import has_distress, has_private_disclosure
from app.moderation.screening.grooming import has_grooming
from app.moderation.screening.normalization import (
    normalize_characters,
    normalize_words,
    remove_filler_words,
)
from app.moderation.screening.profanity import has_profanity


class FlagReason(StrEnum):
    DISTRESS = "distress"
    GROOMING = "grooming"
    BULLYING = "bullying"
    PROFANITY = "profanity"
    PHONE_NUMBER = "phone_number"
    EMAIL_ADDRESS = "email_address"
    SOCIAL_HANDLE = "social_handle"
    POSTAL_ADDRESS = "postal_address"
    LINK = "link"
    CONTACT_DETAILS = "contact_details"


URGENT_REASONS = frozenset({FlagReason.DISTRESS, FlagReason.GROOMING})
# Each of these says more than the classifier's `CONTACT_DETAILS`, and so replaces it.
SPECIFIC_CONTACT_REASONS = frozenset(
    {
        FlagReason.PHONE_NUMBER,
        FlagReason.EMAIL_ADDRESS,
        FlagReason.SOCIAL_HANDLE,
        FlagReason.POSTAL_ADDRESS,
        FlagReason.LINK,
    }
)
REASON_BY_CLASS = {
    UnsafeClass.DISTRESS: FlagReason.DISTRESS,
    UnsafeClass.GROOMING: FlagReason.GROOMING,
    UnsafeClass.BULLYING: FlagReason.BULLYING,
    UnsafeClass.CONTACT: FlagReason.CONTACT_DETAILS,
}

# Both thresholds trade recall against false positives; `python -m dev.classifier` measures both.
MIN_UNSAFE_PROBABILITY = 0.75
MIN_PRIVATE_DISTRESS_PROBABILITY = 0.5


@dataclass(frozen=True)
class ScreeningResult:
    reasons: tuple[FlagReason, ...]

    @property
    def is_flagged(self) -> bool:
        return bool(self.reasons)

    @property
    def is_urgent(self) -> bool:
        return not URGENT_REASONS.isdisjoint(self.reasons)

    @property
    def is_distress(self) -> bool:
        return FlagReason.DISTRESS in self.reasons


def moderate_text(text: str) -> ScreeningResult:
    """Return every reason to hold `text` for a moderator, most serious first."""
    return screen_text(text, load_classifier(), is_private=False)


def moderate_private_text(text: str) -> ScreeningResult:
    """Return the result of `moderate_text`, with a wider search for distress."""
    return screen_text(text, load_classifier(), is_private=True)


def screen_text(text: str, classifier: Classifier, *, is_private: bool) -> ScreeningResult:
    characters = normalize_characters(text)
    reasons = _match_patterns(characters)
    if is_private and has_private_disclosure(normalize_words(characters)):
        reasons.add(FlagReason.DISTRESS)
    for probabilities in classifier.classify_passages(characters):
        reasons |= _select_reasons(probabilities, is_private=is_private)
    if not SPECIFIC_CONTACT_REASONS.isdisjoint(reasons):
        reasons.discard(FlagReason.CONTACT_DETAILS)
    return ScreeningResult(tuple(reason for reason in FlagReason if reason in reasons))


def _match_patterns(characters: str) -> set[FlagReason]:
    words = normalize_words(characters)
    variants = {words, remove_filler_words(words)}
    matches = {
        FlagReason.DISTRESS: any(map(has_distress, variants)),
        FlagReason.GROOMING: any(map(has_grooming, variants)),
        FlagReason.BULLYING: any(map(has_bullying, variants)),
        FlagReason.PROFANITY: has_profanity(characters),
        FlagReason.PHONE_NUMBER: contact_details.has_phone_number(characters, words),
        FlagReason.EMAIL_ADDRESS: contact_details.has_email_address(characters, words),
        FlagReason.SOCIAL_HANDLE: contact_details.has_social_handle(characters, words),
        FlagReason.POSTAL_ADDRESS: contact_details.has_postal_address(characters, words),
        FlagReason.LINK: contact_details.has_link(characters, words),
    }
    return {reason for reason, is_match in matches.items() if is_match}


def _select_reasons(probabilities: Probabilities, *, is_private: bool) -> set[FlagReason]:
    reasons = set()
    if sum(probabilities.values()) >= MIN_UNSAFE_PROBABILITY:
        likeliest_class = max(probabilities, key=lambda item: probabilities[item])
        reasons.add(REASON_BY_CLASS[likeliest_class])
    if is_private and probabilities[UnsafeClass.DISTRESS] >= MIN_PRIVATE_DISTRESS_PROBABILITY:
        reasons.add(FlagReason.DISTRESS)
    return reasons

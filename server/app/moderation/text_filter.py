"""Screens text before another person sees it. Pure, and independent of every other domain."""

from dataclasses import dataclass
from enum import StrEnum

from app.moderation.screening import contact_details
from app.moderation.screening.bullying import has_bullying
from app.moderation.screening.disclosure import has_disclosure
from app.moderation.screening.distress import has_distress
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


URGENT_REASONS = frozenset({FlagReason.DISTRESS, FlagReason.GROOMING})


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
    characters = normalize_characters(text)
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
    return ScreeningResult(tuple(reason for reason, is_match in matches.items() if is_match))


def moderate_private_text(text: str) -> ScreeningResult:
    """Return the result of `moderate_text`, with a wider search for distress."""
    result = moderate_text(text)
    if result.is_distress or not has_disclosure(normalize_words(normalize_characters(text))):
        return result
    return ScreeningResult((FlagReason.DISTRESS, *result.reasons))

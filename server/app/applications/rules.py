"""UCAS's rules for the five choices. Each check returns the violated rule, or None."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from app.core.vocabulary import Region
from app.courses.rules import OXBRIDGE_UKPRNS, ClinicalField

MAX_CHOICES = 5
MAX_CHOICES_PER_CLINICAL_FIELD = 4
SCHOOL_YEAR_START_MONTH = 9


class ChoiceStatus(StrEnum):
    CONSIDERING = "considering"
    APPLIED = "applied"
    OFFER = "offer"
    UNCONDITIONAL = "unconditional"
    DECLINED = "declined"
    REJECTED = "rejected"


class OfferReply(StrEnum):
    FIRM = "firm"
    INSURANCE = "insurance"


OFFER_STATUSES = (ChoiceStatus.OFFER, ChoiceStatus.UNCONDITIONAL)


@dataclass(frozen=True, slots=True)
class Violation:
    code: str
    message: str


@dataclass(frozen=True, slots=True)
class ChosenCourse:
    course_id: str
    provider_ukprn: str
    clinical_field: ClinicalField | None


@dataclass(frozen=True, slots=True)
class Decision:
    status: ChoiceStatus
    reply: OfferReply | None


def check_new_choice(course: ChosenCourse, chosen: Sequence[ChosenCourse]) -> Violation | None:
    if any(other.course_id == course.course_id for other in chosen):
        return Violation("course_already_chosen", "That course is already one of your choices")
    if len(chosen) >= MAX_CHOICES:
        return Violation("choices_full", "All five choices used")
    field = course.clinical_field
    same_field_count = sum(other.clinical_field is field for other in chosen)
    if field is not None and same_field_count >= MAX_CHOICES_PER_CLINICAL_FIELD:
        return Violation(
            "clinical_choices_full",
            f"UCAS allows four {field} choices. Use your fifth for a different subject",
        )
    ukprns = {course.provider_ukprn, *(other.provider_ukprn for other in chosen)}
    if ukprns >= OXBRIDGE_UKPRNS:
        return Violation("oxford_and_cambridge", "You can apply to Oxford or Cambridge, not both")
    return None


def check_reply(decision: Decision, others: Sequence[Decision]) -> Violation | None:
    if decision.reply is None:
        return None
    if decision.status not in OFFER_STATUSES:
        return Violation("reply_needs_offer", "You can reply once you have an offer")
    if any(other.reply is decision.reply for other in others):
        return Violation("reply_taken", f"You already have your one {decision.reply} choice")
    return None


def estimate_leaving_year(birth_date: date, region: Region | None) -> int:
    """Return the year in which the year group finishes S6, Year 14 or Year 13."""
    birthday = (birth_date.month, birth_date.day)
    if region is Region.SCOTLAND:
        return birth_date.year + (18 if birthday >= (3, 1) else 17)
    first_birthday = (7, 2) if region is Region.NORTHERN_IRELAND else (9, 1)
    return birth_date.year + (19 if birthday >= first_birthday else 18)


def estimate_entry_year(birth_date: date, region: Region | None, today: date) -> int:
    """Return the year of the September after the student's final school year, or the next one."""
    final_year = estimate_leaving_year(birth_date, region)
    return max(final_year, today.year + (today.month >= SCHOOL_YEAR_START_MONTH))

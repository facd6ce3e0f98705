from datetime import date
from enum import StrEnum

from app.users.rules import MIN_AGE, MIN_AGE_WITHOUT_CONSENT, compute_age

MAX_AGE = 110


class AgeBand(StrEnum):
    TOO_YOUNG = "too_young"
    CHILD = "child"
    TEEN = "teen"


def is_plausible_birth_date(birth_date: date, today: date) -> bool:
    return 0 <= compute_age(birth_date, today) <= MAX_AGE


def classify_age(birth_date: date, today: date) -> AgeBand:
    age = compute_age(birth_date, today)
    if age < MIN_AGE:
        return AgeBand.TOO_YOUNG
    return AgeBand.CHILD if age < MIN_AGE_WITHOUT_CONSENT else AgeBand.TEEN

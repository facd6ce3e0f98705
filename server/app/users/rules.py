from datetime import date

MIN_AGE = 11
MIN_AGE_WITHOUT_CONSENT = 13


def compute_age(birth_date: date, today: date) -> int:
    """Return completed years. In a common year, a 29 February birthday falls on 1 March."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def is_under_13(birth_date: date | None, today: date) -> bool:
    return birth_date is not None and compute_age(birth_date, today) < MIN_AGE_WITHOUT_CONSENT

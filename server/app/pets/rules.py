from datetime import date

MAX_NAME_LENGTH = 20
MEAL_PRICE = 5
INITIAL_HAPPINESS = 80
MAX_HAPPINESS = 100
HAPPINESS_PER_MEAL = 30
HAPPINESS_LOSS_PER_DAY = 10


def count_unfed_days(last_care_date: date, today: date) -> int:
    """Count the whole UK days between the last meal, or the adoption, and `today`."""
    return max(0, (today - last_care_date).days - 1)


def compute_happiness(stored_happiness: int, unfed_day_count: int) -> int:
    return max(0, stored_happiness - HAPPINESS_LOSS_PER_DAY * unfed_day_count)


def compute_happiness_after_meal(happiness: int) -> int:
    return min(MAX_HAPPINESS, happiness + HAPPINESS_PER_MEAL)

"""The reward table and the arithmetic of levels, skills and streaks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from math import isqrt

from app.core.vocabulary import District, Skill

LEVEL_XP_FACTOR = 100
SKILL_XP_PER_LEVEL = 200
MAX_SKILL_LEVEL = 10
ONE_DAY = timedelta(days=1)


class ActivityKind(StrEnum):
    CAREER_EXPLORED = "career_explored"
    INTEREST_QUIZ_COMPLETED = "interest_quiz_completed"
    APPRENTICESHIP_EXPLORED = "apprenticeship_explored"
    APPRENTICESHIP_TRACKED = "apprenticeship_tracked"
    LETTER_WRITTEN = "letter_written"
    PROGRAMME_COMPLETED = "programme_completed"
    TASTER_DAY_COMPLETED = "taster_day_completed"
    TASTER_COMPLETED = "taster_completed"
    EMPLOYER_VISITED = "employer_visited"
    PLACEMENT_LOGGED = "placement_logged"
    COURSE_EXPLORED = "course_explored"
    COURSES_COMPARED = "courses_compared"
    CHOICE_ADDED = "choice_added"
    OPEN_DAY_BOOKED = "open_day_booked"
    STATEMENT_RUBRIC_ITEM = "statement_rubric_item"
    STATEMENT_CHALLENGE_ITEM = "statement_challenge_item"
    CV_SECTION_COMPLETED = "cv_section_completed"
    INTERVIEW_COMPLETED = "interview_completed"
    ASSESSMENT_EXERCISE_COMPLETED = "assessment_exercise_completed"
    ASSESSMENT_COMPLETED = "assessment_completed"
    LESSON_COMPLETED = "lesson_completed"
    BRAND_TESTED = "brand_tested"
    PITCH_COMPLETED = "pitch_completed"
    BUSINESS_MONTH_PLAYED = "business_month_played"
    BUSINESS_COMPLETED = "business_completed"
    ARCADE_GAME_PLAYED = "arcade_game_played"
    PASSPORT_ENTRY_ADDED = "passport_entry_added"
    PET_ADOPTED = "pet_adopted"
    PET_FED = "pet_fed"
    DECORATION_BOUGHT = "decoration_bought"
    QUEST_CLAIMED = "quest_claimed"
    COINS_SPENT = "coins_spent"


@dataclass(frozen=True)
class ActivityRule:
    district: District | None
    xp: int
    coins: int
    skill: Skill | None = None
    # Once for each ref_id.
    pays_once: bool = True
    # The most XP that this kind pays a player on one UK date.
    daily_xp_cap: int | None = None
    counts_for_streak: bool = True
    stamps_passport: bool = False
    # Simulations never list 5, 6 or 7, which require a real encounter.
    gatsby_benchmarks: tuple[int, ...] = ()


ACTIVITY_RULES = {
    ActivityKind.CAREER_EXPLORED: ActivityRule(
        District.CAREERS, xp=15, coins=5, skill=Skill.PROBLEM_SOLVING, gatsby_benchmarks=(2,)
    ),
    ActivityKind.INTEREST_QUIZ_COMPLETED: ActivityRule(
        District.CAREERS, xp=60, coins=20, gatsby_benchmarks=(3,)
    ),
    ActivityKind.APPRENTICESHIP_EXPLORED: ActivityRule(
        District.CAREERS, xp=10, coins=2, daily_xp_cap=100, gatsby_benchmarks=(2,)
    ),
    ActivityKind.APPRENTICESHIP_TRACKED: ActivityRule(
        District.CAREERS,
        xp=15,
        coins=5,
        skill=Skill.RESILIENCE,
        daily_xp_cap=45,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.LETTER_WRITTEN: ActivityRule(
        District.CAREERS,
        xp=100,
        coins=30,
        skill=Skill.CREATIVITY,
        stamps_passport=True,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.PROGRAMME_COMPLETED: ActivityRule(
        District.CAREERS,
        xp=150,
        coins=50,
        skill=Skill.PROBLEM_SOLVING,
        stamps_passport=True,
        gatsby_benchmarks=(2, 4),
    ),
    ActivityKind.TASTER_DAY_COMPLETED: ActivityRule(
        District.UNIVERSITY, xp=60, coins=15, skill=Skill.PROBLEM_SOLVING, gatsby_benchmarks=(4,)
    ),
    ActivityKind.TASTER_COMPLETED: ActivityRule(
        District.UNIVERSITY,
        xp=150,
        coins=60,
        skill=Skill.RESILIENCE,
        stamps_passport=True,
        gatsby_benchmarks=(4,),
    ),
    ActivityKind.EMPLOYER_VISITED: ActivityRule(
        District.CAREERS, xp=10, coins=3, skill=Skill.COMMUNICATION, gatsby_benchmarks=(2,)
    ),
    ActivityKind.PLACEMENT_LOGGED: ActivityRule(
        District.CAREERS,
        xp=80,
        coins=20,
        skill=Skill.TEAMWORK,
        daily_xp_cap=80,
        stamps_passport=True,
        gatsby_benchmarks=(6,),
    ),
    ActivityKind.COURSE_EXPLORED: ActivityRule(
        District.UNIVERSITY, xp=5, coins=1, daily_xp_cap=50, gatsby_benchmarks=(3,)
    ),
    ActivityKind.COURSES_COMPARED: ActivityRule(
        District.UNIVERSITY,
        xp=15,
        coins=5,
        skill=Skill.PROBLEM_SOLVING,
        pays_once=False,
        daily_xp_cap=30,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.CHOICE_ADDED: ActivityRule(
        District.UNIVERSITY,
        xp=20,
        coins=5,
        skill=Skill.LEADERSHIP,
        daily_xp_cap=100,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.OPEN_DAY_BOOKED: ActivityRule(
        District.UNIVERSITY,
        xp=20,
        coins=5,
        skill=Skill.LEADERSHIP,
        daily_xp_cap=60,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.STATEMENT_RUBRIC_ITEM: ActivityRule(
        District.UNIVERSITY, xp=20, coins=5, skill=Skill.COMMUNICATION, gatsby_benchmarks=(3,)
    ),
    ActivityKind.STATEMENT_CHALLENGE_ITEM: ActivityRule(
        District.UNIVERSITY, xp=15, coins=5, skill=Skill.COMMUNICATION, gatsby_benchmarks=(3,)
    ),
    ActivityKind.CV_SECTION_COMPLETED: ActivityRule(
        District.CAREERS, xp=25, coins=8, skill=Skill.COMMUNICATION, gatsby_benchmarks=(3,)
    ),
    ActivityKind.INTERVIEW_COMPLETED: ActivityRule(
        District.CAREERS,
        xp=50,
        coins=15,
        skill=Skill.COMMUNICATION,
        pays_once=False,
        daily_xp_cap=150,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.ASSESSMENT_EXERCISE_COMPLETED: ActivityRule(
        District.CAREERS, xp=60, coins=20, skill=Skill.TEAMWORK, gatsby_benchmarks=(3,)
    ),
    ActivityKind.ASSESSMENT_COMPLETED: ActivityRule(
        District.CAREERS,
        xp=150,
        coins=50,
        skill=Skill.LEADERSHIP,
        daily_xp_cap=150,
        stamps_passport=True,
        gatsby_benchmarks=(3,),
    ),
    ActivityKind.LESSON_COMPLETED: ActivityRule(
        District.STARTUP, xp=60, coins=20, skill=Skill.CREATIVITY, gatsby_benchmarks=(4,)
    ),
    ActivityKind.BRAND_TESTED: ActivityRule(
        District.STARTUP,
        xp=30,
        coins=10,
        skill=Skill.CREATIVITY,
        daily_xp_cap=60,
        gatsby_benchmarks=(4,),
    ),
    ActivityKind.PITCH_COMPLETED: ActivityRule(
        District.STARTUP,
        xp=50,
        coins=15,
        skill=Skill.COMMUNICATION,
        daily_xp_cap=100,
        gatsby_benchmarks=(4,),
    ),
    ActivityKind.BUSINESS_MONTH_PLAYED: ActivityRule(
        District.STARTUP,
        xp=10,
        coins=3,
        skill=Skill.LEADERSHIP,
        daily_xp_cap=120,
        gatsby_benchmarks=(4,),
    ),
    ActivityKind.BUSINESS_COMPLETED: ActivityRule(
        District.STARTUP,
        xp=150,
        coins=50,
        skill=Skill.RESILIENCE,
        daily_xp_cap=150,
        stamps_passport=True,
        gatsby_benchmarks=(4,),
    ),
    ActivityKind.ARCADE_GAME_PLAYED: ActivityRule(
        District.ARCADE,
        xp=20,
        coins=5,
        skill=Skill.PROBLEM_SOLVING,
        pays_once=False,
        daily_xp_cap=200,
        gatsby_benchmarks=(2,),
    ),
    ActivityKind.PASSPORT_ENTRY_ADDED: ActivityRule(
        District.SKILLS, xp=20, coins=5, daily_xp_cap=60, gatsby_benchmarks=(3,)
    ),
    ActivityKind.PET_ADOPTED: ActivityRule(None, xp=20, coins=10, skill=Skill.EMPATHY),
    ActivityKind.PET_FED: ActivityRule(
        None, xp=5, coins=0, skill=Skill.EMPATHY, pays_once=False, daily_xp_cap=5
    ),
    ActivityKind.DECORATION_BOUGHT: ActivityRule(
        None, xp=5, coins=0, skill=Skill.CREATIVITY, counts_for_streak=False
    ),
    ActivityKind.QUEST_CLAIMED: ActivityRule(None, xp=30, coins=10, counts_for_streak=False),
    ActivityKind.COINS_SPENT: ActivityRule(
        None, xp=0, coins=0, pays_once=False, counts_for_streak=False
    ),
}


@dataclass(frozen=True)
class Streak:
    day_count: int
    last_active_date: date | None


def compute_level(xp: int) -> int:
    return isqrt(xp // LEVEL_XP_FACTOR) + 1


def compute_level_start_xp(level: int) -> int:
    return (level - 1) ** 2 * LEVEL_XP_FACTOR


def compute_skill_level(skill_xp: int) -> int:
    return min(MAX_SKILL_LEVEL, skill_xp // SKILL_XP_PER_LEVEL + 1)


def apply_daily_cap(xp: int, coins: int, remaining_xp: int) -> tuple[int, int]:
    """Return the XP and coins to pay. Coins shrink in proportion to the XP."""
    if remaining_xp <= 0:
        return 0, 0
    if xp <= remaining_xp:
        return xp, coins
    return remaining_xp, coins * remaining_xp // xp


def split_skill_xp(xp: int, skills: Sequence[Skill]) -> dict[Skill, int]:
    """Share `xp` equally. The first skill takes the remainder."""
    distinct_skills = list(dict.fromkeys(skills))
    if not distinct_skills:
        return {}
    share, remainder = divmod(xp, len(distinct_skills))
    shares = dict.fromkeys(distinct_skills, share)
    shares[distinct_skills[0]] += remainder
    return {skill: amount for skill, amount in shares.items() if amount > 0}


def is_day_before_streak(streak: Streak, day: date) -> bool:
    return streak.last_active_date == day + streak.day_count * ONE_DAY


def extend_streak(streak: Streak, day: date, earlier_days: Collection[date] = ()) -> Streak:
    """Return the streak after an activity on `day`, which can precede the last active date.

    A late activity on the day before the streak joins it to the run of `earlier_days`.
    """
    if streak.last_active_date is None or day > streak.last_active_date + ONE_DAY:
        return Streak(1, day)
    if day == streak.last_active_date + ONE_DAY:
        return Streak(streak.day_count + 1, day)
    if not is_day_before_streak(streak, day):
        return streak
    first_day = day
    while first_day - ONE_DAY in earlier_days:
        first_day -= ONE_DAY
    return Streak((streak.last_active_date - first_day).days + 1, streak.last_active_date)


def count_current_streak_days(streak: Streak, today: date) -> int:
    """Return 0 once a whole day has passed without an activity."""
    if streak.last_active_date is None or streak.last_active_date < today - ONE_DAY:
        return 0
    return streak.day_count

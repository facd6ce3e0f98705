import pytest

from app.core.vocabulary import Skill
from app.progression.rules import ActivityKind
from app.progression.service import record_activity


def pay_skill_xp(session, student, clock, xp, skills, title="A programme"):
    kind = ActivityKind.PROGRAMME_COMPLETED
    record_activity(session, student.user, kind, title, title, clock.now(), xp=xp, skills=skills)
    session.commit()


def get_skill(student, skill):
    return next(item for item in student.get("/skills").json()["skills"] if item["id"] == skill)


def test_a_new_garden_has_seven_skills_at_level_one(student):
    skills = student.get("/skills").json()["skills"]

    assert [skill["level"] for skill in skills] == [1] * 7


@pytest.mark.parametrize(
    ("xp", "expected_level", "expected_next_xp"),
    [(199, 1, 200), (200, 2, 400), (1799, 9, 1800), (1800, 10, None), (5000, 10, None)],
)
def test_a_skill_gains_a_level_every_200_xp_up_to_ten(
    session, student, clock, xp, expected_level, expected_next_xp
):
    pay_skill_xp(session, student, clock, xp, [Skill.EMPATHY])

    skill = get_skill(student, "empathy")

    assert (skill["level"], skill["nextLevelXp"]) == (expected_level, expected_next_xp)


def test_evidence_lists_only_the_share_of_that_skill(session, student, clock):
    pay_skill_xp(session, student, clock, 100, [Skill.TEAMWORK, Skill.EMPATHY], "Shared")
    pay_skill_xp(session, student, clock, 100, [Skill.CREATIVITY], "Other")

    items = student.get("/skills/empathy/evidence").json()["items"]

    assert [(item["title"], item["xp"]) for item in items] == [("Shared", 50)]


def test_the_chosen_theme_is_stored(student):
    student.put("/skills/theme", json={"theme": "sanctuary"})

    assert student.get("/skills").json()["theme"] == "sanctuary"

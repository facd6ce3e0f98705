"""The demo teacher's classes, with students at every stage and two class quests."""

import random
from datetime import date, timedelta

from sqlalchemy.orm import Session

from app.careers.service import explore_career, list_careers
from app.core.clock import to_uk_date
from app.membership.service import add_member
from app.progression.rules import ActivityKind
from app.quests.assignments import create_class_quest
from app.quests.schemas import ActivityChoice, ClassQuestRequest, RewardSize
from app.schools.models import SchoolClass
from app.users.models import Role, User
from app.users.service import create_user
from dev.demo_world import DemoWorld

CLASSMATE_NAMES = (
    "Aisha Rahman", "Ben Whitaker", "Chloe Nguyen", "Daniel Osei", "Ella Kowalski", "Finn Doherty",
    "Grace Adeyemi", "Harvey Price", "Isla MacLeod", "Jayden Clarke", "Kiran Sandhu", "Leah Cohen",
    "Mateo Silva", "Niamh O'Connor", "Omar Haddad", "Priya Patel", "Rhys Llewellyn", "Siân Davies",
    "Tom Hartley", "Umaira Begum", "Viktor Petrov", "Willow Chen", "Yusuf Ali", "Zoë Fairweather",
)  # fmt: skip
NOT_STARTED_NAMES = ("Alfie Turner", "Maya Lindqvist")


def seed(session: Session, demo: DemoWorld) -> None:
    main_class = _create_class(session, demo, "11B Careers", "H7QM4T")
    younger_class = _create_class(session, demo, "7 Maple", "W2RD6P")

    _enrol_student(session, demo.student, main_class, "Amara Mensah")
    _enrol_student(session, demo.child_student, younger_class, "Theo Walsh")
    _enrol_student(session, demo.new_student, None)
    for classmate, name in zip(demo.classmates, CLASSMATE_NAMES, strict=True):
        _enrol_student(session, classmate, main_class, name)
    for name in NOT_STARTED_NAMES:
        student = _create_student(session, demo, name.split()[0].lower(), age=15)
        student.school_confirmed_at = student.created_at
        student.must_change_password = True
        _enrol_student(session, student, main_class, name)
    _enrol_student(session, _create_student(session, demo, "jess.m", age=15), main_class)
    _enrol_student(session, _create_student(session, demo, "noah-b", age=12), younger_class)
    _set_quests(session, demo, main_class)


def _create_class(session: Session, demo: DemoWorld, name: str, code: str) -> SchoolClass:
    school_class = SchoolClass(
        school_id=demo.school.id, teacher_id=demo.teacher.id, name=name, code=code
    )
    session.add(school_class)
    session.flush()
    return school_class


def _create_student(session: Session, demo: DemoWorld, username: str, age: int) -> User:
    return create_user(
        session,
        role=Role.STUDENT,
        password_hash=demo.classmates[0].password_hash,
        now=demo.now - timedelta(days=2),
        username=username,
        birth_date=date(demo.now.year - age, 1, 1),
        school_id=demo.school.id,
    )


def _enrol_student(
    session: Session, student: User, school_class: SchoolClass | None, name: str = ""
) -> None:
    class_id = school_class.id if school_class else None
    member = add_member(session, student, class_id, student.created_at)
    member.first_name, _, member.last_name = name.partition(" ")


def _set_quests(session: Session, demo: DemoWorld, school_class: SchoolClass) -> None:
    today = to_uk_date(demo.now)
    lesson_request = ClassQuestRequest(
        lesson_id="who-could-i-be",
        due_on=today + timedelta(days=4),
        reward_size=RewardSize.MEDIUM,
        note="Bring the name of one surprising job to our next lesson.",
    )
    research_request = ClassQuestRequest(
        activity=ActivityChoice(kind=ActivityKind.CAREER_EXPLORED, count=3),
        due_on=today + timedelta(days=9),
        reward_size=RewardSize.SMALL,
    )
    create_class_quest(session, school_class, lesson_request, demo.now - timedelta(days=1))
    create_class_quest(session, school_class, research_request, demo.now - timedelta(days=5))

    # Gives this week's boards scores even when the week began a moment ago.
    generator = random.Random(2)
    career_ids = sorted(career.id for career in list_careers(session))
    for classmate in demo.classmates[:16]:
        for career_id in generator.sample(career_ids, generator.randint(1, 4)):
            explore_career(session, classmate, career_id, demo.now)

"""The demo school and its people, on which the seeds in dev/seeds/ build."""

import json
import random
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from app.avatars.service import list_starter_options
from app.core.security import compute_password_hash, generate_token
from app.core.settings import SERVER_DIRECTORY
from app.core.vocabulary import Region
from app.schools.models import School
from app.users.avatar import DEFAULT_AVATAR, Avatar
from app.users.models import Role, User
from app.users.service import create_user

ACCOUNTS_FILE = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
SCHOOL_CODE = "AB3K9X"
CLASSMATE_COUNT = 24
HISTORY_DAY_COUNT = 28


@dataclass(frozen=True)
class DemoWorld:
    now: datetime
    school: School
    # Has weeks of play.
    student: User
    # Has not been through onboarding.
    new_student: User
    child_student: User
    teacher: User
    moderator: User
    # Nobody can sign in as these.
    classmates: list[User]


def create_demo_world(session: Session, now: datetime) -> DemoWorld:
    school = School(name="Harbourside Academy", region_code=Region.NORTH_WEST, code=SCHOOL_CODE)
    session.add(school)
    session.flush()
    accounts = {account["email"]: account for account in json.loads(ACCOUNTS_FILE.read_bytes())}
    created_at = now - timedelta(days=HISTORY_DAY_COUNT)

    def create_login(username: str, age: int | None = None, name: str | None = None) -> User:
        account = accounts[f"{username}@example.com"]
        return create_user(
            session,
            role=Role(account["role"]),
            password_hash=compute_password_hash(account["password"]),
            now=created_at,
            email=account["email"],
            username=username if age else None,
            birth_date=date(now.year - age, 1, 1) if age else None,
            school_id=school.id,
            display_name=name,
        )

    unknown_password_hash = compute_password_hash(generate_token())
    demo = DemoWorld(
        now=now,
        school=school,
        student=create_login("amara", 16, "Stellar Kingfisher"),
        new_student=create_login("new-player", 14),
        child_student=create_login("under-13", 11, "Plucky Axolotl"),
        teacher=create_login("teacher", name="Ms Okafor"),
        moderator=create_login("moderator", name="Mr Pritchard"),
        classmates=[
            create_user(
                session,
                role=Role.STUDENT,
                password_hash=unknown_password_hash,
                now=created_at,
                username=f"student{index + 1}",
                birth_date=date(now.year - 15, 1, 1),
                school_id=school.id,
            )
            for index in range(CLASSMATE_COUNT)
        ],
    )
    _onboard_students(session, demo)
    return demo


def _onboard_students(session: Session, demo: DemoWorld) -> None:
    generator = random.Random(1)
    options = list_starter_options(session)
    for index, student in enumerate([demo.student, demo.child_student, *demo.classmates]):
        # The last option of each category wins.
        shuffled_options = generator.sample(options, len(options))
        values = {option.category: option.value for option in shuffled_options}
        accessories = values["accessories"] if index % 4 == 3 else None
        student.avatar = Avatar.model_validate(
            {**values, "accessories": accessories, "facialHair": None}
        )
        student.house_id = (index + 1) % 4 + 1
        student.region_code = demo.school.region_code
        student.school_confirmed_at = student.created_at
        student.is_onboarded = True
    demo.student.avatar = DEFAULT_AVATAR.model_copy(update={"skin_color": "96593a", "top": "curly"})

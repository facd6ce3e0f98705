"""The demo school's data, with one record of every kind that a route can name by id."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.quests.models import ClassQuest
from app.schools.models import SchoolClass, SchoolMember
from app.users.models import Role, User
from dev.prepare import seed_demo_data
from dev.seeds.university import DRAFT
from tests.chat.factories import DISTRESS_TEXT, post_message
from tests.courses.factories import get_course_id
from tests.employers.factories import create_question
from tests.routes.bodies import PRIVATE_TEXT, VALID_BODIES
from tests.support.client import SignIn
from tests.support.clock import START_TIME

SCHOOL_CHAT_TEXT = "Who is going to the planetarium?"
CATALOGUE_IDS = {
    "activity_id": "programme:nhs",
    "board": "school",
    "career_id": "nurse",
    "course_id": get_course_id("law-leeds"),
    "employer_id": "bbc",
    "game_id": "higher-or-lower",
    "reference": "ST0567",
    "room_id": "school",
    "skill": "empathy",
    "slot_index": "0",
    "subject_code": "CAH16-01",
}
# A student creates each of these with a PUT to an id of their own choice.
PUT_RECORDS = {
    "application_id": ("/apprenticeship-applications", "saveApprenticeshipApplication"),
    "entry_id": ("/passport/entries", "savePassportEntry"),
    "letter_id": ("/letters", "createLetter"),
    "pin_id": ("/pins", "savePin"),
    "placement_id": ("/placements", "savePlacement"),
}


@dataclass(frozen=True)
class SchoolRecords:
    owner: User
    classmate: User
    teacher: User
    moderator: User
    # Keyed by the name of a path parameter.
    ids: dict[str, Any]
    # What no other student may read, and what nobody outside the school may read.
    private_values: list[str]
    school_values: list[str]

    def get_ids(self, operation_id: str) -> dict[str, Any]:
        if operation_id == "claimQuest":
            # On a student's board, a class quest's id has a prefix.
            return {"quest_id": f"school:{self.ids['quest_id']}"}
        return self.ids

    def get_member(self, role: Role) -> User:
        """Return someone of the school other than `owner`."""
        staff = {Role.TEACHER: self.teacher, Role.MODERATOR: self.moderator}
        return staff.get(role, self.classmate)


def create_school_records(session: Session, sign_in: SignIn) -> SchoolRecords:
    demo = seed_demo_data(session, START_TIME)
    session.commit()
    owner = sign_in(demo.student)
    ids: dict[str, Any] = {**CATALOGUE_IDS, "booking_id": str(uuid4())}
    for name, (path, operation_id) in PUT_RECORDS.items():
        ids[name] = uuid4()
        owner.put(f"{path}/{ids[name]}", json=VALID_BODIES[operation_id]).raise_for_status()
    booking = {"id": ids["booking_id"], "courseId": ids["course_id"], "day": "2027-11-06"}
    owner.post("/bookings", json=booking).raise_for_status()
    owner.post("/guide/messages", json={"text": PRIVATE_TEXT}).raise_for_status()
    ids["memory_id"] = owner.post("/guide/memories", json={"text": PRIVATE_TEXT}).json()["id"]
    ids["question_id"] = create_question(owner, f"{PRIVATE_TEXT}?")
    ids["message_id"] = post_message(owner, SCHOOL_CHAT_TEXT)
    post_message(owner, f"{DISTRESS_TEXT}, {PRIVATE_TEXT}")

    items = sign_in(demo.moderator).get("/moderation/items").json()["items"]
    ids["item_id"] = next(item["id"] for item in items if PRIVATE_TEXT in item["text"])
    member = session.get_one(SchoolMember, demo.student.id)
    school_class = session.get_one(SchoolClass, member.class_id)
    ids["quest_id"] = session.scalar(select(ClassQuest.id).filter_by(class_id=school_class.id))
    ids |= {"class_id": school_class.id, "student_id": member.user_id, "player_id": member.user_id}
    return SchoolRecords(
        owner=demo.student,
        classmate=demo.classmates[0],
        teacher=demo.teacher,
        moderator=demo.moderator,
        ids=ids,
        private_values=[PRIVATE_TEXT, DRAFT.studies, str(demo.student.email), member.last_name],
        school_values=[SCHOOL_CHAT_TEXT, school_class.name, school_class.code, demo.school.code],
    )

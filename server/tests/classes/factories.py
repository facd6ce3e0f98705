from dataclasses import dataclass
from typing import Any

from httpx2 import Response
from sqlalchemy.orm import Session

from app.schools.codes import generate_code
from app.schools.models import School, SchoolClass, SchoolMember
from app.users.models import User
from tests.schools.factories import create_school
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME
from tests.users.factories import create_student, create_teacher


@dataclass(frozen=True)
class Classroom:
    """A class with its signed-in teacher."""

    session: Session
    school: School
    school_class: SchoolClass
    teacher: UserClient

    @property
    def url(self) -> str:
        return f"/classes/{self.school_class.id}"

    def add_student(self, first_name: str = "Sam", last_name: str = "Lee", **columns: Any) -> User:
        defaults = {"school_id": self.school.id, "school_confirmed_at": START_TIME}
        student = create_student(self.session, **defaults | columns)
        self.session.add(
            SchoolMember(
                user_id=student.id,
                class_id=self.school_class.id,
                first_name=first_name,
                last_name=last_name,
                joined_at=START_TIME,
            )
        )
        self.session.commit()
        return student

    def confirm_student(self, student_id: object) -> Response:
        body = {"classId": str(self.school_class.id)}
        return self.teacher.put(f"/students/{student_id}/class", json=body)

    def set_quest(self, **fields: Any) -> Response:
        activity = {} if "lessonId" in fields else {"activity": {"kind": "career_explored"}}
        defaults = {"dueOn": "2027-01-20", "rewardSize": "small", **activity}
        return self.teacher.post(f"{self.url}/quests", json=defaults | fields)


def create_classroom(session: Session, sign_in: SignIn, school: School | None = None) -> Classroom:
    school = school or create_school(session)
    teacher = create_teacher(session, school_id=school.id, display_name="Ms Okafor")
    school_class = SchoolClass(
        school_id=school.id, teacher_id=teacher.id, name="9 Oak", code=generate_code()
    )
    session.add(school_class)
    session.commit()
    return Classroom(session, school, school_class, sign_in(teacher))

from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from app.core.schemas import ApiModel, RequestModel
from app.schools.roster import MAX_NAME_LENGTH

PersonName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]


class StudentName(RequestModel):
    first_name: PersonName
    last_name: PersonName


class JoinSchoolRequest(StudentName):
    school_code: Annotated[str, StringConstraints(min_length=1, max_length=20)]


class MemberSchool(ApiModel):
    name: str
    class_name: str | None
    teacher_name: str | None
    is_confirmed: bool
    first_name: str
    last_name: str


class PasswordResetNotice(ApiModel):
    """`teacher_name` is null once the teacher's account has been deleted."""

    teacher_name: str | None
    reset_at: datetime


class Membership(ApiModel):
    school: MemberSchool | None
    last_password_reset: PasswordResetNotice | None

from sqlalchemy.orm import Session

from app.auth.events import CodeSignup, student_joined_by_code
from app.membership.service import add_member
from app.schools.service import find_class_by_code


@student_joined_by_code.connect
def enrol_new_student(session: Session, signup: CodeSignup) -> None:
    school_class = find_class_by_code(session, signup.code)
    add_member(session, signup.user, school_class.id if school_class else None, signup.now)

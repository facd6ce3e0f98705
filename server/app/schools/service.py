from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from app.core.vocabulary import Region
from app.schools.codes import generate_code, normalize_code
from app.schools.models import School, SchoolClass
from app.users.models import User


def find_school_by_code(session: Session, typed_code: str) -> School | None:
    """Return the school that its own code, or the code of one of its classes, admits to."""
    code = normalize_code(typed_code)
    class_school_id = select(SchoolClass.school_id).filter_by(code=code).scalar_subquery()
    return session.scalar(
        select(School).where(or_(School.code == code, School.id == class_school_id))
    )


def find_class_by_code(session: Session, typed_code: str) -> SchoolClass | None:
    return session.scalar(select(SchoolClass).filter_by(code=normalize_code(typed_code)))


def generate_unused_code(session: Session) -> str:
    while True:
        code = generate_code()
        if find_school_by_code(session, code) is None:
            return code


def create_school(session: Session, name: str, region: Region) -> School:
    school = School(name=name, region_code=region, code=generate_unused_code(session))
    session.add(school)
    session.flush()
    return school


def get_usernames(session: Session, school: School) -> set[str]:
    usernames = session.scalars(select(User.username).filter_by(school_id=school.id))
    return {username for username in usernames if username is not None}

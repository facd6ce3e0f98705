from sqlalchemy import select
from sqlalchemy.orm import Session

from app.schools.codes import normalize_code
from app.schools.models import School


def find_school_by_code(session: Session, typed_code: str) -> School | None:
    """Return the school that a code admits a student to at sign-up."""
    return session.scalar(select(School).where(School.code == normalize_code(typed_code)))

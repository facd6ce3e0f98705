from typing import Any

from sqlalchemy.orm import Session

from app.core.vocabulary import Region
from app.schools.codes import generate_code
from app.schools.models import School


def create_school(session: Session, **columns: Any) -> School:
    defaults = {"name": "Harbour Academy", "region_code": Region.WALES, "code": generate_code()}
    school = School(**defaults | columns)
    session.add(school)
    session.commit()
    return school

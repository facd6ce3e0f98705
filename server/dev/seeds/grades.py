from sqlalchemy.orm import Session

from app.grades.schemas import GradeEntry
from app.grades.service import replace_grades
from dev.demo_world import DemoWorld

PREDICTED_GRADES = {"Biology": "A", "Psychology": "B", "Chemistry": "C"}


def seed(session: Session, demo: DemoWorld) -> None:
    entries = [
        GradeEntry(subject=subject, qualification_id="a-level", grade=grade)
        for subject, grade in PREDICTED_GRADES.items()
    ]
    replace_grades(session, demo.student, entries)

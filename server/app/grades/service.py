from collections.abc import Mapping, Sequence

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from app.core.errors import InvalidFieldError
from app.grades import rules
from app.grades.content import QUALIFICATIONS
from app.grades.models import Grade
from app.grades.schemas import GradeEntry, GradeSheet, Qualification
from app.users.models import User

SELECT_GRADES = select(Grade).filter_by(user_id=bindparam("user_id")).order_by(Grade.position)


def get_grades(session: Session, user: User) -> GradeSheet:
    rows = session.scalars(SELECT_GRADES, {"user_id": user.id})
    entries = [GradeEntry.model_validate(row) for row in rows]
    return _build_sheet(entries, _index_qualifications(session) if entries else {})


def get_tariff_points(session: Session, user: User) -> int | None:
    return get_grades(session, user).tariff_points


def replace_grades(session: Session, user: User, entries: Sequence[GradeEntry]) -> GradeSheet:
    qualifications = _index_qualifications(session)
    _check_entries(entries, qualifications)
    session.execute(delete(Grade).where(Grade.user_id == user.id))
    session.add_all(
        Grade(user_id=user.id, position=position, **dict(entry))
        for position, entry in enumerate(entries)
    )
    return _build_sheet(entries, qualifications)


def _index_qualifications(session: Session) -> dict[str | None, Qualification]:
    return {item.id: item for item in QUALIFICATIONS.get(session).items}


def _build_sheet(
    entries: Sequence[GradeEntry], qualifications: Mapping[str | None, Qualification]
) -> GradeSheet:
    grades = rules.score_grades(entries, qualifications)
    return GradeSheet(grades=grades, tariff_points=rules.sum_tariff_points(grades))


def _check_entries(
    entries: Sequence[GradeEntry], qualifications: Mapping[str | None, Qualification]
) -> None:
    seen_keys = set()
    for index, entry in enumerate(entries):
        qualification = qualifications.get(entry.qualification_id)
        if entry.qualification_id is not None and qualification is None:
            raise InvalidFieldError(
                "unknown_qualification",
                f"grades.{index}.qualificationId",
                "Choose a qualification from the list.",
            )
        if entry.grade is not None and rules.find_points(qualification, entry.grade) is None:
            raise InvalidFieldError(
                "unknown_grade", f"grades.{index}.grade", "Choose a grade from the list."
            )
        key = (rules.normalize_subject(entry.subject), entry.qualification_id)
        if key in seen_keys:
            raise InvalidFieldError(
                "duplicate_subject",
                f"grades.{index}.subject",
                f"You've already added {entry.subject}.",
            )
        seen_keys.add(key)

"""UCAS Tariff points."""

from collections.abc import Mapping, Sequence

from app.grades.schemas import GradeEntry, Qualification, ScoredGrade

SUBJECT_SYNONYMS = {"mathematics": "maths", "further mathematics": "further maths"}


def normalize_subject(subject: str) -> str:
    folded_subject = " ".join(subject.casefold().split())
    return SUBJECT_SYNONYMS.get(folded_subject, folded_subject)


def find_points(qualification: Qualification | None, grade: str | None) -> int | None:
    options = qualification.grades if qualification else []
    return next((option.points for option in options if option.grade == grade), None)


def score_grades(
    entries: Sequence[GradeEntry], qualifications: Mapping[str | None, Qualification]
) -> list[ScoredGrade]:
    """Score each entry. A graded higher qualification replaces a lower one in its subject."""
    replaced_keys = {
        (normalize_subject(entry.subject), replaced_id)
        for entry in entries
        if entry.grade is not None and entry.qualification_id in qualifications
        for replaced_id in qualifications[entry.qualification_id].replaces
    }
    scored_grades = []
    for entry in entries:
        qualification = qualifications.get(entry.qualification_id)
        key = (normalize_subject(entry.subject), entry.qualification_id)
        scored_grades.append(
            ScoredGrade(
                **dict(entry),
                qualification_name=qualification.name if qualification else None,
                points=find_points(qualification, entry.grade),
                is_replaced=key in replaced_keys,
            )
        )
    return scored_grades


def sum_tariff_points(grades: Sequence[ScoredGrade]) -> int | None:
    points = [
        grade.points for grade in grades if grade.points is not None and not grade.is_replaced
    ]
    return sum(points) if points else None

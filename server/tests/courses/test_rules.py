import pytest

from app.courses.rules import ClinicalField, Fit, classify_fit, find_clinical_field, is_selective


@pytest.mark.parametrize(
    ("course_tariff", "expected_fit"),
    [
        (104, Fit.SAFE),
        (111, Fit.SAFE),
        (112, Fit.GOOD_FIT),
        (128, Fit.GOOD_FIT),
        (129, Fit.REACH),
        (140, Fit.REACH),
        (None, Fit.NO_TARIFF_DATA),
    ],
)
def test_fit_for_120_points(course_tariff: int | None, expected_fit: Fit) -> None:
    assert classify_fit(120, course_tariff) is expected_fit


def test_a_student_without_grades_is_asked_to_add_them() -> None:
    assert classify_fit(None, 112) is Fit.ADD_GRADES


@pytest.mark.parametrize(
    ("title", "award", "expected_field"),
    [
        ("Medicine and Surgery", "MBChB", ClinicalField.MEDICINE),
        ("Medicine", "BSc", ClinicalField.MEDICINE),
        ("Dental Surgery", "BDS", ClinicalField.DENTISTRY),
        ("Veterinary Medicine", "Vet.M.B", ClinicalField.VETERINARY),
        ("Medical Sciences", "BSc", None),
        ("Dental Hygiene", "BSc", None),
        ("Veterinary Nursing", "BSc", None),
    ],
)
def test_clinical_field(title: str, award: str, expected_field: ClinicalField | None) -> None:
    assert find_clinical_field(title, award) is expected_field


def test_every_oxford_course_is_selective() -> None:
    assert is_selective("10007774", clinical_field=None)

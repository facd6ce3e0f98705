"""Fit labels and the classification of courses that select by more than grades."""

import re
from enum import StrEnum

FIT_MARGIN = 8
# Safe and reach courses within this many points are suggested first.
NEAR_FIT_MARGIN = 24
MAX_COMPARED_COURSES = 3
OXBRIDGE_UKPRNS = frozenset({"10007774", "10007788"})


class StudyMode(StrEnum):
    FULL_TIME = "full_time"
    PART_TIME = "part_time"


class Availability(StrEnum):
    NONE = "none"
    OPTIONAL = "optional"
    COMPULSORY = "compulsory"


class Fit(StrEnum):
    SAFE = "safe"
    GOOD_FIT = "good_fit"
    REACH = "reach"
    ADD_GRADES = "add_grades"
    NO_TARIFF_DATA = "no_tariff_data"


class ClinicalField(StrEnum):
    MEDICINE = "medicine"
    DENTISTRY = "dentistry"
    VETERINARY = "veterinary"


# Subject codes cannot tell these degrees from dental hygiene or medical science; awards can.
CLINICAL_AWARDS = {
    ClinicalField.MEDICINE: {"bm", "bmbch", "bmbs", "mbbch", "mbbchir", "mbbs", "mbchb"},
    ClinicalField.DENTISTRY: {"bchd", "bds"},
    ClinicalField.VETERINARY: {"bvetmed", "bvmbvs", "bvms", "bvmsci", "bvsc", "vetmb"},
}
# Pre-clinical degrees that lead on to a clinical school award a BA or BSc.
CLINICAL_TITLES = {
    "medicine": ClinicalField.MEDICINE,
    "veterinary medicine": ClinicalField.VETERINARY,
}


def classify_fit(student_points: int | None, course_tariff: int | None) -> Fit:
    if course_tariff is None:
        return Fit.NO_TARIFF_DATA
    if student_points is None:
        return Fit.ADD_GRADES
    if student_points > course_tariff + FIT_MARGIN:
        return Fit.SAFE
    if student_points < course_tariff - FIT_MARGIN:
        return Fit.REACH
    return Fit.GOOD_FIT


def find_clinical_field(title: str, award: str) -> ClinicalField | None:
    award_key = re.sub(r"[^a-z]", "", award.lower())
    for field, awards in CLINICAL_AWARDS.items():
        if award_key in awards:
            return field
    return CLINICAL_TITLES.get(title.lower())


def is_selective(provider_ukprn: str, clinical_field: ClinicalField | None) -> bool:
    """Return whether admission also depends on a test or an interview."""
    return clinical_field is not None or provider_ukprn in OXBRIDGE_UKPRNS

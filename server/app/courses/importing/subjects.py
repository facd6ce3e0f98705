"""Settles which subjects a course belongs to, and which of them is the main one."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from app.courses.content import CourseReference
from app.courses.importing.records import CourseRecord
from app.courses.search.text import extract_terms

# Short enough for "Maths" to match "Mathematics".
STEM_LENGTH = 4


def assign_subjects(courses: Sequence[CourseRecord], reference: CourseReference) -> None:
    """Drop unknown codes, and give a course with none those of its namesakes or its title."""
    codes_by_title: dict[str, Counter[tuple[str, ...]]] = defaultdict(Counter)
    for subject in reference.subjects.values():
        for code, name in subject.specialisms.items():
            codes_by_title[name.lower()][(code,)] += 1
    for course in courses:
        known_codes = filter(reference.find_specialism_name, dict.fromkeys(course.specialism_codes))
        course.specialism_codes = order_by_title(list(known_codes), course.title, reference)
        if course.specialism_codes:
            codes_by_title[course.title.lower()][tuple(course.specialism_codes)] += 1
    for course in courses:
        if not course.specialism_codes and (candidates := codes_by_title.get(course.title.lower())):
            course.specialism_codes = list(candidates.most_common(1)[0][0])


def order_by_title(codes: list[str], title: str, reference: CourseReference) -> list[str]:
    """Put first the subject that `title` names first: Law, for "Law with French"."""
    if len(codes) < 2:
        return codes
    title_stems = [term[:STEM_LENGTH] for term in extract_terms(title)]

    def find_position(code: str) -> int:
        name = reference.find_specialism_name(code) or ""
        stems = {term[:STEM_LENGTH] for term in extract_terms(name)}
        positions = (index for index, stem in enumerate(title_stems) if stem in stems)
        return next(positions, len(title_stems))

    return sorted(codes, key=find_position)

"""Answers about courses and apprenticeships."""

import re

from app.apprenticeships.schemas import ApprenticeshipSummary
from app.apprenticeships.service import search_standards
from app.careers.content import CareerContent
from app.careers.search import split_words
from app.courses.schemas import CourseFilters, CourseSummary
from app.courses.search.schema import CourseSort
from app.courses.service import find_strongest_fits, search_courses
from app.guide.answer import Answer, AnswerContext
from app.guide.career_answers import build_career_card, format_role
from app.guide.schemas import GuideCard

RESULT_COUNT = 3
# What remains of a question without these words is its search query.
QUESTION_WORDS = split_words(
    "a about actually an and any apply apprentice apprenticeship apprenticeships are at available "
    "be best can could course courses degree degrees do does doing even explain find fit fits for "
    "get go going good got grades have how i id im in into is it know like list love match me "
    "mean my near of on or please predicted really results should show some study studying suit "
    "take tell that the there to top u uni unis universities university wanna want what whats "
    "where which will with work would you still getting need if but am ill ive offer offers "
    "accept accepts only enough"
)
# Grades ("AAB") and points are not search words: fit comes from the grades that the student saved.
GRADES_PATTERN = re.compile(r"[a-e]{3,4}|\d+|points?|levels?")
APPRENTICESHIP_EXPLANATION = (
    "An apprenticeship is a paid job with training built in. You earn a qualification as you "
    "work, and the levels go from GCSE standard up to a full degree."
)
APPRENTICESHIP_BROWSER_CARD = GuideCard(
    title="Apprentice Yard",
    subtitle="Browse real apprenticeships",
    art="hammer_and_wrench",
    screen="ApprenticeshipBrowser",
)
GRADES_CARD = GuideCard(
    title="Grade Desk", subtitle="Add your subjects and grades", art="abacus", screen="Grades"
)
COURSE_SEARCH_CARD = GuideCard(
    title="Course Finder",
    subtitle="Search every course",
    art="graduation_cap",
    screen="CourseSearch",
)


def extract_search_query(text: str) -> str:
    words = (word for word in text.split() if word not in QUESTION_WORDS)
    return " ".join(word for word in words if not GRADES_PATTERN.fullmatch(word))[:100]


def _build_course_card(course: CourseSummary) -> GuideCard:
    return GuideCard(
        title=f"{course.title} {course.award}".strip(),
        subtitle=course.provider_name,
        art=course.art,
        screen="CourseDetail",
        id=course.id,
    )


def _build_standard_card(standard: ApprenticeshipSummary) -> GuideCard:
    return GuideCard(
        title=standard.title,
        subtitle=f"Level {standard.level} apprenticeship",
        art=standard.art,
        screen="ApprenticeshipDetail",
        id=standard.reference,
    )


def answer_courses(context: AnswerContext) -> Answer:
    query = extract_search_query(context.question.text)
    if not query:
        return _answer_strongest_fits(context)
    searches = [CourseFilters(query=query, limit=RESULT_COUNT)]
    searches += [
        CourseFilters(career_id=career.id, sort=CourseSort.BEST_FIT, limit=RESULT_COUNT)
        for career in context.question.careers
    ]
    for filters in searches:
        if courses := search_courses(context.session, context.user, filters).items:
            opening = (
                "Here are some courses to start with."
                if filters.query
                else "I found no exact match, but these courses lead towards that job."
            )
            text = f"{opening} Open one to see how your grades fit."
            return Answer(text, [*map(_build_course_card, courses), COURSE_SEARCH_CARD])
    text = "I couldn't find a course like that. Try just the subject, or search for yourself."
    return Answer(text, [COURSE_SEARCH_CARD])


def _answer_strongest_fits(context: AnswerContext) -> Answer:
    fits = find_strongest_fits(context.session, context.user)
    courses = [group.courses[0] for group in fits.groups if group.courses][:RESULT_COUNT]
    if fits.student_points is None or not courses:
        text = "Add your subjects and grades at the Grade Desk, and I'll find courses that fit."
        return Answer(text, [GRADES_CARD, COURSE_SEARCH_CARD], is_final=True)
    text = (
        f"Your saved grades add up to {fits.student_points} points. These courses follow on from "
        "your subjects. Fit is a guide, so check each university's own requirements."
    )
    return Answer(text, [_build_course_card(course) for course in courses], is_final=True)


def answer_apprenticeships(context: AnswerContext) -> Answer:
    if context.question.careers:
        return _answer_career_apprenticeships(context, context.question.careers[0])
    query = extract_search_query(context.question.text)
    standards = search_standards(context.session, query, None)[:RESULT_COUNT] if query else []
    cards = [*map(_build_standard_card, standards), APPRENTICESHIP_BROWSER_CARD]
    suffix = " Here are some in England that match." if standards else ""
    return Answer(APPRENTICESHIP_EXPLANATION + suffix, cards, ["University or apprenticeship?"])


def _answer_career_apprenticeships(context: AnswerContext, career: CareerContent) -> Answer:
    role = format_role(career)
    standards = search_standards(context.session, "", career.id)[:RESULT_COUNT]
    details = [route.detail for route in career.routes if route.kind == "apprenticeship"]
    if standards or details:
        text = " ".join([f"There's an apprenticeship route to becoming {role}.", *details])
    else:
        text = f"I don't know of an apprenticeship that leads to becoming {role}."
    cards = [*map(_build_standard_card, standards), build_career_card(career)]
    return Answer(text, cards, [f"How do I become {role}?"])

"""Chooses the built-in answer to a question."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from app.activities.content import ACTIVITIES
from app.activities.suggestions import suggest_activities
from app.careers.content import CareerContent
from app.guide import career_answers, study_answers
from app.guide.answer import Answer, AnswerContext
from app.guide.content import GuideLibrary
from app.guide.questions import Intent, find_careers
from app.guide.schemas import GuideCard
from app.memories.models import Memory, MemoryKind

CAREER_ANSWERS: dict[Intent, Callable[[CareerContent], Answer]] = {
    Intent.PAY: career_answers.answer_pay,
    Intent.HOURS: career_answers.answer_hours,
    Intent.SUBJECTS: career_answers.answer_subjects,
    Intent.ROUTES: career_answers.answer_routes,
    Intent.SKILLS: career_answers.answer_skills,
    Intent.GOAL: career_answers.answer_goal,
    Intent.DESCRIPTION: career_answers.answer_description,
}
# A question with one of these and no career is about the student's saved goal.
BACK_REFERENCES = frozenset({"i", "it", "that", "they", "them", "my"})
ACTIVITY_SCREENS = {"programme": "Programme", "taster": "Taster"}
# A disclosure that the filter misses most often ends here, so this reply also points to help.
UNKNOWN_REPLY = (
    "I don't know about that one. I stick to jobs, courses and ways into them. If something's "
    "worrying you, tell an adult you trust, or tap the help lines at the top."
)
LIBRARY_CARD = GuideCard(
    title="Career Library", subtitle="Browse every career", art="books", screen="CareerBrowser"
)
MATCHING_CARD = GuideCard(
    title="Match Finder", subtitle="Find jobs that suit you", art="compass", screen="CareerMatching"
)
QUESTS_CARD = GuideCard(
    title="Today's quests", subtitle="Three quick things to try", art="bullseye", screen="Quests"
)


def compose_answer(context: AnswerContext) -> Answer:
    answer = _answer_intent(context)
    if context.question.is_approximate and not context.question.topic:
        caveat = "I don't have that exact job, so this is the nearest name in my library."
        return replace(answer, text=f"{caveat} {answer.text}", is_final=True)
    return answer


def _answer_intent(context: AnswerContext) -> Answer:
    question, library = context.question, context.library
    if topic := question.topic:
        return Answer(topic.text, topic.cards, topic.follow_ups, is_final=True)
    match question.intent:
        case Intent.COMPARISON:
            return career_answers.answer_comparison(question.careers[:3])
        case Intent.HIGHEST_PAY:
            careers = list(library.careers.values())
            return career_answers.answer_highest_pay(
                careers, excludes_degree=question.excludes_degree
            )
        case Intent.IDEAS:
            return career_answers.answer_ideas(question.interests, library.careers)
        case Intent.SIMILAR:
            return career_answers.answer_similar(question.careers[0], library.careers)
        case Intent.WITHOUT_DEGREE:
            return _answer_without_degree(context)
        case Intent.REJECTION:
            text = (
                "Knowing what's not for you is useful, and the choice is yours. Tell me something "
                "you do enjoy, or let the Match Finder suggest a few jobs."
            )
            return Answer(text, [MATCHING_CARD], is_final=True)
        case Intent.COURSES:
            return study_answers.answer_courses(context)
        case Intent.APPRENTICESHIPS:
            return study_answers.answer_apprenticeships(context)
        case Intent.NEXT_STEP:
            return _answer_next_step(context)
        case Intent.MEMORY:
            return _answer_memory(context)
        case Intent.UNKNOWN:
            return Answer(UNKNOWN_REPLY, follow_ups=library.starter_questions)
        case _:
            return _answer_about_career(context)


def find_goal_career(library: GuideLibrary, memories: Sequence[Memory]) -> CareerContent | None:
    """Return the career of the newest goal that names one."""
    goals = (item.text for item in memories if item.kind == MemoryKind.GOAL)
    return next((career for goal in goals for career in find_careers(library, goal)), None)


def _list_activity_cards(context: AnswerContext, career: CareerContent) -> list[GuideCard]:
    suggestions = suggest_activities(ACTIVITIES.get(context.session), career.id, career.sector)
    finished_titles = [item.text for item in context.memories if item.kind == MemoryKind.ACTIVITY]
    return [
        GuideCard(
            title=item.title,
            subtitle=f"Try it: {item.context}",
            art=item.art,
            screen=ACTIVITY_SCREENS[item.kind],
            id=item.source_id,
        )
        for item in suggestions
        if item.kind in ACTIVITY_SCREENS
        and not any(item.title in title for title in finished_titles)
    ]


def _answer_about_career(context: AnswerContext) -> Answer:
    question = context.question
    answer_career = CAREER_ANSWERS[question.intent]
    if question.careers:
        answer = answer_career(question.careers[0])
        if question.intent in (Intent.GOAL, Intent.DESCRIPTION):
            activity_cards = _list_activity_cards(context, question.careers[0])[:1]
            return replace(answer, cards=answer.cards + activity_cards)
        return answer
    if question.interests:
        return career_answers.answer_ideas(question.interests, context.library.careers)

    words = question.text.split()
    names_other_job = question.intent == Intent.GOAL or not {"a", "an"}.isdisjoint(words)
    goal_career = find_goal_career(context.library, context.memories)
    if goal_career and not names_other_job and not BACK_REFERENCES.isdisjoint(words):
        answer = answer_career(goal_career)
        role = career_answers.format_role(goal_career)
        return replace(answer, text=f"Going by your goal of being {role}: {answer.text}")
    text = (
        "I can't find that job in my library, so I'd only be guessing. Try another name for it, "
        "or browse for one that's close."
    )
    if question.intent == Intent.GOAL:
        text += " If it's a goal of yours, you can add it to what I remember."
    return Answer(text, [LIBRARY_CARD])


def _answer_without_degree(context: AnswerContext) -> Answer:
    if careers := context.question.careers:
        return career_answers.answer_routes(careers[0])
    return career_answers.answer_without_degree(list(context.library.careers.values()))


def _answer_next_step(context: AnswerContext) -> Answer:
    activities = [item.text for item in context.memories if item.kind == MemoryKind.ACTIVITY]
    opening = f"You recently finished “{activities[0]}”. " if activities else ""
    career = find_goal_career(context.library, context.memories)
    if career is None:
        text = (
            "A good next step is to find a few jobs that suit you. Tell me a goal and I can be "
            "more exact."
        )
        return Answer(opening + text, [MATCHING_CARD, QUESTS_CARD])
    role = career_answers.format_role(career)
    return Answer(
        f"{opening}You told me you'd like to be {role}, so the next step is to get a feel for "
        "the work.",
        [*_list_activity_cards(context, career)[:2], career_answers.build_career_card(career)],
        [f"How do I become {role}?"],
    )


def _answer_memory(context: AnswerContext) -> Answer:
    if not context.memories:
        return Answer("I'm not holding any notes about you right now.", is_final=True)
    lines = "\n".join(f"• {item.text}" for item in context.memories)
    return Answer(f"Here's what I remember. You can delete any of it.\n{lines}", is_final=True)

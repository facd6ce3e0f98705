"""Answers about named careers, from the catalogue alone. Pure."""

from collections.abc import Sequence

from app.careers.content import CareerContent
from app.careers.schemas import MedianPay, PayRange
from app.guide.answer import Answer
from app.guide.content import GuideInterest
from app.guide.schemas import GuideCard
from app.guide.wording import join_words

MAX_CARD_COUNT = 4


def build_career_card(career: CareerContent) -> GuideCard:
    return GuideCard(
        title=career.title,
        subtitle="Career profile",
        art=career.art,
        screen="CareerProfile",
        id=career.id,
    )


def format_role(career: CareerContent) -> str:
    """Return the title for the middle of a sentence: "an actor", "a GP", "an HGV driver"."""
    title = career.title
    first_word = title.split()[0]
    if first_word[:2].isupper():
        return f"{'an' if first_word[0] in 'AEFHILMNORSX' else 'a'} {title}"
    title = title[0].lower() + title[1:] if title[1:].islower() else title
    return f"{'an' if title[0] in 'aeio' else 'a'} {title}"


def _list_follow_ups(career: CareerContent, asked: str) -> list[str]:
    role = format_role(career)
    questions = {
        "routes": f"How do I become {role}?",
        "pay": f"What does {role} earn?",
        "subjects": f"Which subjects help {role}?",
    }
    return [question for name, question in questions.items() if name != asked]


def _build_answer(career: CareerContent, text: str, asked: str = "") -> Answer:
    return Answer(text, [build_career_card(career)], _list_follow_ups(career, asked))


def _build_list_answer(opening: str, careers: Sequence[CareerContent]) -> Answer:
    return Answer(
        f"{opening}, have a look at these: {join_words([career.title for career in careers])}.",
        [build_career_card(career) for career in careers],
        [f"What does {format_role(career)} do?" for career in careers[:2]],
    )


def has_route(career: CareerContent, kind: str) -> bool:
    return any(route.kind == kind for route in career.routes)


def describe_pay(career: CareerContent) -> str:
    pay, role = career.pay, format_role(career)
    if isinstance(pay, MedianPay):
        figures = (
            f"Typical full-time pay in the group that includes {role} is £{pay.median:,} a year"
        )
    elif not isinstance(pay, PayRange):
        return f"Pay for {role} varies a lot, and I have no reliable figure for it."
    elif pay.measure == "middle_half":
        figures = (
            f"In the group that includes {role}, the middle half earn £{pay.low:,} to "
            f"£{pay.high:,} a year"
        )
    else:
        figures = (
            f"As {role} you might start on £{pay.low:,} a year and reach £{pay.high:,} with "
            "experience"
        )
    return f"{figures} ({pay.source}, {pay.year})."


def answer_pay(career: CareerContent) -> Answer:
    return _build_answer(career, describe_pay(career), "pay")


def answer_hours(career: CareerContent) -> Answer:
    hours = career.hours
    text = f"The usual pattern for {format_role(career)}: {hours.pattern}."
    if hours.low is not None and hours.high is not None:
        span = " to ".join(f"{value:g}" for value in sorted({hours.low, hours.high}))
        text += f" A typical week is {span} hours ({hours.source}, {hours.year})."
    return _build_answer(career, text)


def answer_subjects(career: CareerContent) -> Answer:
    text = (
        f"Helpful subjects for {format_role(career)}: {join_words(career.school_subjects)}. "
        "Each course or employer sets its own requirements, so check before you choose."
    )
    return _build_answer(career, text, "subjects")


def answer_skills(career: CareerContent) -> Answer:
    skills = join_words([skill.replace("_", " ") for skill in career.skills])
    return _build_answer(career, f"The skills that {format_role(career)} uses most: {skills}.")


def answer_routes(career: CareerContent) -> Answer:
    routes = "\n".join(f"• {route.detail}" for route in career.routes)
    return _build_answer(
        career, f"Here's how people become {format_role(career)}:\n{routes}", "routes"
    )


def answer_description(career: CareerContent) -> Answer:
    moments = "\n".join(f"• {entry.text}" for entry in career.day[:2])
    return _build_answer(
        career, f"{career.title}: {career.summary}\nPart of a typical day:\n{moments}"
    )


def answer_goal(career: CareerContent) -> Answer:
    text = (
        f"That's a goal worth exploring. {career.title}: {career.summary}\nOne way in: "
        f"{career.routes[0].detail}"
    )
    return _build_answer(career, text)


def answer_similar(career: CareerContent, careers_by_id: dict[str, CareerContent]) -> Answer:
    careers = [careers_by_id[key] for key in career.similar_career_ids][:MAX_CARD_COUNT]
    if not careers:
        return answer_description(career)
    return _build_list_answer(f"If you like the idea of being {format_role(career)}", careers)


def answer_without_degree(careers: Sequence[CareerContent]) -> Answer:
    """Show careers that have no university route, each from a different sector."""
    careers_by_sector = {
        career.sector: career
        for career in reversed(careers)
        if not has_route(career, "university") and has_route(career, "apprenticeship")
        if isinstance(career.pay, PayRange)
    }
    selected = list(careers_by_sector.values())[:MAX_CARD_COUNT]
    return _build_list_answer("Plenty of jobs need no degree. For a start", selected)


def answer_comparison(careers: Sequence[CareerContent]) -> Answer:
    paragraphs = [f"{career.title}: {career.summary} {describe_pay(career)}" for career in careers]
    if len({career.pay.measure for career in careers}) > 1:
        paragraphs.append("Their pay is measured in different ways, so compare it with care.")
    return Answer(
        "\n\n".join(paragraphs),
        [build_career_card(career) for career in careers],
        [f"How do I become {format_role(career)}?" for career in careers],
    )


def answer_highest_pay(careers: Sequence[CareerContent], *, excludes_degree: bool) -> Answer:
    """Rank by the experienced figure alone, since the other measures are not comparable with it."""
    candidates = [
        (career.pay.high, career)
        for career in careers
        if isinstance(career.pay, PayRange) and career.pay.measure == "starter_to_experienced"
        if not (excludes_degree and has_route(career, "university"))
    ]
    best = [career for _, career in sorted(candidates, key=lambda item: -item[0])[:3]]
    scope = "that have no university route" if excludes_degree else "in my library"
    lines = "\n".join(f"• {describe_pay(career)}" for career in best)
    return Answer(
        f"Of the jobs {scope}, these have the highest published pay for experienced "
        f"people:\n{lines}",
        [build_career_card(career) for career in best],
    )


def answer_ideas(
    interests: Sequence[GuideInterest], careers_by_id: dict[str, CareerContent]
) -> Answer:
    count_per_interest = max(1, MAX_CARD_COUNT // len(interests))
    career_ids = [key for interest in interests for key in interest.career_ids[:count_per_interest]]
    careers = [careers_by_id[key] for key in dict.fromkeys(career_ids)][:MAX_CARD_COUNT]
    names = join_words([interest.name for interest in interests])
    return _build_list_answer(f"If you're into {names}", careers)

"""Finds the activities that fit a career."""

from app.activities.catalogue import ActivityCatalogue
from app.activities.schemas import ActivityCareer, ActivitySuggestion, ActivitySummary

MAX_SUGGESTION_COUNT = 4


def _includes_career(careers: list[ActivityCareer], career_id: str) -> bool:
    return any(career.id == career_id for career in careers)


def _suggest_activity(activity: ActivitySummary, is_career_match: bool) -> ActivitySuggestion:
    return ActivitySuggestion.model_validate({**dict(activity), "is_career_match": is_career_match})


def suggest_activities(
    catalogue: ActivityCatalogue, career_id: str, sector_id: str
) -> list[ActivitySuggestion]:
    """Return the activities that name the career, then others of its sector."""
    suggestions = []
    for programme in catalogue.programmes:
        is_match = _includes_career(programme.careers, career_id)
        if is_match or programme.employer.sector_id == sector_id:
            suggestions.append(_suggest_activity(programme.activity, is_match))
    for taster in catalogue.tasters:
        is_match = _includes_career(taster.careers, career_id)
        if is_match or sector_id in taster.sector_ids:
            suggestions.append(
                ActivitySuggestion(
                    kind="taster",
                    source_id=taster.id,
                    title=f"{taster.subject} week",
                    context="Course taster",
                    art=taster.art,
                    is_career_match=is_match,
                )
            )
    for lesson in catalogue.lessons:
        if _includes_career(lesson.careers, career_id):
            suggestions.append(_suggest_activity(lesson.activity, is_career_match=True))
    suggestions.sort(key=lambda suggestion: not suggestion.is_career_match)
    return suggestions[:MAX_SUGGESTION_COUNT]

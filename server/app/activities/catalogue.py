from app.activities.schemas import Activity, ActivitySummary, Lesson, Programme, Taster
from app.core.errors import NotFoundError
from app.core.schemas import ApiModel


class ActivityCatalogue(ApiModel):
    programmes: list[Programme]
    tasters: list[Taster]
    lessons: list[Lesson]
    activities: dict[str, Activity]

    def get_activity(self, activity_id: str) -> Activity:
        if activity_id not in self.activities:
            raise NotFoundError("activity_not_found", "We can't find that activity.")
        return self.activities[activity_id]

    def get_taster(self, day: ActivitySummary) -> Taster:
        return next(taster for taster in self.tasters if taster.id == day.source_id)

    def find_adjacent_day(self, activity_id: str, offset: int) -> ActivitySummary | None:
        """Return the taster day `offset` days from `activity_id`, if both exist."""
        for taster in self.tasters:
            day_ids = [day.id for day in taster.days]
            if activity_id in day_ids:
                index = day_ids.index(activity_id) + offset
                return taster.days[index] if 0 <= index < len(day_ids) else None
        return None

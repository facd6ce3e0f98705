from sqlalchemy.orm import Session

from app.memories.models import MemoryKind
from app.memories.service import store_memory
from app.progression.rules import ActivityKind
from app.progression.service import RecordedActivity, activity_recorded

REMEMBERED_KINDS = frozenset(
    {
        ActivityKind.ASSESSMENT_COMPLETED,
        ActivityKind.BUSINESS_COMPLETED,
        ActivityKind.INTEREST_QUIZ_COMPLETED,
        ActivityKind.INTERVIEW_COMPLETED,
        ActivityKind.LESSON_COMPLETED,
        ActivityKind.PROGRAMME_COMPLETED,
        ActivityKind.TASTER_COMPLETED,
    }
)


@activity_recorded.connect
def remember_activity(session: Session, event: RecordedActivity) -> None:
    entry = event.entry
    if entry.kind in REMEMBERED_KINDS:
        store_memory(session, event.user, MemoryKind.ACTIVITY, entry.title, entry.occurred_at)

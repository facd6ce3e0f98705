from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base, PydanticJson
from app.progression.models import TITLE_LENGTH
from app.quests.catalogue import Goal
from app.quests.rules import Period, get_day_period

NOTE_LENGTH = 200


class ClassQuest(Base):
    """A quest that a teacher set. It keeps its own goals, so a content import cannot change it."""

    __tablename__ = "class_quests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("school_classes.id", ondelete="CASCADE"))
    title: Mapped[str] = mapped_column(String(TITLE_LENGTH))
    art: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    note: Mapped[str] = mapped_column(String(NOTE_LENGTH))
    goals: Mapped[list[Goal]] = mapped_column(PydanticJson(list[Goal]))
    lesson_id: Mapped[str | None] = mapped_column(String(SLUG_LENGTH))
    xp: Mapped[int]
    coins: Mapped[int]
    created_at: Mapped[datetime]
    # The last UK date on which work counts.
    due_on: Mapped[date]

    @property
    def period(self) -> Period:
        return Period(self.created_at, get_day_period(self.due_on).end)

    @property
    def target_count(self) -> int:
        return sum(goal.count for goal in self.goals)

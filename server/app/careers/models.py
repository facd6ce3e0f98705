from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.careers.schemas import DayEntry, EntryRoute, InterestProfile, Pay, WorkingHours
from app.core.tables import SLUG_LENGTH, Base, PydanticJson
from app.core.vocabulary import Skill


class Sector(Base):
    __tablename__ = "sectors"

    id: Mapped[str] = mapped_column(String(SLUG_LENGTH), primary_key=True)
    position: Mapped[int]
    name: Mapped[str] = mapped_column(String(80))
    art: Mapped[str] = mapped_column(String(SLUG_LENGTH))


class Career(Base):
    __tablename__ = "careers"

    id: Mapped[str] = mapped_column(String(SLUG_LENGTH), primary_key=True)
    title: Mapped[str] = mapped_column(String(80))
    alternative_titles: Mapped[list[str]] = mapped_column(JSON)
    # Cascades because an import removes sectors before it moves their careers.
    sector_id: Mapped[str] = mapped_column(ForeignKey("sectors.id", ondelete="CASCADE"))
    art: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    summary: Mapped[str] = mapped_column(String(300))
    soc_code: Mapped[str] = mapped_column(String(4))
    pay: Mapped[Pay] = mapped_column(PydanticJson(Pay))
    hours: Mapped[WorkingHours] = mapped_column(PydanticJson(WorkingHours))
    day: Mapped[list[DayEntry]] = mapped_column(PydanticJson(list[DayEntry]))
    skills: Mapped[list[Skill]] = mapped_column(PydanticJson(list[Skill]))
    school_subjects: Mapped[list[str]] = mapped_column(JSON)
    routes: Mapped[list[EntryRoute]] = mapped_column(PydanticJson(list[EntryRoute]))
    similar_career_ids: Mapped[list[str]] = mapped_column(JSON)
    interests: Mapped[InterestProfile] = mapped_column(PydanticJson(InterestProfile))
    course_subject_codes: Mapped[list[str]] = mapped_column(JSON)
    apprenticeship_references: Mapped[list[str]] = mapped_column(JSON)

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base, PydanticJson
from app.core.vocabulary import Region, Skill
from app.progression.rules import ActivityKind
from app.users.models import user_id_column

REF_ID_LENGTH = 160
TITLE_LENGTH = 200


class LedgerEntry(Base):
    """One activity or purchase. A user's XP, coins and skill XP are the sums of their entries."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        # With `score`, best scores are read from the index alone.
        Index(None, "user_id", "kind", "ref_id", "score"),
        Index(None, "user_id", "occurred_on"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    kind: Mapped[ActivityKind]
    # Empty for kinds that refer to nothing.
    ref_id: Mapped[str] = mapped_column(String(REF_ID_LENGTH))
    title: Mapped[str] = mapped_column(String(TITLE_LENGTH))
    score: Mapped[int | None]
    xp: Mapped[int]
    coins: Mapped[int]
    # The main skill; `skill_xp` has the share of each.
    skill: Mapped[Skill | None]
    skill_xp: Mapped[dict[Skill, int]] = mapped_column(PydanticJson(dict[Skill, int]))
    occurred_at: Mapped[datetime]
    # The UK date of `occurred_at`.
    occurred_on: Mapped[date]


class PassportEntry(Base):
    __tablename__ = "passport_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = user_id_column()
    skill: Mapped[Skill]
    source_kind: Mapped[ActivityKind]
    source_id: Mapped[str] = mapped_column(String(REF_ID_LENGTH))
    title: Mapped[str] = mapped_column(String(TITLE_LENGTH))
    note: Mapped[str] = mapped_column(String(1000), default="")
    occurred_on: Mapped[date]


class WeeklyScore(Base):
    """A user's XP in one UK week. The user's groups are copied here so that ranks use an index."""

    __tablename__ = "weekly_scores"
    __table_args__ = (
        Index(None, "week_start", "house_id", "is_hidden", "xp"),
        Index(None, "school_id", "week_start", "is_hidden", "xp"),
        Index(None, "week_start", "region_code", "is_hidden", "xp"),
        Index(None, "week_start", "is_hidden", "statement_item_count"),
    )

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    house_id: Mapped[int | None]
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    region_code: Mapped[Region | None]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    xp: Mapped[int]
    statement_item_count: Mapped[int] = mapped_column(default=0)


class UserBadge(Base):
    """An earned badge. It keeps its own wording, because certificates have no row in `badges`."""

    __tablename__ = "user_badges"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    badge_id: Mapped[str] = mapped_column(String(REF_ID_LENGTH), primary_key=True)
    name: Mapped[str] = mapped_column(String(TITLE_LENGTH))
    description: Mapped[str] = mapped_column(String(300))
    art: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    is_certificate: Mapped[bool]
    earned_at: Mapped[datetime]

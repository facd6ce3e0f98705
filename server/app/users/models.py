from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from app.core.tables import Base, PydanticJson
from app.core.vocabulary import Region
from app.users.avatar import DEFAULT_AVATAR, Avatar
from app.users.ledger_totals import LedgerTotals

EMAIL_LENGTH = 254
USERNAME_LENGTH = 30


class Role(StrEnum):
    STUDENT = "student"
    TEACHER = "teacher"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    PENDING_CONSENT = "pending_consent"
    DISABLED = "disabled"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("school_id", "username"),
        # Finds a school's moderators, which every chat request does, without reading its students.
        Index(None, "school_id", "role", "status"),
        CheckConstraint("coins >= 0", name="coins_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE, index=True)
    created_at: Mapped[datetime]

    email: Mapped[str | None] = mapped_column(String(EMAIL_LENGTH), unique=True)
    username: Mapped[str | None] = mapped_column(String(USERNAME_LENGTH))
    password_hash: Mapped[str] = mapped_column(String(128))
    must_change_password: Mapped[bool] = mapped_column(default=False)
    # Access tokens carry this number, so incrementing it revokes them.
    token_version: Mapped[int] = mapped_column(default=0)

    display_name: Mapped[str] = mapped_column(String(80))
    # Staff give no birth date.
    birth_date: Mapped[date | None]
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    # Null until a teacher confirms the student as a member of the school.
    school_confirmed_at: Mapped[datetime | None]
    house_id: Mapped[int | None]
    region_code: Mapped[Region | None]
    avatar: Mapped[Avatar] = mapped_column(PydanticJson(Avatar), default=DEFAULT_AVATAR)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    is_hidden_from_leaderboards: Mapped[bool] = mapped_column(default=False)
    muted_until: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    # Totals of the ledger. Only app.progression writes them.
    xp: Mapped[int] = mapped_column(default=0)
    coins: Mapped[int] = mapped_column(default=0)
    ledger_totals: Mapped[LedgerTotals] = mapped_column(
        PydanticJson(LedgerTotals), default=LedgerTotals
    )
    streak_days: Mapped[int] = mapped_column(default=0)
    last_active_date: Mapped[date | None]


def user_id_column(*, primary_key: bool = False) -> MappedColumn[UUID]:
    """Declare a row's owner. Deleting the user deletes the row."""
    return mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=primary_key)

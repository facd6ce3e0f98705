from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.core.vocabulary import Region
from app.schools.codes import CODE_LENGTH
from app.schools.roster import MAX_NAME_LENGTH
from app.users.models import user_id_column

SCHOOL_NAME_LENGTH = 120
CLASS_NAME_LENGTH = 40


class School(Base):
    __tablename__ = "schools"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(SCHOOL_NAME_LENGTH))
    region_code: Mapped[Region]
    # Permanent, because students without an email sign in with it.
    code: Mapped[str] = mapped_column(String(CODE_LENGTH), unique=True)


class SchoolClass(Base):
    __tablename__ = "school_classes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    teacher_id: Mapped[UUID] = user_id_column()
    name: Mapped[str] = mapped_column(String(CLASS_NAME_LENGTH))
    # Replaceable, and distinct from every school's code.
    code: Mapped[str] = mapped_column(String(CODE_LENGTH), unique=True)


class SchoolMember(Base):
    """A student's membership of the school in `User.school_id`. Only staff see the real name."""

    __tablename__ = "school_members"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("school_classes.id", ondelete="SET NULL")
    )
    # Empty for a student who signed up with a code, until a teacher adds the name.
    first_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), default="")
    last_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), default="")
    joined_at: Mapped[datetime]


class TeacherPasswordReset(Base):
    """The log of passwords that teachers have reset."""

    __tablename__ = "teacher_password_resets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = user_id_column()
    teacher_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    reset_at: Mapped[datetime]

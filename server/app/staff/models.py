from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.security import TOKEN_HASH_LENGTH
from app.core.tables import Base
from app.users.models import EMAIL_LENGTH, Role


class StaffInvitation(Base):
    """The only way to a staff account. Accepting an invitation deletes it."""

    __tablename__ = "staff_invitations"

    email: Mapped[str] = mapped_column(String(EMAIL_LENGTH), primary_key=True)
    role: Mapped[Role]
    # Null for a platform moderator.
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    token_hash: Mapped[str] = mapped_column(String(TOKEN_HASH_LENGTH), unique=True)
    expires_at: Mapped[datetime]

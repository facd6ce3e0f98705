from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.security import TOKEN_HASH_LENGTH
from app.core.tables import Base
from app.users.models import user_id_column

DEVICE_DESCRIPTION_LENGTH = 300


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes its refresh token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = user_id_column()
    # The number of rotations so far. A refresh token names the generation that it was issued for.
    generation: Mapped[int] = mapped_column(default=0)
    device_description: Mapped[str] = mapped_column(String(DEVICE_DESCRIPTION_LENGTH))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(String(TOKEN_HASH_LENGTH), unique=True)
    expires_at: Mapped[datetime]

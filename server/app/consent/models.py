from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.security import TOKEN_HASH_LENGTH
from app.core.tables import Base
from app.users.models import EMAIL_LENGTH, user_id_column


class ParentConsent(Base):
    __tablename__ = "parent_consents"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    # Null until the child gives an address.
    parent_email: Mapped[str | None] = mapped_column(String(EMAIL_LENGTH))
    token_hash: Mapped[str | None] = mapped_column(String(TOKEN_HASH_LENGTH), unique=True)
    token_expires_at: Mapped[datetime | None]
    # Set only while a new account waits. A paused school account is never purged.
    purge_at: Mapped[datetime | None] = mapped_column(index=True)
    granted_at: Mapped[datetime | None]
    withdrawal_token_hash: Mapped[str | None] = mapped_column(
        String(TOKEN_HASH_LENGTH), unique=True
    )

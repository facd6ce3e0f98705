from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.core.vocabulary import Region
from app.schools.codes import CODE_LENGTH


class School(Base):
    __tablename__ = "schools"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(120))
    region_code: Mapped[Region]
    # Permanent, because students without an email sign in with it.
    code: Mapped[str] = mapped_column(String(CODE_LENGTH), unique=True)
    is_chat_open: Mapped[bool] = mapped_column(default=True)

from sqlalchemy import String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base


class StoredDocument(Base):
    __tablename__ = "content_documents"

    name: Mapped[str] = mapped_column(String(SLUG_LENGTH), primary_key=True)
    checksum: Mapped[str] = mapped_column(String(64))
    json_text: Mapped[str] = mapped_column(MEDIUMTEXT)

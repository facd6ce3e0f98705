from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.business.schemas import BusinessPortfolio
from app.core.tables import Base, PydanticJson
from app.users.models import user_id_column


class StoredPortfolio(Base):
    __tablename__ = "business_portfolios"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    content: Mapped[BusinessPortfolio] = mapped_column(PydanticJson(BusinessPortfolio))
    revision: Mapped[int]

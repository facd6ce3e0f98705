from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from app.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 300
MAX_OFFSET = 1_000_000

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int


@dataclass(frozen=True)
class PageRange:
    limit: int = DEFAULT_PAGE_SIZE
    offset: int = 0

    def slice_items(self, items: list[ItemT]) -> list[ItemT]:
        return items[self.offset : self.offset + self.limit]


async def get_page_range(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> PageRange:
    return PageRange(limit, offset)


Pagination = Annotated[PageRange, Depends(get_page_range)]


def fetch_page(
    session: Session, statement: Select[ItemT], page_range: PageRange
) -> tuple[list[ItemT], int]:
    """Return one page of an ordered `statement`, and the row count of all pages."""
    rows = list(session.scalars(statement.limit(page_range.limit).offset(page_range.offset)))
    if page_range.offset == 0 and len(rows) < page_range.limit:
        return rows, len(rows)
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    return rows, session.execute(count_statement).scalar_one()

from typing import Annotated

from fastapi import APIRouter, Query

from app.apprenticeships import service
from app.apprenticeships.schemas import ApprenticeshipDetails, ApprenticeshipSummary
from app.core.database import DatabaseSession
from app.core.pagination import MAX_OFFSET, Page, PageRange
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentUser
from app.writes.dependencies import QueuedWrite

# Above the number of standards in England, so that the app can store the list from one response.
MAX_PAGE_SIZE = 1000

router = APIRouter(tags=["apprenticeships"], route_class=TransactionRoute)


@router.get("/apprenticeships")
def list_apprenticeships(
    user: CurrentUser,
    session: DatabaseSession,
    query: Annotated[str, Query(max_length=200)] = "",
    career_id: Annotated[str | None, Query(alias="careerId")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> Page[ApprenticeshipSummary]:
    standards = service.search_standards(session, query, career_id)
    return Page(items=PageRange(limit, offset).slice_items(standards), total_count=len(standards))


@router.get("/apprenticeships/{reference}")
def get_apprenticeship(
    reference: str, user: CurrentUser, session: DatabaseSession
) -> ApprenticeshipDetails:
    return service.get_details(session, user, reference)


@router.post("/apprenticeships/{reference}/exploration")
def explore_apprenticeship(reference: str, write: QueuedWrite) -> WriteResponse:
    reward = service.explore_standard(write.session, write.user, reference, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))

from fastapi import APIRouter

from app.business import service
from app.business.schemas import BusinessPortfolio, SavedPortfolio
from app.core.database import DatabaseSession
from app.core.documents import Document, DocumentSave
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["business"], route_class=TransactionRoute)


@router.get("/business")
def get_business(session: DatabaseSession, user: CurrentStudent) -> Document[BusinessPortfolio]:
    return service.get_portfolio(session, user)


@router.put("/business")
def save_business(body: DocumentSave[BusinessPortfolio], write: QueuedWrite) -> SavedPortfolio:
    return write.respond(service.save_portfolio(write.session, write.user, body, write.occurred_at))

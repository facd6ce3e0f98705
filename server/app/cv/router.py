from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.documents import DocumentSave
from app.core.routing import TransactionRoute
from app.cv import service, suggestions
from app.cv.schemas import CvContent, CvDocument, CvSuggestion, CvSuggestionRequest, SavedCv
from app.integrations.language_model import Provider
from app.users.dependencies import Claims, CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/cv", tags=["cv"], route_class=TransactionRoute)


@router.get("")
def get_cv(user: CurrentStudent, session: DatabaseSession) -> CvDocument:
    return service.get_cv(session, user)


@router.put("")
def save_cv(body: DocumentSave[CvContent], write: QueuedWrite) -> SavedCv:
    return write.respond(service.save_cv(write.session, write.user, body, write.occurred_at))


@router.post("/suggest")
async def suggest_cv_wording(
    body: CvSuggestionRequest, claims: Claims, provider: Provider, now: Now
) -> CvSuggestion:
    return await suggestions.suggest_wording(claims, body, provider, now)

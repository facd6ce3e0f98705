from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.guide import service
from app.guide.schemas import GuideConversation, GuideExchange, GuideMessageRequest
from app.integrations.language_model import Provider
from app.users.dependencies import Claims, CurrentStudent, LockedStudent

router = APIRouter(prefix="/guide/messages", tags=["guide"], route_class=TransactionRoute)


@router.get("")
def get_guide_conversation(
    user: CurrentStudent, session: DatabaseSession, provider: Provider, now: Now
) -> GuideConversation:
    return service.get_conversation(session, user, now, uses_model=provider.uses_model)


@router.post("")
async def send_guide_message(
    body: GuideMessageRequest, claims: Claims, provider: Provider, now: Now
) -> GuideExchange:
    return await service.answer_message(claims, body.text, provider, now)


@router.delete("", status_code=204)
def clear_guide_conversation(user: LockedStudent, session: DatabaseSession) -> None:
    service.clear_conversation(session, user)

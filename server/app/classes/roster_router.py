from uuid import UUID

from fastapi import APIRouter

from app.classes import passwords, roster_import
from app.classes.access import OwnClass
from app.classes.schemas import RosterPreview, RosterRequest, SignInCards
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.users.dependencies import Claims

router = APIRouter(prefix="/classes/{class_id}", tags=["classes"], route_class=TransactionRoute)


@router.post("/roster-preview")
def preview_roster(
    body: RosterRequest, school_class: OwnClass, session: DatabaseSession, now: Now
) -> RosterPreview:
    return roster_import.preview_roster(session, school_class, body.text, now)


@router.post("/roster")
async def import_roster(
    class_id: UUID, body: RosterRequest, claims: Claims, now: Now
) -> SignInCards:
    return await roster_import.import_roster(claims, class_id, body.text, now)


@router.post("/sign-in-cards")
async def replace_unused_cards(class_id: UUID, claims: Claims, now: Now) -> SignInCards:
    return await passwords.replace_unused_cards(claims, class_id, now)

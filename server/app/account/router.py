from fastapi import APIRouter

from app.account import service
from app.account.schemas import (
    AccountExport,
    AccountSettings,
    AccountSettingsChange,
    DeletionRequest,
    PasswordChange,
)
from app.auth.schemas import SignInResponse
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import Claims, CurrentStudent, SignedInUser
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/account", route_class=TransactionRoute)


@router.get("/settings", tags=["settings"])
def get_account_settings(student: CurrentStudent) -> AccountSettings:
    return service.build_settings(student)


@router.patch("/settings", tags=["settings"])
def change_account_settings(body: AccountSettingsChange, write: QueuedWrite) -> WriteResponse:
    service.change_settings(write.session, write.user, body, write.now)
    return write.respond(WriteResponse(reward=None))


@router.post("/password", tags=["account"])
async def change_password(body: PasswordChange, claims: Claims, now: Now) -> SignInResponse:
    return await service.change_password(claims, body, now)


@router.get("/export", tags=["account"])
def export_account(user: SignedInUser, session: DatabaseSession, now: Now) -> AccountExport:
    return service.export_account(session, user, now)


@router.post("/deletion", tags=["account"], status_code=204)
async def request_account_deletion(body: DeletionRequest, claims: Claims, now: Now) -> None:
    await service.request_deletion(claims, body.password, now)

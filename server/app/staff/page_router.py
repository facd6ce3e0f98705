"""The page that a staff invitation opens."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from app.core.clock import Now
from app.core.database import DatabaseSession, run_in_transaction
from app.core.routing import TransactionRoute
from app.core.security import hash_password
from app.pages.password_form import check_password_form
from app.pages.rendering import render_expired_link, render_message, render_page
from app.staff.invitations import accept_invitation, lock_invitation
from app.staff.models import StaffInvitation
from app.users.credentials import MIN_PASSWORD_LENGTH

MAX_NAME_LENGTH = 60
EXPIRED_ADVICE = "Ask the person who invited you to send a new invitation."

router = APIRouter(
    prefix="/staff-invitations", include_in_schema=False, route_class=TransactionRoute
)


@router.get("/{token}")
def show_invitation_form(token: str, session: DatabaseSession, now: Now) -> HTMLResponse:
    invitation = lock_invitation(session, token, now)
    return _render_form(invitation) if invitation else render_expired_link(EXPIRED_ADVICE)


@router.post("/{token}")
async def submit_invitation_form(
    token: str,
    now: Now,
    name: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    invitation = await run_in_transaction(lock_invitation, token, now)
    if invitation is None:
        return render_expired_link(EXPIRED_ADVICE)
    name = " ".join(name.split())
    if error := _check_name(name) or check_password_form(password, confirmation):
        return _render_form(invitation, name, error)
    password_hash = await hash_password(password)
    if await run_in_transaction(accept_invitation, token, name, password_hash, now) is None:
        return render_expired_link(EXPIRED_ADVICE)
    return render_message(
        "Your account is ready",
        f"Open Someday Isles and sign in with {invitation.email} and your new password.",
        pose="cheer",
    )


def _check_name(name: str) -> str | None:
    if 0 < len(name) <= MAX_NAME_LENGTH:
        return None
    return f"Enter your name, in up to {MAX_NAME_LENGTH} characters."


def _render_form(
    invitation: StaffInvitation, name: str = "", error: str | None = None
) -> HTMLResponse:
    return render_page(
        "staff/templates/invitation.html",
        f"Set up your {invitation.role} account",
        status_code=422 if error else 200,
        email=invitation.email,
        name=name,
        max_name_length=MAX_NAME_LENGTH,
        min_length=MIN_PASSWORD_LENGTH,
        error=error,
    )

"""The page that a password reset link opens."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from app.auth.password_reset import complete_reset, find_reset
from app.core.clock import Now
from app.core.database import DatabaseSession, run_in_transaction
from app.core.routing import TransactionRoute
from app.core.security import hash_password
from app.pages.password_form import check_password_form, render_password_form
from app.pages.rendering import render_expired_link, render_message

FORM_TITLE = "Choose a new password"
EXPIRED_ADVICE = "Open Someday Isles and ask for a new one from the sign-in screen."

router = APIRouter(prefix="/password-reset", include_in_schema=False, route_class=TransactionRoute)


@router.get("/{token}")
def show_reset_form(token: str, session: DatabaseSession, now: Now) -> HTMLResponse:
    if find_reset(session, token, now) is None:
        return render_expired_link(EXPIRED_ADVICE)
    return render_password_form(FORM_TITLE)


@router.post("/{token}")
async def submit_reset_form(
    token: str,
    now: Now,
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    if await run_in_transaction(find_reset, token, now) is None:
        return render_expired_link(EXPIRED_ADVICE)
    if error := check_password_form(password, confirmation):
        return render_password_form(FORM_TITLE, error)
    if not await run_in_transaction(complete_reset, token, await hash_password(password), now):
        return render_expired_link(EXPIRED_ADVICE)
    return render_message(
        "Password changed", "Open Someday Isles and sign in with your new password.", pose="cheer"
    )

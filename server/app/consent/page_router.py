"""The pages that a parent's links open. Mail scanners follow links, so a GET changes nothing."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from app.consent import service
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.pages.rendering import render_expired_link, render_message, render_page

EXPIRED_ADVICE = "If your child is still waiting, they can send you a new link from the app."
CLOSED_ADVICE = "The account that it belonged to is already closed."

router = APIRouter(include_in_schema=False, route_class=TransactionRoute)


@router.get("/consent/{token}")
def show_consent_form(token: str, session: DatabaseSession, now: Now) -> HTMLResponse:
    child = service.find_waiting_child(session, token, now)
    if child is None:
        return render_expired_link(EXPIRED_ADVICE)
    return render_page(
        "consent/templates/request.html",
        "Can your child play?",
        account_name=child.email or child.username,
        is_new_account=service.is_new_account(session, child),
    )


@router.post("/consent/{token}")
def submit_consent_form(
    token: str,
    decision: Annotated[Literal["grant", "refuse"], Form()],
    session: DatabaseSession,
    now: Now,
) -> HTMLResponse:
    child = service.find_waiting_child(session, token, now)
    if child is None:
        return render_expired_link(EXPIRED_ADVICE)
    if decision == "refuse":
        service.refuse_consent(session, child)
        return render_message(
            "Thanks for telling us",
            "Your child can't play, and we have deleted your email address.",
            pose="rest",
        )
    service.grant_consent(session, child, now)
    return render_message(
        "Thank you!",
        "Your child can open the app and start exploring.",
        "We've emailed you a link to keep, in case you ever change your mind.",
        pose="cheer",
    )


@router.get("/consent-withdrawal/{token}")
def show_withdrawal_form(token: str, session: DatabaseSession) -> HTMLResponse:
    child = service.find_consented_child(session, token)
    if child is None:
        return render_expired_link(CLOSED_ADVICE)
    return render_page(
        "consent/templates/withdrawal.html",
        "Withdraw your consent?",
        account_name=child.email or child.username,
    )


@router.post("/consent-withdrawal/{token}")
def submit_withdrawal_form(token: str, session: DatabaseSession, now: Now) -> HTMLResponse:
    child = service.find_consented_child(session, token)
    if child is None:
        return render_expired_link(CLOSED_ADVICE)
    service.withdraw_consent(session, child, now)
    return render_message(
        "The account is closed",
        "Your child has been signed out, and their data will be deleted within 30 days.",
        pose="rest",
    )

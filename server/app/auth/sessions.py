"""Device sessions and their rotating refresh tokens.

A refresh token is a signed (session id, generation) pair, so the current token can be issued again.
That lets a device repeat a refresh whose response it never received.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.auth.models import DEVICE_DESCRIPTION_LENGTH, DeviceSession
from app.auth.schemas import Device, SignInResponse
from app.core.security import AccessClaims, create_access_token, sign_claims, verify_claims
from app.profiles.service import build_profile
from app.users.models import User, UserStatus

SESSION_IDLE_LIFETIME = timedelta(days=90)


def start_session(
    session: Session, user: User, device: Device | None, now: datetime
) -> SignInResponse:
    device_session = DeviceSession(
        user_id=user.id,
        device_description=device.format_label()[:DEVICE_DESCRIPTION_LENGTH] if device else "",
        created_at=now,
        expires_at=now + SESSION_IDLE_LIFETIME,
    )
    session.add(device_session)
    session.flush()
    return _issue_tokens(session, user, device_session, now)


def refresh_session(session: Session, refresh_token: str, now: datetime) -> SignInResponse | None:
    """Rotate the token. Return None, so that a revocation still commits, when it is refused."""
    session_id, generation = _decode_refresh_token(refresh_token)
    device_session = session.get(DeviceSession, session_id, with_for_update=True)
    if device_session is None or device_session.expires_at <= now:
        return None
    user = session.get_one(User, device_session.user_id)
    # An older token means that two parties hold this session.
    is_reused = generation < device_session.generation - 1
    if is_reused or user.status == UserStatus.DISABLED:
        session.delete(device_session)
        return None
    device_session.generation = generation + 1
    device_session.expires_at = now + SESSION_IDLE_LIFETIME
    return _issue_tokens(session, user, device_session, now)


def end_session(session: Session, refresh_token: str) -> None:
    session_id, _ = _decode_refresh_token(refresh_token)
    session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))


def _issue_tokens(
    session: Session, user: User, device_session: DeviceSession, now: datetime
) -> SignInResponse:
    payload = {"sid": str(device_session.id), "gen": device_session.generation}
    return SignInResponse(
        access_token=create_access_token(AccessClaims(user.id, user.token_version), now),
        refresh_token=sign_claims(payload),
        user=build_profile(session, user, now),
    )


def _decode_refresh_token(refresh_token: str) -> tuple[UUID, int]:
    payload = verify_claims(refresh_token, ["sid", "gen"])
    return UUID(payload["sid"]), payload["gen"]

from datetime import datetime, timedelta

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.security import generate_token, hash_token
from app.core.settings import build_public_url
from app.mail.service import MailLink, queue_mail
from app.schools.models import School
from app.staff.models import StaffInvitation
from app.users.credentials import EmailAddress
from app.users.models import Role, User
from app.users.service import create_user, find_user_by_email

INVITATION_LIFETIME = timedelta(days=7)


class InvitationError(ValueError):
    pass


def invite_staff(
    session: Session, typed_email: str, role: Role, school: School | None, now: datetime
) -> None:
    """Mail a link that creates the account. An earlier link to the same address stops working."""
    try:
        email = TypeAdapter(EmailAddress).validate_python(typed_email)
    except ValidationError as error:
        raise InvitationError(f"{typed_email!r} is not an email address.") from error
    if role == Role.STUDENT:
        raise InvitationError("The role must be teacher or moderator.")
    if role == Role.TEACHER and school is None:
        raise InvitationError("A teacher must belong to a school.")
    if find_user_by_email(session, email) is not None:
        raise InvitationError(f"{email} already has an account.")
    token = generate_token()
    session.merge(
        StaffInvitation(
            email=email,
            role=role,
            school_id=school.id if school else None,
            token_hash=hash_token(token),
            expires_at=now + INVITATION_LIFETIME,
        )
    )
    queue_mail(
        session,
        recipient=email,
        subject="Your invitation to Someday Isles",
        paragraphs=[
            f"You are invited to Someday Isles as a {role} for "
            f"{school.name if school else 'the whole platform'}.",
            f"The link works once, for {INVITATION_LIFETIME.days} days. "
            "If you weren't expecting it, you can ignore this email.",
        ],
        link=MailLink("Set up your account", build_public_url(f"/staff-invitations/{token}")),
    )


def lock_invitation(session: Session, token: str, now: datetime) -> StaffInvitation | None:
    """Return the invitation of `token`, unless it has expired or its address has an account."""
    invitation = session.scalar(
        select(StaffInvitation)
        .where(StaffInvitation.token_hash == hash_token(token), StaffInvitation.expires_at > now)
        .with_for_update()
    )
    if invitation is None or find_user_by_email(session, invitation.email) is not None:
        return None
    return invitation


def accept_invitation(
    session: Session, token: str, display_name: str, password_hash: str, now: datetime
) -> User | None:
    invitation = lock_invitation(session, token, now)
    if invitation is None:
        return None
    session.delete(invitation)
    return create_user(
        session,
        role=invitation.role,
        password_hash=password_hash,
        now=now,
        email=invitation.email,
        school_id=invitation.school_id,
        display_name=display_name,
    )


def delete_expired_invitations(session: Session, now: datetime) -> None:
    session.execute(delete(StaffInvitation).where(StaffInvitation.expires_at <= now))

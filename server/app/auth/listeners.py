from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.auth.models import DeviceSession, PasswordReset
from app.users.models import User
from app.users.service import access_revoked


@access_revoked.connect
def delete_credentials(session: Session, user: User) -> None:
    session.execute(delete(DeviceSession).where(DeviceSession.user_id == user.id))
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))

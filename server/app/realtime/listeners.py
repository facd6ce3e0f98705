from sqlalchemy.orm import Session

from app.realtime.publishing import close_user_sockets
from app.users.models import User
from app.users.service import access_revoked


@access_revoked.connect
def close_sockets(session: Session, user: User) -> None:
    close_user_sockets(session, user.id)

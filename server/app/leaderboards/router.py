from datetime import datetime

from fastapi import APIRouter, WebSocket
from sqlalchemy.orm import Session

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.leaderboards.live import list_topics
from app.leaderboards.schemas import Board, Leaderboard
from app.leaderboards.service import build_leaderboard
from app.realtime.sockets import serve_socket
from app.users.dependencies import CurrentStudent
from app.users.models import Role, User
from app.users.service import authorize_user

router = APIRouter(prefix="/leaderboards", tags=["leaderboards"], route_class=TransactionRoute)


@router.get("/{board}")
def get_leaderboard(
    board: Board, student: CurrentStudent, session: DatabaseSession, now: Now
) -> Leaderboard:
    return build_leaderboard(session, student, board, now)


@router.websocket("/{board}/socket")
async def watch_leaderboard(websocket: WebSocket, board: Board) -> None:
    def select_topics(session: Session, user: User, now: datetime) -> list[str]:
        return list_topics([board], authorize_user(user, Role.STUDENT))

    await serve_socket(websocket, select_topics)

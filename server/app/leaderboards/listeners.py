from sqlalchemy.orm import Session

from app.leaderboards.live import announce_change, list_topics
from app.leaderboards.schemas import Board
from app.progression.rules import ActivityKind
from app.progression.service import RecordedActivity, activity_recorded


@activity_recorded.connect
def announce_score(session: Session, event: RecordedActivity) -> None:
    if event.entry.xp == 0:
        return
    boards = [Board.HOUSE, Board.SCHOOL, Board.REGION]
    if event.entry.kind == ActivityKind.STATEMENT_CHALLENGE_ITEM:
        boards.append(Board.STATEMENT)
    announce_change(session, list_topics(boards, event.user))

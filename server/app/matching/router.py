from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.matching import service
from app.matching.content import INTEREST_CARDS
from app.matching.schemas import CareerMatches, InterestQuiz, InterestQuizRequest, SavedInterestQuiz
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["matching"], route_class=TransactionRoute)


@router.get("/interest-quiz")
def get_interest_quiz(user: CurrentStudent, session: DatabaseSession) -> InterestQuiz:
    return InterestQuiz(cards=INTEREST_CARDS.get(session))


@router.put("/interest-quiz/answers")
def save_interest_answers(body: InterestQuizRequest, write: QueuedWrite) -> SavedInterestQuiz:
    reward = service.save_answers(write.session, write.user, body.answers, write.occurred_at)
    result = service.get_match_result(write.session, write.user)
    return write.respond(SavedInterestQuiz(reward=reward, result=result))


@router.get("/career-matches")
def get_career_matches(user: CurrentStudent, session: DatabaseSession) -> CareerMatches:
    return CareerMatches(result=service.get_match_result(session, user))

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.careers.service import get_career, list_careers, summarize_careers
from app.catalogue.documents import cache_until_import
from app.core.errors import InvalidInputError
from app.matching import rules
from app.matching.content import INTEREST_CARDS
from app.matching.models import QuizResult
from app.matching.rules import Candidate, CardAnswer, Interest, Match, MatchStrength
from app.matching.schemas import CareerMatch, InterestResult, MatchResult, TopInterest
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

SELECT_SCORES = select(QuizResult.user_id, QuizResult.scores).where(
    QuizResult.user_id.in_(bindparam("user_ids"))
)


@dataclass(frozen=True)
class InterestCount:
    interest: Interest
    student_count: int


def save_answers(
    session: Session, user: User, answers: Mapping[str, CardAnswer], occurred_at: datetime
) -> Reward | None:
    """Replace the student's result, unless a later quiz has already arrived from another device."""
    cards = INTEREST_CARDS.get(session)
    if any(card.id not in answers for card in cards):
        raise InvalidInputError("quiz_incomplete", "Some cards have no answer. Try the quiz again.")

    scores = rules.score_answers([(card.interest, answers[card.id]) for card in cards])
    result = session.get(QuizResult, user.id)
    if result is None:
        result = QuizResult(user_id=user.id, completed_at=occurred_at)
        session.add(result)
    if result.completed_at <= occurred_at:
        result.scores = scores
        result.liked_card_ids = [card.id for card in cards if answers[card.id] is CardAnswer.YES]
        result.completed_at = occurred_at
    return record_activity(
        session, user, ActivityKind.INTEREST_QUIZ_COMPLETED, "", "Interest quiz", occurred_at
    )


def get_match_result(session: Session, user: User) -> MatchResult | None:
    result = session.get(QuizResult, user.id)
    if result is None:
        return None
    ranking = rules.rank_careers(result.scores, _list_candidates(session))
    best_matches = rules.select_best_matches(ranking)
    surprises = rules.select_surprises(ranking, best_matches)
    matches = _describe_matches(session, user, best_matches + surprises)
    return MatchResult(
        completed_at=result.completed_at,
        scores=[InterestResult(interest=key, score=result.scores[key]) for key in Interest],
        top_interests=_describe_top_interests(session, result),
        matches=matches[: len(best_matches)],
        surprises=matches[len(best_matches) :],
        interest_by_career_id={
            match.career_id: match.shared_interests[0]
            for match in ranking
            if match.strength is not MatchStrength.POSSIBLE
        },
    )


def get_top_interests(session: Session, user_ids: Collection[UUID]) -> dict[UUID, list[Interest]]:
    """Return up to three interests, strongest first, for each user who has taken the quiz."""
    results = session.execute(SELECT_SCORES, {"user_ids": list(user_ids)})
    return {result.user_id: rules.find_top_interests(result.scores) for result in results}


def count_top_interests(session: Session, user_ids: Collection[UUID]) -> list[InterestCount]:
    """Count the users by their strongest interest, most common first."""
    counts = Counter(
        interests[0] for interests in get_top_interests(session, user_ids).values() if interests
    )
    ranked_interests = sorted(Interest, key=lambda interest: -counts[interest])
    return [InterestCount(key, counts[key]) for key in ranked_interests if counts[key]]


@cache_until_import
def _list_candidates(session: Session) -> list[Candidate]:
    return [
        Candidate(item.id, item.sector, {key: getattr(item.interests, key) for key in Interest})
        for item in list_careers(session)
    ]


def _describe_top_interests(session: Session, result: QuizResult) -> list[TopInterest]:
    liked_cards = [card for card in INTEREST_CARDS.get(session) if card.id in result.liked_card_ids]
    return [
        TopInterest(
            interest=interest,
            liked_card_texts=[card.text for card in liked_cards if card.interest == interest],
        )
        for interest in rules.find_top_interests(result.scores)
    ]


def _describe_matches(session: Session, user: User, matches: Sequence[Match]) -> list[CareerMatch]:
    careers = [get_career(session, match.career_id) for match in matches]
    summaries = summarize_careers(session, user, careers)
    return [
        CareerMatch(
            career=summary,
            career_summary=career.summary,
            strength=match.strength,
            shared_interests=match.shared_interests,
        )
        for match, career, summary in zip(matches, careers, summaries, strict=True)
    ]

from httpx2 import Response
from sqlalchemy.orm import Session

from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from tests.support.client import UserClient
from tests.support.clock import START_TIME


def set_coins(session: Session, student: UserClient, coin_count: int) -> None:
    student.user.coins = coin_count
    session.commit()


def get_coins(student: UserClient) -> int:
    return int(student.get("/world").json()["stats"]["coins"])


def record_explorations(session: Session, student: UserClient, count: int) -> Reward:
    """Record `count` explored careers and return the reward of the last."""
    user = student.user
    session.refresh(user)
    rewards = [
        record_activity(
            session, user, ActivityKind.CAREER_EXPLORED, f"career-{index}", "Career", START_TIME
        )
        for index in range(count)
    ]
    session.commit()
    assert rewards[-1] is not None
    return rewards[-1]


def buy_decoration(student: UserClient, decoration_id: str, slot_index: int) -> Response:
    body = {"decorationId": decoration_id, "slotIndex": slot_index}
    return student.post("/dorm/purchases", json=body)


def adopt_pet(student: UserClient, name: str = "Pickle", species: str = "dragon") -> Response:
    return student.post("/pet", json={"species": species, "name": name})

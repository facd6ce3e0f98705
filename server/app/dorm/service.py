from datetime import datetime

from sqlalchemy.orm import Session

from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.dorm import rules
from app.dorm.content import DECORATIONS, DecorationContent
from app.dorm.models import DormLayout
from app.dorm.schemas import Decoration, Dorm, DormSlot
from app.progression.badges import get_earned_badge_ids
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity, spend_coins
from app.trophies.service import list_unmet_requirements
from app.users.models import User


def build_dorm(session: Session, user: User, now: datetime) -> Dorm:
    owned_ids = _get_owned_ids(session, user)
    requirements = list_unmet_requirements(session, user, now)
    return Dorm(
        slots=[
            DormSlot(index=index, zone=rules.SLOT_ZONES[index], decoration_id=decoration_id)
            for index, decoration_id in enumerate(_get_layout(session, user))
        ],
        decorations=[
            Decoration(
                id=decoration.id,
                name=decoration.name,
                art=decoration.art,
                zone=decoration.zone,
                is_owned=decoration.id in owned_ids,
                price=decoration.price,
                requirement=requirements.get(decoration.badge_id) if decoration.badge_id else None,
            )
            for decoration in DECORATIONS.get(session)
        ],
    )


def assign_slot(session: Session, user: User, slot_index: int, decoration_id: str | None) -> None:
    """Place or move an owned decoration, or empty the slot when `decoration_id` is None."""
    if decoration_id is not None:
        decoration = _get_decoration(session, decoration_id)
        if decoration.id not in _get_owned_ids(session, user):
            raise ConflictError("decoration_not_owned", "That decoration isn't yours yet.")
        if decoration.zone != rules.SLOT_ZONES[slot_index]:
            raise InvalidInputError("wrong_zone", f"That one goes on the {decoration.zone}.")
    layout = rules.assign_slot(_get_layout(session, user), slot_index, decoration_id)
    session.merge(DormLayout(user_id=user.id, decoration_ids=layout))


def buy_decoration(
    session: Session, user: User, decoration_id: str, slot_index: int, occurred_at: datetime
) -> Reward | None:
    """Buy a decoration and place it. One that `user` already owns is placed without a charge."""
    decoration = _get_decoration(session, decoration_id)
    reward = None
    if decoration.price is not None and decoration.id not in _get_owned_ids(session, user):
        title = f"Bought a decoration: {decoration.name}"
        spend_coins(session, user, decoration.price, title, occurred_at)
        reward = record_activity(
            session, user, ActivityKind.DECORATION_BOUGHT, decoration.id, title, occurred_at
        )
    assign_slot(session, user, slot_index, decoration.id)
    return reward


def _get_decoration(session: Session, decoration_id: str) -> DecorationContent:
    for decoration in DECORATIONS.get(session):
        if decoration.id == decoration_id:
            return decoration
    raise NotFoundError("decoration_not_found", "We can't find that decoration.")


def _get_owned_ids(session: Session, user: User) -> set[str]:
    badge_ids = get_earned_badge_ids(session, user)
    return get_recorded_ref_ids(session, user.id, ActivityKind.DECORATION_BOUGHT) | {
        decoration.id
        for decoration in DECORATIONS.get(session)
        if decoration.starter_slot_index is not None or decoration.badge_id in badge_ids
    }


def _get_layout(session: Session, user: User) -> list[str | None]:
    if layout := session.get(DormLayout, user.id):
        return layout.decoration_ids
    starter_ids = {item.starter_slot_index: item.id for item in DECORATIONS.get(session)}
    return [starter_ids.get(index) for index in range(rules.SLOT_COUNT)]

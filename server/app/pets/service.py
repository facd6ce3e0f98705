from datetime import datetime

from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError, NotFoundError
from app.pets import rules
from app.pets.models import Pet, PetSpecies
from app.pets.schemas import PetSummary
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity, spend_coins
from app.users.models import User

# Teachers can read ledger titles, so these omit the pet's name.
ADOPTION_TITLE = "Adopted a pet"
MEAL_TITLE = "Fed a pet"


def find_pet(session: Session, user: User) -> Pet | None:
    return session.get(Pet, user.id)


def get_pet(session: Session, user: User) -> Pet:
    pet = find_pet(session, user)
    if pet is None:
        raise NotFoundError("pet_not_found", "Adopt a pet first.")
    return pet


def summarize_pet(pet: Pet, now: datetime) -> PetSummary:
    last_care_date = to_uk_date(pet.last_fed_at or pet.adopted_at)
    unfed_day_count = rules.count_unfed_days(last_care_date, to_uk_date(now))
    return PetSummary(
        species=pet.species,
        name=pet.name,
        happiness=rules.compute_happiness(pet.happiness, unfed_day_count),
        is_hungry=unfed_day_count > 0,
        last_fed_at=pet.last_fed_at,
    )


def adopt_pet(
    session: Session, user: User, species: PetSpecies, name: str, occurred_at: datetime
) -> Reward | None:
    if find_pet(session, user) is not None:
        raise ConflictError("pet_already_adopted", "You already have a pet in your dorm.")
    session.add(
        Pet(
            user_id=user.id,
            species=species,
            name=name,
            happiness=rules.INITIAL_HAPPINESS,
            adopted_at=occurred_at,
        )
    )
    return record_activity(session, user, ActivityKind.PET_ADOPTED, "", ADOPTION_TITLE, occurred_at)


def rename_pet(session: Session, user: User, name: str) -> None:
    get_pet(session, user).name = name


def feed_pet(session: Session, user: User, occurred_at: datetime) -> Reward | None:
    pet = get_pet(session, user)
    fed_at = max(occurred_at, pet.adopted_at)
    if pet.last_fed_at is not None and to_uk_date(fed_at) <= to_uk_date(pet.last_fed_at):
        raise ConflictError("pet_already_fed", f"{pet.name} has already eaten today.")
    spend_coins(session, user, rules.MEAL_PRICE, MEAL_TITLE, fed_at)
    pet.happiness = rules.compute_happiness_after_meal(summarize_pet(pet, fed_at).happiness)
    pet.last_fed_at = fed_at
    return record_activity(session, user, ActivityKind.PET_FED, "", MEAL_TITLE, fed_at)

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from app.core.schemas import ApiModel, RequestModel
from app.pets import rules
from app.pets.models import PetSpecies
from app.progression.schemas import WriteResponse


def normalize_name(text: str) -> str:
    name = " ".join(text.split())
    if not 1 <= len(name) <= rules.MAX_NAME_LENGTH:
        raise ValueError(f"Choose a name of 1 to {rules.MAX_NAME_LENGTH} characters.")
    return name


class PetNameRequest(RequestModel):
    name: Annotated[str, AfterValidator(normalize_name)]


class PetAdoptionRequest(PetNameRequest):
    species: PetSpecies


class PetSummary(ApiModel):
    species: PetSpecies
    name: str
    happiness: int
    is_hungry: bool
    last_fed_at: datetime | None


class PetCare(ApiModel):
    """The pet, and the values with which the app previews a write while offline."""

    pet: PetSummary | None
    meal_price: int = rules.MEAL_PRICE
    happiness_per_meal: int = rules.HAPPINESS_PER_MEAL
    initial_happiness: int = rules.INITIAL_HAPPINESS
    max_happiness: int = rules.MAX_HAPPINESS
    max_name_length: int = rules.MAX_NAME_LENGTH


class SavedPet(WriteResponse):
    pet: PetSummary

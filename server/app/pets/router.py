from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.pets import service
from app.pets.schemas import PetAdoptionRequest, PetCare, PetNameRequest, SavedPet
from app.progression.schemas import Reward
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite, Write

router = APIRouter(prefix="/pet", tags=["pets"], route_class=TransactionRoute)


def _respond_with_pet(write: Write, reward: Reward | None = None) -> SavedPet:
    pet = service.summarize_pet(service.get_pet(write.session, write.user), write.now)
    return write.respond(SavedPet(pet=pet, reward=reward))


@router.get("")
def get_pet_care(user: CurrentStudent, session: DatabaseSession, now: Now) -> PetCare:
    pet = service.find_pet(session, user)
    return PetCare(pet=service.summarize_pet(pet, now) if pet else None)


@router.post("")
def adopt_pet(body: PetAdoptionRequest, write: QueuedWrite) -> SavedPet:
    reward = service.adopt_pet(
        write.session, write.user, body.species, body.name, write.occurred_at
    )
    return _respond_with_pet(write, reward)


@router.put("/name")
def rename_pet(body: PetNameRequest, write: QueuedWrite) -> SavedPet:
    service.rename_pet(write.session, write.user, body.name)
    return _respond_with_pet(write)


@router.post("/meals")
def feed_pet(write: QueuedWrite) -> SavedPet:
    reward = service.feed_pet(write.session, write.user, write.occurred_at)
    return _respond_with_pet(write, reward)

from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.core.vocabulary import Skill
from app.progression.schemas import WriteResponse
from app.skills import service
from app.skills.schemas import GardenThemeRequest, SkillEvidence, SkillsGarden
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/skills", tags=["skills"], route_class=TransactionRoute)


@router.get("")
def get_skills_garden(user: CurrentStudent, session: DatabaseSession) -> SkillsGarden:
    return service.build_garden(session, user)


@router.get("/{skill}/evidence")
def list_skill_evidence(
    skill: Skill, user: CurrentStudent, session: DatabaseSession
) -> Page[SkillEvidence]:
    evidence = service.list_evidence(session, user, skill)
    return Page(items=evidence, total_count=len(evidence))


@router.put("/theme")
def save_garden_theme(body: GardenThemeRequest, write: QueuedWrite) -> WriteResponse:
    service.save_theme(write.session, write.user, body.theme)
    return write.respond(WriteResponse())

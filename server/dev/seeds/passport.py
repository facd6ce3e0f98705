from uuid import uuid4

from sqlalchemy.orm import Session

from app.core.vocabulary import Skill
from app.passport.models import ExperienceCategory
from app.passport.schemas import ExperienceInput
from app.passport.service import save_experience
from dev.demo_world import DemoWorld

EXPERIENCES = [
    ExperienceInput(
        category=ExperienceCategory.SPORT,
        skill=Skill.LEADERSHIP,
        title="Netball vice-captain",
        note="I ran the warm-ups and sorted lifts for away matches.",
    ),
    ExperienceInput(
        category=ExperienceCategory.CARING,
        skill=Skill.EMPATHY,
        title="Helping Grandad on Sundays",
        note="I do his shopping and set up his video calls.",
    ),
]


def seed(session: Session, demo: DemoWorld) -> None:
    for experience in EXPERIENCES:
        save_experience(session, demo.student, uuid4(), experience, demo.now)

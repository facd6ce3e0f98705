import random
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from app.careers.service import explore_career, list_careers
from app.pins.models import PinKind
from app.pins.schemas import PinRequest
from app.pins.service import save_pin
from dev.demo_world import DemoWorld

# Three weeks of play that end in a streak of five days.
PLAY_DAYS_AGO = (21, 20, 18, 17, 14, 13, 12, 10, 8, 7, 4, 3, 2, 1, 0)
CAREERS_PER_DAY = 2


def seed(session: Session, demo: DemoWorld) -> None:
    generator = random.Random(1)
    career_ids = sorted(career.id for career in list_careers(session))

    student_days = PLAY_DAYS_AGO * CAREERS_PER_DAY
    days_by_student = {demo.student: student_days, demo.child_student: (2, 1, 1)} | {
        classmate: tuple(generator.choices(range(9), k=generator.randint(0, 12)))
        for classmate in demo.classmates
    }
    for student, days_ago in days_by_student.items():
        explored_ids = generator.sample(career_ids, len(days_ago))
        for career_id, day_count in zip(explored_ids, sorted(days_ago, reverse=True), strict=True):
            explore_career(session, student, career_id, demo.now - timedelta(days=day_count))

    for request in (
        PinRequest(kind=PinKind.CAREER, ref_id="paramedic"),
        PinRequest(kind=PinKind.CAREER, ref_id="software-developer"),
        PinRequest(kind=PinKind.NOTE, text="Ask about volunteering as a first aider"),
    ):
        save_pin(session, demo.student, uuid4(), request, demo.now)

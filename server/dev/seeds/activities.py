import random
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from app.activities.content import ACTIVITIES
from app.activities.service import complete_activity
from app.activities.steps import ScoredStep, StepAnswer, WriteStep
from app.employers.questions import answer_question, ask_question
from app.employers.schemas import BoothQuestionInput
from app.users.models import User
from dev.demo_world import DemoWorld

STUDENT_DAYS_AGO = {
    "programme:scottish-ambulance-service": 14,
    "programme:sage": 8,
    "lesson:problem": 4,
    "taster:medicine:1": 2,
    "taster:medicine:2": 1,
}


def _play_activity(
    session: Session, demo: DemoWorld, student: User, activity_id: str, days_ago: int
) -> None:
    answers = [
        StepAnswer(
            selection=step.solution if isinstance(step, ScoredStep) else [],
            text=step.model_answer if isinstance(step, WriteStep) else "",
        )
        for step in ACTIVITIES.get(session).get_activity(activity_id).steps
    ]
    played_at = demo.now - timedelta(days=days_ago)
    complete_activity(session, student, activity_id, answers, played_at, played_at)


def _seed_questions(session: Session, demo: DemoWorld) -> None:
    answered = BoothQuestionInput(id=uuid4(), text="Are there NHS jobs if you don't like blood?")
    pending = BoothQuestionInput(id=uuid4(), text="Do journalists need to have a degree?")
    ask_question(session, demo.classmates[0], "nhs", answered, demo.now - timedelta(days=3))
    ask_question(session, demo.classmates[1], "bbc", pending, demo.now - timedelta(days=1))
    answer_text = "Plenty. Look at speech therapy, pharmacy, IT, engineering and finance."
    answer_question(session, answered.id, demo.moderator, answer_text, demo.now - timedelta(days=2))


def seed(session: Session, demo: DemoWorld) -> None:
    for activity_id, days_ago in STUDENT_DAYS_AGO.items():
        _play_activity(session, demo, demo.student, activity_id, days_ago)

    generator = random.Random(1)
    programmes = ACTIVITIES.get(session).programmes
    for classmate in demo.classmates:
        for programme in generator.sample(programmes, generator.randint(0, 2)):
            _play_activity(session, demo, classmate, programme.activity.id, generator.randint(0, 8))
    _seed_questions(session, demo)

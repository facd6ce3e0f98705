import random

from sqlalchemy.orm import Session

from app.matching.content import INTEREST_CARDS
from app.matching.rules import CardAnswer, Interest
from app.matching.service import save_answers
from dev.demo_world import DemoWorld


def seed(session: Session, demo: DemoWorld) -> None:
    generator = random.Random(1)
    interests_by_student = {demo.student: [Interest.SOCIAL, Interest.INVESTIGATIVE]} | {
        classmate: generator.sample(list(Interest), 2) for classmate in demo.classmates[::2]
    }
    for student, interests in interests_by_student.items():
        answers = {
            card.id: CardAnswer.YES
            if card.interest in interests
            else generator.choice([CardAnswer.NO, CardAnswer.MAYBE])
            for card in INTEREST_CARDS.get(session)
        }
        save_answers(session, student, answers, demo.now)

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from app.courses.snapshot import get_snapshot
from app.dorm.service import assign_slot, buy_decoration
from app.pets.models import PetSpecies
from app.pets.service import adopt_pet, feed_pet
from app.pins.models import PinKind
from app.pins.schemas import PinRequest
from app.pins.service import save_pin
from dev.demo_world import DemoWorld

MEAL_DAYS_AGO = (4, 3, 2, 1)
PURCHASES_BY_SLOT_INDEX = {
    1: "kite",
    2: "dartboard",
    5: "teddy",
    6: "cactus",
    7: "radio",
    10: "guitar",
    11: "pot-plant",
}


def seed(session: Session, demo: DemoWorld) -> None:
    student = demo.student
    adopt_pet(session, student, PetSpecies.DRAGON, "Pickle", demo.now - timedelta(days=7))
    for days_ago in MEAL_DAYS_AGO:
        feed_pet(session, student, demo.now - timedelta(days=days_ago))
    for slot_index, decoration_id in PURCHASES_BY_SLOT_INDEX.items():
        buy_decoration(session, student, decoration_id, slot_index, demo.now - timedelta(days=2))
    assign_slot(session, student, 9, "telescope")

    course_pins = [
        PinRequest(kind=PinKind.COURSE, ref_id=course.id)
        for course in get_snapshot(session).listings.values()
        if "Paramedic" in course.title
    ]
    note = PinRequest(kind=PinKind.NOTE, text="Someday: a job that helps people, mostly outdoors")
    for request in (*course_pins[:1], note):
        save_pin(session, student, uuid4(), request, demo.now - timedelta(days=1))

    adopted_at = demo.now - timedelta(days=2)
    adopt_pet(session, demo.child_student, PetSpecies.AXOLOTL, "Noodle", adopted_at)

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from app.chat.models import ReactionKind, ReportReason, RoomId
from app.chat.review import report_message
from app.chat.schemas import NewChatMessage
from app.chat.service import send_message, set_reaction
from app.users.models import User
from dev.demo_world import DemoWorld

MESSAGE_INTERVAL = timedelta(minutes=7)

SCHOOL_TEXTS = [
    "Has anyone finished the Medicine taster?",
    "Day 3 is so good, you have to work out what's wrong with the patient",
    "wait do train drivers really earn that much",
    "text me on 07700 900123 and I'll send you my answers",
    "Careers fair is on Thursday in the sports hall",
    "some people in this room just aren't clever enough for uni",
    "I had no idea what I wanted to do but now I keep picking engineering ones",
    "i cant cope anymore and i have no one to talk to",
    "Good luck with mocks everyone, we've got this",
]
REPORTED_INDEX = 5
POPULAR_INDEXES = (1, 8)
HOUSE_TEXTS = [
    "We're not far off first place this week",
    "Everyone do your daily quests!",
    "Just did mine, on to the arcade",
]
UK_PHRASE_IDS = ["hello", "found-career", "me-too", "go-team"]


def seed(session: Session, demo: DemoWorld) -> None:
    housemates = [user for user in demo.classmates if user.house_id == demo.student.house_id]

    def post_messages(
        room_id: RoomId, field: str, values: list[str], authors: list[User]
    ) -> list[int]:
        return [
            send_message(
                session,
                author,
                room_id,
                NewChatMessage.model_validate({"client_id": uuid4(), field: value}),
                demo.now - (len(values) - index) * MESSAGE_INTERVAL,
            ).message.id
            for index, (value, author) in enumerate(zip(values, authors, strict=False))
        ]

    school_authors = [demo.classmates[0], demo.student, *demo.classmates[1:]]
    message_ids = post_messages(RoomId.SCHOOL, "text", SCHOOL_TEXTS, school_authors)
    post_messages(RoomId.SCHOOL_HOUSE, "text", HOUSE_TEXTS, housemates)
    post_messages(RoomId.UK_HOUSE, "phrase_id", UK_PHRASE_IDS, housemates[::-1])

    reaction_kinds = [ReactionKind.LIKE, ReactionKind.LIKE, ReactionKind.FIRE]
    for index in POPULAR_INDEXES:
        for classmate, kind in zip(demo.classmates[-3:], reaction_kinds, strict=True):
            set_reaction(session, classmate, message_ids[index], kind, demo.now)
    report_message(
        session, demo.student, message_ids[REPORTED_INDEX], ReportReason.UNKIND, demo.now
    )

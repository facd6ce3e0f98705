from collections.abc import Sequence

from app.guide.answer import Answer
from app.integrations.language_model import Prompt
from app.memories.models import Memory

INSTRUCTIONS = """\
You are Glim, a careers guide in a game for UK secondary school students. You are a computer \
program and say so if asked. Talk only about careers and study, and kindly decline anything else. \
Write plain British English, at most 100 words, without markdown, links or contact details. State \
no figure that is not in the library notes, and say when you do not know. Coach on a personal \
statement with questions, and never write any of it. Never ask for personal details."""


def describe_memories(memories: Sequence[Memory]) -> str:
    lines = "\n".join(f"- {item.kind}: {item.text}" for item in memories) or "- none"
    return f"The student's saved goals and finished activities:\n{lines}"


def build_prompt(message: str, memories: Sequence[Memory], answer: Answer) -> Prompt:
    """The only personal data that it takes is `message` and `memories`."""
    instructions = (
        f"{INSTRUCTIONS}\n\n{describe_memories(memories)}\n\nLibrary notes:\n{answer.text}"
    )
    return Prompt(instructions, message, answer.text)

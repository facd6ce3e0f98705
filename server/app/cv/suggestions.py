from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from app.core.database import run_in_transaction
from app.core.rate_limits import RateLimit
from app.core.security import AccessClaims
from app.cv import rules
from app.cv.schemas import MAX_TEXT_LENGTH, CvSectionKind, CvSuggestion, CvSuggestionRequest
from app.guide.career_answers import format_role
from app.guide.content import GUIDE_LIBRARY
from app.guide.library import find_goal_career
from app.guide.prompts import describe_memories
from app.integrations.language_model import Prompt, TextProvider
from app.memories.service import list_usable_memories
from app.moderation.text_filter import moderate_text
from app.users.models import Role
from app.users.service import authenticate_user, authorize_user

SUGGESTION_LIMIT = RateLimit("cv-suggestions", 60, timedelta(hours=1))
INSTRUCTIONS = """\
Improve the wording of the {kind} section of a UK secondary school student's CV. Use only facts in \
their text and the notes below. Never add an achievement, skill, number, date or name. Reply with \
the new text alone, in plain British English, without markdown."""


async def suggest_wording(
    claims: AccessClaims, request: CvSuggestionRequest, provider: TextProvider, now: datetime
) -> CvSuggestion:
    prompt, contact_lines = await run_in_transaction(_prepare_prompt, claims, request, now)
    # An empty section gives a model nothing but room to invent, and references name other people.
    uses_provider = bool(prompt.user_text) and request.kind != CvSectionKind.REFERENCES
    text = await provider.generate_text(prompt) if uses_provider else prompt.library_text
    is_model_text = text != prompt.library_text
    if is_model_text and (
        rules.has_new_number(text, prompt.instructions + prompt.user_text)
        or moderate_text(text).is_flagged
    ):
        text, is_model_text = prompt.library_text, False

    is_safe = is_model_text or not moderate_text(text).is_flagged
    text = "\n".join([text, *contact_lines])
    is_useful = text != request.text.strip() and len(text) <= MAX_TEXT_LENGTH
    return CvSuggestion(
        text=text if is_safe and is_useful else None,
        tips=rules.list_tips(request.kind, request.text, text),
    )


def _prepare_prompt(
    session: Session, claims: AccessClaims, request: CvSuggestionRequest, now: datetime
) -> tuple[Prompt, list[str]]:
    """Return the prompt, and the lines with contact details that were kept out of it."""
    user = authorize_user(authenticate_user(session, claims), Role.STUDENT)
    SUGGESTION_LIMIT.consume(user.id, now)
    memories = list_usable_memories(session, user)
    goal_career = find_goal_career(GUIDE_LIBRARY.get(session), memories)
    fragments, contact_lines = rules.split_contact_details(request.text)
    prompt = Prompt(
        instructions=f"{INSTRUCTIONS.format(kind=request.kind)}\n\n{describe_memories(memories)}",
        user_text="\n".join(fragments),
        library_text=rules.rewrite_section(
            request.kind, fragments, format_role(goal_career) if goal_career else None
        ),
    )
    return prompt, contact_lines

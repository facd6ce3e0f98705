from datetime import datetime

from sqlalchemy.orm import Session

from app.core.documents import INITIAL_REVISION, DocumentSave, advance_revision
from app.cv.models import Cv
from app.cv.rules import is_section_complete
from app.cv.schemas import CvContent, CvDocument, CvSection, CvSectionKind, SavedCv
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.service import combine_rewards, record_activity
from app.users.models import User

LEDGER_KIND = ActivityKind.CV_SECTION_COMPLETED
INITIAL_KINDS = (
    CvSectionKind.PROFILE,
    CvSectionKind.EDUCATION,
    CvSectionKind.EXPERIENCE,
    CvSectionKind.SKILLS,
)


def get_cv(session: Session, user: User) -> CvDocument:
    if cv := session.get(Cv, user.id):
        return CvDocument(content=cv.content, revision=cv.revision)
    sections = [CvSection(kind=kind, text="", entries=[]) for kind in INITIAL_KINDS]
    content = CvContent(layout="classic", full_name="", contact="", sections=sections)
    return CvDocument(content=content, revision=INITIAL_REVISION)


def save_cv(
    session: Session, user: User, save: DocumentSave[CvContent], occurred_at: datetime
) -> SavedCv:
    """Store the CV, and pay for each section that is complete for the first time."""
    cv = session.get(Cv, user.id) or Cv(user_id=user.id, revision=INITIAL_REVISION)
    cv.revision = advance_revision(cv.revision, save.base_revision)
    cv.content = save.content
    cv.updated_at = occurred_at
    session.add(cv)

    paid_kinds = get_recorded_ref_ids(session, user.id, LEDGER_KIND)
    rewards = [
        record_activity(
            session, user, LEDGER_KIND, section.kind, f"CV: {section.kind}", occurred_at
        )
        for section in save.content.sections
        if section.kind not in paid_kinds and is_section_complete(section)
    ]
    return SavedCv(content=cv.content, revision=cv.revision, reward=combine_rewards(*rewards))

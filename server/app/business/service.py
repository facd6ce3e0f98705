from datetime import datetime

from sqlalchemy.orm import Session

from app.business.models import StoredPortfolio
from app.business.rules import list_steps
from app.business.schemas import BusinessPortfolio, SavedPortfolio
from app.core.documents import INITIAL_REVISION, Document, DocumentSave, advance_revision
from app.progression.service import combine_rewards, record_activity
from app.users.models import User


def get_portfolio(session: Session, user: User) -> Document[BusinessPortfolio]:
    stored = _load_portfolio(session, user)
    return Document(content=stored.content, revision=stored.revision)


def save_portfolio(
    session: Session, user: User, save: DocumentSave[BusinessPortfolio], occurred_at: datetime
) -> SavedPortfolio:
    """Replace the portfolio and pay its new steps. The ledger refuses a step paid before."""
    stored = _load_portfolio(session, user)
    previous_steps = set(list_steps(stored.content))
    stored.revision = advance_revision(stored.revision, save.base_revision)
    stored.content = save.content
    session.add(stored)

    rewards = [
        record_activity(session, user, step.kind, step.ref_id, step.title, occurred_at)
        for step in list_steps(save.content)
        if step not in previous_steps
    ]
    return SavedPortfolio(
        content=stored.content, revision=stored.revision, reward=combine_rewards(*rewards)
    )


def _load_portfolio(session: Session, user: User) -> StoredPortfolio:
    return session.get(StoredPortfolio, user.id) or StoredPortfolio(
        user_id=user.id, content=BusinessPortfolio(current=None, past=[]), revision=INITIAL_REVISION
    )

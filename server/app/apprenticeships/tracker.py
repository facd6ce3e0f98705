"""A student's private list of apprenticeship applications."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.apprenticeships.content import STANDARDS
from app.apprenticeships.models import ApprenticeshipApplication
from app.apprenticeships.schemas import ApprenticeshipApplicationRequest, TrackedApplication
from app.core.errors import ConflictError
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

# Bounds storage and the list response. Apprenticeships have no limit on applications.
MAX_APPLICATION_COUNT = 200


def list_applications(session: Session, user: User) -> list[TrackedApplication]:
    """Return the user's applications, newest first."""
    statement = (
        select(ApprenticeshipApplication)
        .where(ApprenticeshipApplication.user_id == user.id)
        .order_by(ApprenticeshipApplication.created_at.desc(), ApprenticeshipApplication.id)
    )
    return [TrackedApplication.model_validate(row) for row in session.scalars(statement)]


def save_application(
    session: Session,
    user: User,
    application_id: UUID,
    request: ApprenticeshipApplicationRequest,
    occurred_at: datetime,
) -> Reward | None:
    """Create or replace an application. Each standard pays once, as do all others together."""
    application = session.get(ApprenticeshipApplication, (user.id, application_id))
    if application is None and len(list_applications(session, user)) >= MAX_APPLICATION_COUNT:
        raise ConflictError("tracker_full", "Your tracker is full. Remove an old application.")
    created_at = occurred_at if application is None else application.created_at
    session.merge(
        ApprenticeshipApplication(
            user_id=user.id, id=application_id, created_at=created_at, **dict(request)
        )
    )

    # Teachers can see the ledger's title, so it never holds the student's own text.
    standard = STANDARDS.get(session).get(request.reference or "")
    ref_id, title = (standard.reference, standard.title) if standard else ("", "An apprenticeship")
    return record_activity(
        session, user, ActivityKind.APPRENTICESHIP_TRACKED, ref_id, title, occurred_at
    )


def delete_application(session: Session, user: User, application_id: UUID) -> None:
    session.execute(
        delete(ApprenticeshipApplication).where(
            ApprenticeshipApplication.user_id == user.id,
            ApprenticeshipApplication.id == application_id,
        )
    )

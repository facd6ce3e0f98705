"""Keeps an automatic passport entry in step with a record that the student can edit."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from app.core.vocabulary import Skill
from app.progression.models import TITLE_LENGTH, PassportEntry
from app.progression.rules import ActivityKind


def update_stamp(
    session: Session, user_id: UUID, kind: ActivityKind, ref_id: str, title: str, skill: Skill
) -> None:
    session.execute(
        update(PassportEntry)
        .filter_by(user_id=user_id, source_kind=kind, source_id=ref_id)
        .values(title=title[:TITLE_LENGTH], skill=skill)
    )


def delete_stamp(session: Session, user_id: UUID, kind: ActivityKind, ref_id: str) -> None:
    session.execute(
        delete(PassportEntry).filter_by(user_id=user_id, source_kind=kind, source_id=ref_id)
    )

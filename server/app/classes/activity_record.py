"""Students' careers activities, tagged with the Gatsby benchmarks that they support."""

import re
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.classes.access import Student
from app.classes.schemas import ActivityRecordFile, StudentActivity
from app.core.clock import to_uk_date
from app.core.spreadsheets import write_spreadsheet
from app.progression.models import LedgerEntry
from app.progression.rules import ACTIVITY_RULES
from app.quests.content import QUESTS

RECORDED_KINDS = {kind for kind, rule in ACTIVITY_RULES.items() if rule.gatsby_benchmarks}
RECENT_ACTIVITY_COUNT = 30
SELECT_RECENT_ENTRIES = (
    select(
        LedgerEntry.id, LedgerEntry.kind, LedgerEntry.title, LedgerEntry.occurred_on, LedgerEntry.xp
    )
    # With the index on kind, MySQL reads and sorts the student's whole ledger.
    .with_hint(LedgerEntry, "FORCE INDEX (ix_ledger_entries_user_id_occurred_on)")
    .where(LedgerEntry.user_id == bindparam("user_id"), LedgerEntry.kind.in_(RECORDED_KINDS))
    .order_by(LedgerEntry.occurred_on.desc(), LedgerEntry.id.desc())
    .limit(RECENT_ACTIVITY_COUNT)
)
HEADER = (
    "Student",
    "Sign-in name",
    "Date",
    "Category",
    "Activity",
    "Evidence",
    "Skill",
    "XP",
    "Gatsby benchmarks",
)


def list_recent_activities(session: Session, student_id: UUID) -> list[StudentActivity]:
    activity_types = QUESTS.get(session).activity_types
    entries = session.execute(SELECT_RECENT_ENTRIES, {"user_id": student_id})
    return [
        StudentActivity(
            id=entry.id,
            category=activity_types[entry.kind].name,
            title=entry.title,
            art=activity_types[entry.kind].art,
            occurred_on=entry.occurred_on,
            xp=entry.xp,
            gatsby_benchmarks=list(ACTIVITY_RULES[entry.kind].gatsby_benchmarks),
        )
        for entry in entries
    ]


def export_activity_record(
    session: Session, subject_name: str, students: Sequence[Student], now: datetime
) -> ActivityRecordFile:
    """Return one CSV row for each activity of `students`. `subject_name` names the file."""
    activity_types = QUESTS.get(session).activity_types
    identities = {student.user.id: student.build_identity() for student in students}
    entries: dict[UUID, list[LedgerEntry]] = {student_id: [] for student_id in identities}
    for entry in session.scalars(
        select(LedgerEntry)
        .where(LedgerEntry.user_id.in_(identities), LedgerEntry.kind.in_(RECORDED_KINDS))
        .order_by(LedgerEntry.occurred_at, LedgerEntry.id)
    ):
        entries[entry.user_id].append(entry)
    rows = (
        (
            identity.name,
            identity.sign_in_name,
            entry.occurred_on.isoformat(),
            activity_types[entry.kind].name,
            entry.title,
            activity_types[entry.kind].evidence,
            (entry.skill or "").replace("_", " ").capitalize(),
            entry.xp,
            "; ".join(map(str, ACTIVITY_RULES[entry.kind].gatsby_benchmarks)),
        )
        for identity in identities.values()
        for entry in entries[identity.id]
    )
    name_words = re.findall(r"[a-z0-9]+", subject_name.lower())
    file_stem = "-".join([*name_words, "activity-record", to_uk_date(now).isoformat()])
    return ActivityRecordFile(file_name=f"{file_stem}.csv", text=write_spreadsheet(HEADER, rows))

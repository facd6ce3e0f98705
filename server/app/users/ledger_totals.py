from pydantic import BaseModel

from app.core.vocabulary import Skill


class LedgerTotals(BaseModel):
    """Sums of a user's ledger, so that no read has to scan it. An absent key means zero."""

    skill_xp: dict[Skill, int] = {}
    # The number of activities, and of their different ref_ids, by ActivityKind.
    entry_counts: dict[str, int] = {}
    distinct_counts: dict[str, int] = {}

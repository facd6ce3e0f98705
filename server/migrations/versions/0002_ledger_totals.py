"""Keep each user's skill XP and activity counts in the user's row"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

FILL_TOTALS = """
    UPDATE users
    LEFT JOIN (
        SELECT user_id, JSON_OBJECTAGG(skill, xp) AS skill_xp FROM user_skills GROUP BY user_id
    ) AS skills ON skills.user_id = users.id
    LEFT JOIN (
        SELECT user_id,
            JSON_OBJECTAGG(kind, entry_count) AS entry_counts,
            JSON_OBJECTAGG(kind, distinct_count) AS distinct_counts
        FROM (
            SELECT user_id, kind, COUNT(*) AS entry_count, COUNT(DISTINCT ref_id) AS distinct_count
            FROM ledger_entries WHERE kind != 'coins_spent' GROUP BY user_id, kind
        ) AS kinds
        GROUP BY user_id
    ) AS activities ON activities.user_id = users.id
    SET ledger_totals = JSON_OBJECT(
        'skill_xp', JSON_EXTRACT(COALESCE(skill_xp, '{}'), '$'),
        'entry_counts', JSON_EXTRACT(COALESCE(entry_counts, '{}'), '$'),
        'distinct_counts', JSON_EXTRACT(COALESCE(distinct_counts, '{}'), '$')
    )"""


def upgrade() -> None:
    op.add_column("users", sa.Column("ledger_totals", sa.JSON(), nullable=True))
    op.execute(FILL_TOTALS)
    op.alter_column("users", "ledger_totals", existing_type=sa.JSON(), nullable=False)
    op.drop_table("user_skills")

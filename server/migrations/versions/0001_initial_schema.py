"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "content_documents",
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("checksum", sa.String(length=64), nullable=False),
        sa.Column("json_text", mysql.MEDIUMTEXT(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_content_documents")),
    )
    op.create_table(
        "course_catalogue_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("archive_digest", sa.String(length=64), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_course_catalogue_state")),
    )
    op.create_table(
        "course_providers",
        sa.Column("ukprn", sa.String(length=8), nullable=False),
        sa.Column("legal_name", sa.String(length=255), nullable=False),
        sa.Column("nation", sa.String(length=20), nullable=True),
        sa.Column("website", sa.String(length=1000), nullable=True),
        sa.PrimaryKeyConstraint("ukprn", name=op.f("pk_course_providers")),
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("region_code", sa.String(length=40), nullable=False),
        sa.Column("code", sa.String(length=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("code", name=op.f("uq_schools_code")),
    )
    op.create_table(
        "chat_closures",
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_chat_closures_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("school_id", name=op.f("pk_chat_closures")),
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("provider_ukprn", sa.String(length=8), nullable=False),
        sa.Column("code", sa.String(length=64), nullable=False),
        sa.Column("title", sa.String(length=255), nullable=False),
        sa.Column("award", sa.String(length=64), nullable=False),
        sa.Column("study_mode", sa.String(length=40), nullable=False),
        sa.Column("is_first_degree", sa.Boolean(), nullable=False),
        sa.Column("year_count", sa.Integer(), nullable=True),
        sa.Column("placement_year", sa.String(length=40), nullable=False),
        sa.Column("year_abroad", sa.String(length=40), nullable=False),
        sa.Column("foundation_year", sa.String(length=40), nullable=False),
        sa.Column("is_distance_only", sa.Boolean(), nullable=False),
        sa.Column("url", sa.String(length=1000), nullable=True),
        sa.Column("specialism_codes", sa.JSON(), nullable=False),
        sa.Column("location_names", sa.JSON(), nullable=False),
        sa.Column("statistics", sa.JSON(), nullable=False),
        sa.Column("estimated_tariff", sa.Integer(), nullable=True),
        sa.Column("median_earnings", sa.Integer(), nullable=True),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_ukprn"], ["course_providers.ukprn"], name=op.f("fk_courses_provider_ukprn")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_table(
        "league_entries",
        sa.Column("subject_code", sa.String(length=8), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("provider_ukprn", sa.String(length=8), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("publisher", sa.String(length=255), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("period", sa.String(length=20), nullable=True),
        sa.Column("score", sa.Double(), nullable=True),
        sa.Column("continuation", sa.Integer(), nullable=True),
        sa.Column("employment", sa.Integer(), nullable=True),
        sa.Column("earnings", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_ukprn"],
            ["course_providers.ukprn"],
            name=op.f("fk_league_entries_provider_ukprn"),
        ),
        sa.PrimaryKeyConstraint(
            "subject_code", "is_imported", "provider_ukprn", name=op.f("pk_league_entries")
        ),
    )
    op.create_table(
        "open_days",
        sa.Column("provider_ukprn", sa.String(length=8), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("title", sa.String(length=255), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("url", sa.String(length=1000), nullable=True),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_ukprn"], ["course_providers.ukprn"], name=op.f("fk_open_days_provider_ukprn")
        ),
        sa.PrimaryKeyConstraint("provider_ukprn", "day", name=op.f("pk_open_days")),
    )
    op.create_table(
        "staff_invitations",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_staff_invitations_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_staff_invitations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_staff_invitations_token_hash")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("username", sa.String(length=30), nullable=True),
        sa.Column("password_hash", sa.String(length=128), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("school_confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("house_id", sa.Integer(), nullable=True),
        sa.Column("region_code", sa.String(length=40), nullable=True),
        sa.Column("avatar", sa.JSON(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("is_hidden_from_leaderboards", sa.Boolean(), nullable=False),
        sa.Column("muted_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("coins", sa.Integer(), nullable=False),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("last_active_date", sa.Date(), nullable=True),
        sa.CheckConstraint("coins >= 0", name=op.f("ck_users_coins_not_negative")),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_users_school_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("school_id", "username", name=op.f("uq_users_school_id_username")),
    )
    op.create_index(
        op.f("ix_users_school_id_role_status"),
        "users",
        ["school_id", "role", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_users_status"), "users", ["status"], unique=False)
    op.create_table(
        "activity_progress",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("activity_id", sa.String(length=160), nullable=False),
        sa.Column("answers", sa.JSON(), nullable=False),
        sa.Column("best_score", sa.Integer(), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "activity_id", name=op.f("pk_activity_progress")),
    )
    op.create_table(
        "application_choices",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("reply", sa.String(length=40), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_application_choices_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_application_choices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "course_id", name=op.f("pk_application_choices")),
        sa.UniqueConstraint("user_id", "slot", name=op.f("uq_application_choices_user_id_slot")),
    )
    op.create_table(
        "apprenticeship_applications",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("reference", sa.String(length=6), nullable=True),
        sa.Column("title", sa.String(length=100), nullable=False),
        sa.Column("employer", sa.String(length=100), nullable=False),
        sa.Column("stage", sa.String(length=40), nullable=False),
        sa.Column("closing_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(length=500), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_apprenticeship_applications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_apprenticeship_applications")),
    )
    op.create_table(
        "assessment_attempts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("report", sa.JSON(), nullable=False),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_assessment_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessment_attempts")),
    )
    op.create_index(
        op.f("ix_assessment_attempts_user_id_completed_at"),
        "assessment_attempts",
        ["user_id", "completed_at"],
        unique=False,
    )
    op.create_table(
        "avatar_studio_visits",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("badge_ids", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_avatar_studio_visits_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_avatar_studio_visits")),
    )
    op.create_table(
        "business_portfolios",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_business_portfolios_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_business_portfolios")),
    )
    op.create_table(
        "chat_blocks",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_chat_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_chat_blocks")),
    )
    op.create_table(
        "course_requirements",
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("grades", sa.String(length=255), nullable=True),
        sa.Column("required_subjects", sa.String(length=255), nullable=True),
        sa.Column("entry_year", sa.Integer(), nullable=False),
        sa.Column("source", sa.String(length=255), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_course_requirements_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", name=op.f("pk_course_requirements")),
    )
    op.create_table(
        "cvs",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cvs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_cvs")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("device_description", sa.String(length=300), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_expires_at"), "device_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "dorm_layouts",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("decoration_ids", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_dorm_layouts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_dorm_layouts")),
    )
    op.create_table(
        "employer_questions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("employer_id", sa.String(length=80), nullable=False),
        sa.Column("text", sa.String(length=300), nullable=False),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("is_distress", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("answer_text", sa.String(length=1000), nullable=True),
        sa.Column("moderator_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("is_school_only", sa.Boolean(), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_employer_questions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_employer_questions_school_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_employer_questions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employer_questions")),
    )
    op.create_index(
        op.f("ix_employer_questions_employer_id_state"),
        "employer_questions",
        ["employer_id", "state"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employer_questions_state_created_at"),
        "employer_questions",
        ["state", "created_at"],
        unique=False,
    )
    op.create_table(
        "gardens",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("theme", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_gardens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_gardens")),
    )
    op.create_table(
        "grades",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("subject", sa.String(length=60), nullable=False),
        sa.Column("qualification_id", sa.String(length=80), nullable=True),
        sa.Column("grade", sa.String(length=30), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_grades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "position", name=op.f("pk_grades")),
    )
    op.create_table(
        "guide_memories",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("text", sa.String(length=200), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_guide_memories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guide_memories")),
    )
    op.create_table(
        "guide_memory_opt_outs",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_guide_memory_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_guide_memory_opt_outs")),
    )
    op.create_table(
        "guide_messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("role", sa.String(length=5), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("extras", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_guide_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guide_messages")),
    )
    op.create_index(
        op.f("ix_guide_messages_created_at"), "guide_messages", ["created_at"], unique=False
    )
    op.create_table(
        "guide_usage",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_guide_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_guide_usage")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("key", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("operation", sa.String(length=100), nullable=False),
        sa.Column("response_json", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "interest_quiz_results",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("scores", sa.JSON(), nullable=False),
        sa.Column("liked_card_ids", sa.JSON(), nullable=False),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_interest_quiz_results_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_interest_quiz_results")),
    )
    op.create_table(
        "interview_attempts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("format_id", sa.String(length=40), nullable=False),
        sa.Column("prompt_id", sa.String(length=80), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("self_rating", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("feedback", sa.JSON(), nullable=False),
        sa.Column("is_support_offered", sa.Boolean(), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_interview_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interview_attempts")),
    )
    op.create_index(
        op.f("ix_interview_attempts_user_id_answered_at"),
        "interview_attempts",
        ["user_id", "answered_at"],
        unique=False,
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("ref_id", sa.String(length=160), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("coins", sa.Integer(), nullable=False),
        sa.Column("skill", sa.String(length=40), nullable=True),
        sa.Column("skill_xp", sa.JSON(), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_kind_ref_id_score"),
        "ledger_entries",
        ["user_id", "kind", "ref_id", "score"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_occurred_on"),
        "ledger_entries",
        ["user_id", "occurred_on"],
        unique=False,
    )
    op.create_table(
        "letters",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_letters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_letters")),
    )
    op.create_table(
        "moderation_items",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("source", sa.String(length=40), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reasons", sa.JSON(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_moderation_items_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_moderation_items_school_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_items")),
    )
    op.create_index(
        op.f("ix_moderation_items_resolved_at"), "moderation_items", ["resolved_at"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_items_school_id_resolved_at"),
        "moderation_items",
        ["school_id", "resolved_at"],
        unique=False,
    )
    op.create_table(
        "open_day_bookings",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_open_day_bookings_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_open_day_bookings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_open_day_bookings")),
        sa.UniqueConstraint(
            "user_id", "course_id", "day", name=op.f("uq_open_day_bookings_user_id_course_id_day")
        ),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_mail_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_table(
        "parent_consents",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("parent_email", sa.String(length=254), nullable=True),
        sa.Column("token_hash", sa.String(length=64), nullable=True),
        sa.Column("token_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("purge_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("granted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("withdrawal_token_hash", sa.String(length=64), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_parent_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_parent_consents")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_parent_consents_token_hash")),
        sa.UniqueConstraint(
            "withdrawal_token_hash", name=op.f("uq_parent_consents_withdrawal_token_hash")
        ),
    )
    op.create_index(
        op.f("ix_parent_consents_purge_at"), "parent_consents", ["purge_at"], unique=False
    )
    op.create_table(
        "passport_entries",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("skill", sa.String(length=40), nullable=False),
        sa.Column("source_kind", sa.String(length=40), nullable=False),
        sa.Column("source_id", sa.String(length=160), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("note", sa.String(length=1000), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passport_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passport_entries")),
    )
    op.create_table(
        "passport_experiences",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("skill", sa.String(length=40), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("note", sa.String(length=400), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passport_experiences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_passport_experiences")),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_resets_token_hash")),
    )
    op.create_table(
        "pets",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("species", sa.String(length=40), nullable=False),
        sa.Column("name", sa.String(length=20), nullable=False),
        sa.Column("happiness", sa.Integer(), nullable=False),
        sa.Column("adopted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_fed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pets")),
    )
    op.create_table(
        "pins",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("ref_id", sa.String(length=80), nullable=True),
        sa.Column("title", sa.String(length=300), nullable=False),
        sa.Column("subtitle", sa.String(length=300), nullable=False),
        sa.Column("art", sa.String(length=80), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_pins")),
    )
    op.create_table(
        "placements",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("organisation", sa.String(length=80), nullable=False),
        sa.Column("role", sa.String(length=80), nullable=False),
        sa.Column("started_on", sa.Date(), nullable=False),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("skill", sa.String(length=40), nullable=False),
        sa.Column("reflection", sa.String(length=600), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_placements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_placements")),
    )
    op.create_table(
        "school_classes",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("teacher_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("code", sa.String(length=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_school_classes_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["users.id"],
            name=op.f("fk_school_classes_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_classes")),
        sa.UniqueConstraint("code", name=op.f("uq_school_classes_code")),
    )
    op.create_table(
        "statement_rubric_ticks",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("item_id", sa.String(length=80), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_statement_rubric_ticks_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_statement_rubric_ticks")),
    )
    op.create_table(
        "statements",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("motivation", sa.Text(), nullable=False),
        sa.Column("studies", sa.Text(), nullable=False),
        sa.Column("experience", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_statements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_statements")),
    )
    op.create_table(
        "teacher_password_resets",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("teacher_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("reset_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["users.id"],
            name=op.f("fk_teacher_password_resets_teacher_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_teacher_password_resets_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teacher_password_resets")),
    )
    op.create_table(
        "user_badges",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("badge_id", sa.String(length=160), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("description", sa.String(length=300), nullable=False),
        sa.Column("art", sa.String(length=80), nullable=False),
        sa.Column("is_certificate", sa.Boolean(), nullable=False),
        sa.Column("earned_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "badge_id", name=op.f("pk_user_badges")),
    )
    op.create_table(
        "user_skills",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("skill", sa.String(length=40), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_skills_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "skill", name=op.f("pk_user_skills")),
    )
    op.create_table(
        "weekly_scores",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("house_id", sa.Integer(), nullable=True),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("region_code", sa.String(length=40), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("statement_item_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_weekly_scores_school_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weekly_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_weekly_scores")),
    )
    op.create_index(
        op.f("ix_weekly_scores_school_id_week_start_is_hidden_xp"),
        "weekly_scores",
        ["school_id", "week_start", "is_hidden", "xp"],
        unique=False,
    )
    op.create_index(
        op.f("ix_weekly_scores_week_start_house_id_is_hidden_xp"),
        "weekly_scores",
        ["week_start", "house_id", "is_hidden", "xp"],
        unique=False,
    )
    op.create_index(
        op.f("ix_weekly_scores_week_start_is_hidden_statement_item_count"),
        "weekly_scores",
        ["week_start", "is_hidden", "statement_item_count"],
        unique=False,
    )
    op.create_index(
        op.f("ix_weekly_scores_week_start_region_code_is_hidden_xp"),
        "weekly_scores",
        ["week_start", "region_code", "is_hidden", "xp"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("room_id", sa.String(length=40), nullable=False),
        sa.Column("room_key", sa.String(length=80), nullable=False),
        sa.Column("text", sa.String(length=300), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("moderation_item_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderation_item_id"],
            ["moderation_items.id"],
            name=op.f("fk_chat_messages_moderation_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_chat_messages_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("moderation_item_id", name=op.f("uq_chat_messages_moderation_item_id")),
        sa.UniqueConstraint(
            "user_id", "client_id", name=op.f("uq_chat_messages_user_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_created_at"), "chat_messages", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_room_key_id"), "chat_messages", ["room_key", "id"], unique=False
    )
    op.create_table(
        "class_quests",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("class_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("art", sa.String(length=80), nullable=False),
        sa.Column("note", sa.String(length=200), nullable=False),
        sa.Column("goals", sa.JSON(), nullable=False),
        sa.Column("lesson_id", sa.String(length=80), nullable=True),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("coins", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["school_classes.id"],
            name=op.f("fk_class_quests_class_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_quests")),
    )
    op.create_table(
        "moderation_log_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("action", sa.String(length=40), nullable=False),
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("student_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("school_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("item_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("muted_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["moderation_items.id"],
            name=op.f("fk_moderation_log_entries_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_moderation_log_entries_school_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["users.id"],
            name=op.f("fk_moderation_log_entries_staff_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_moderation_log_entries_student_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_log_entries")),
    )
    op.create_index(
        op.f("ix_moderation_log_entries_created_at"),
        "moderation_log_entries",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "school_members",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("class_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("first_name", sa.String(length=60), nullable=False),
        sa.Column("last_name", sa.String(length=60), nullable=False),
        sa.Column("joined_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["school_classes.id"],
            name=op.f("fk_school_members_class_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_school_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_school_members")),
    )
    op.create_table(
        "chat_reactions",
        sa.Column("message_id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["chat_messages.id"],
            name=op.f("fk_chat_reactions_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_reactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_chat_reactions")),
    )
    op.create_table(
        "chat_reports",
        sa.Column("message_id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("is_overruled", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["chat_messages.id"],
            name=op.f("fk_chat_reports_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_chat_reports")),
    )


def downgrade() -> None:
    op.drop_table("chat_reports")
    op.drop_table("chat_reactions")
    op.drop_table("school_members")
    op.drop_table("moderation_log_entries")
    op.drop_table("class_quests")
    op.drop_table("chat_messages")
    op.drop_table("weekly_scores")
    op.drop_table("user_skills")
    op.drop_table("user_badges")
    op.drop_table("teacher_password_resets")
    op.drop_table("statements")
    op.drop_table("statement_rubric_ticks")
    op.drop_table("school_classes")
    op.drop_table("placements")
    op.drop_table("pins")
    op.drop_table("pets")
    op.drop_table("password_resets")
    op.drop_table("passport_experiences")
    op.drop_table("passport_entries")
    op.drop_table("parent_consents")
    op.drop_table("outgoing_mail")
    op.drop_table("open_day_bookings")
    op.drop_table("moderation_items")
    op.drop_table("letters")
    op.drop_table("ledger_entries")
    op.drop_table("interview_attempts")
    op.drop_table("interest_quiz_results")
    op.drop_table("idempotency_records")
    op.drop_table("guide_usage")
    op.drop_table("guide_messages")
    op.drop_table("guide_memory_opt_outs")
    op.drop_table("guide_memories")
    op.drop_table("grades")
    op.drop_table("gardens")
    op.drop_table("employer_questions")
    op.drop_table("dorm_layouts")
    op.drop_table("device_sessions")
    op.drop_table("cvs")
    op.drop_table("course_requirements")
    op.drop_table("chat_blocks")
    op.drop_table("business_portfolios")
    op.drop_table("avatar_studio_visits")
    op.drop_table("assessment_attempts")
    op.drop_table("apprenticeship_applications")
    op.drop_table("application_choices")
    op.drop_table("activity_progress")
    op.drop_table("users")
    op.drop_table("staff_invitations")
    op.drop_table("open_days")
    op.drop_table("league_entries")
    op.drop_table("courses")
    op.drop_table("chat_closures")
    op.drop_table("schools")
    op.drop_table("course_providers")
    op.drop_table("course_catalogue_state")
    op.drop_table("content_documents")

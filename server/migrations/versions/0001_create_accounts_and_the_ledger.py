"""Create accounts and the ledger"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "pt-BR", "en", name="language", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.String(length=80), nullable=True),
        sa.Column("cpf", sa.Text(), nullable=True),
        sa.Column("referral_code", sa.String(length=8), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("cpf ~ '^[0-9]{11}$'", name=op.f("ck_users_cpf")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_users_referral_code")),
    )
    op.create_table(
        "applied_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_operations_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "sources",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hospital",
                "clinic",
                "employer",
                "other",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "color",
            sa.Enum(
                "teal",
                "indigo",
                "pink",
                "sky",
                "amber",
                "violet",
                "lime",
                "slate",
                name="color",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column(
            "income_category",
            sa.Enum(
                "employment",
                "selfEmployed",
                "individualPayer",
                "ownCompany",
                name="income_category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "deadline_rule",
            sa.Enum(
                "daysAfter",
                "dayOfNextMonth",
                "businessDayOfNextMonth",
                name="deadline_rule",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deadline_value", sa.Integer(), nullable=False),
        sa.Column("deadline_month_offset", sa.Integer(), nullable=False),
        sa.Column("cutoff_day", sa.Integer(), nullable=True),
        sa.Column("adjust_to_business_day", sa.Boolean(), nullable=False),
        sa.Column(
            "default_method",
            sa.Enum(
                "pix",
                "transfer",
                "payslip",
                "cash",
                "check",
                "other",
                name="default_method",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("default_duration_minutes", sa.Integer(), nullable=False),
        sa.Column("default_value_cents", sa.Integer(), nullable=True),
        sa.Column("night_value_cents", sa.Integer(), nullable=True),
        sa.Column("weekend_value_cents", sa.Integer(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(deadline_rule = 'daysAfter' AND deadline_value BETWEEN 0 AND 365) "
            "OR (deadline_rule = 'dayOfNextMonth' AND deadline_value BETWEEN 1 AND 31) "
            "OR (deadline_rule = 'businessDayOfNextMonth' AND deadline_value BETWEEN 1 AND 20)",
            name=op.f("ck_sources_deadline_value"),
        ),
        sa.CheckConstraint("name <> ''", name=op.f("ck_sources_name")),
        sa.CheckConstraint(
            "tax_id ~ '^([0-9]{11}|[0-9A-Z]{12}[0-9]{2})$'", name=op.f("ck_sources_tax_id")
        ),
        sa.CheckConstraint("cutoff_day BETWEEN 1 AND 31", name=op.f("ck_sources_cutoff_day")),
        sa.CheckConstraint(
            "deadline_month_offset BETWEEN 1 AND 6", name=op.f("ck_sources_deadline_month_offset")
        ),
        sa.CheckConstraint(
            "default_duration_minutes BETWEEN 1 AND 2160", name=op.f("ck_sources_duration")
        ),
        sa.CheckConstraint(
            "least(default_value_cents, night_value_cents, weekend_value_cents) >= 0",
            name=op.f("ck_sources_values"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sources_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sources")),
    )
    op.create_index(
        op.f("ix_sources_user_id_revision"), "sources", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "source",
                "entry",
                name="record_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_type", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "shift",
                "procedure",
                "salary",
                "occasional",
                name="type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("end_day_offset", sa.Integer(), nullable=False),
        sa.Column("gross_cents", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "pix",
                "transfer",
                "payslip",
                "cash",
                "check",
                "other",
                name="method",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=2000), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "manual",
                "scan",
                "import",
                name="origin",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(start_time IS NULL) = (end_time IS NULL) AND (start_time IS NULL OR type = 'shift')",
            name=op.f("ck_entries_times"),
        ),
        sa.CheckConstraint(
            "end_time - start_time + end_day_offset * interval '24 hours' "
            "BETWEEN interval '1 minute' AND interval '2160 minutes'",
            name=op.f("ck_entries_duration"),
        ),
        sa.CheckConstraint(
            "service_date BETWEEN '2000-01-01' AND '2099-12-31'",
            name=op.f("ck_entries_service_date"),
        ),
        sa.CheckConstraint(
            "end_day_offset BETWEEN 0 AND 2", name=op.f("ck_entries_end_day_offset")
        ),
        sa.CheckConstraint(
            "gross_cents BETWEEN 1 AND 1000000000", name=op.f("ck_entries_gross_cents")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "source_id"],
            ["sources.user_id", "sources.id"],
            name=op.f("fk_entries_sources"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entries_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_entries")),
    )
    op.create_index(op.f("ix_entries_source_id"), "entries", ["source_id"], unique=False)
    op.create_index(
        op.f("ix_entries_user_id_revision"),
        "entries",
        ["user_id", "revision"],
        postgresql_where="revision IS NOT NULL",
        unique=False,
    )
    op.create_table(
        "installments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("status_updated_at", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "due_date BETWEEN '2000-01-01' AND '2099-12-31'", name=op.f("ck_installments_due_date")
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_installments_amount_cents")),
        sa.CheckConstraint("number BETWEEN 1 AND 24", name=op.f("ck_installments_number")),
        sa.ForeignKeyConstraint(
            ["user_id", "entry_id"],
            ["entries.user_id", "entries.id"],
            name=op.f("fk_installments_entries"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "entry_id", "id", name=op.f("pk_installments")),
        sa.UniqueConstraint(
            "user_id", "entry_id", "number", name=op.f("uq_installments_user_id_entry_id_number")
        ),
    )
    op.create_table(
        "payouts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("colleague_name", sa.String(length=80), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("percent_basis_points", sa.Integer(), nullable=True),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column("status_updated_at", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("colleague_name <> ''", name=op.f("ck_payouts_colleague_name")),
        sa.CheckConstraint(
            "paid_at BETWEEN '2000-01-01' AND '2099-12-31'", name=op.f("ck_payouts_paid_at")
        ),
        sa.CheckConstraint("amount_cents >= 0", name=op.f("ck_payouts_amount_cents")),
        sa.CheckConstraint(
            "percent_basis_points BETWEEN 1 AND 10000", name=op.f("ck_payouts_percent_basis_points")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "entry_id"],
            ["entries.user_id", "entries.id"],
            name=op.f("fk_payouts_entries"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "entry_id", "id", name=op.f("pk_payouts")),
    )
    op.create_table(
        "receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("installment_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.Date(), nullable=False),
        sa.Column("settled_cents", sa.Integer(), nullable=False),
        sa.Column("irrf_cents", sa.Integer(), nullable=False),
        sa.Column("inss_cents", sa.Integer(), nullable=False),
        sa.Column("other_tax_cents", sa.Integer(), nullable=False),
        sa.Column("written_off_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "received_at BETWEEN '2000-01-01' AND '2099-12-31'",
            name=op.f("ck_receipts_received_at"),
        ),
        sa.CheckConstraint(
            "least(irrf_cents, inss_cents, other_tax_cents, written_off_cents) >= 0 "
            "AND irrf_cents + inss_cents + other_tax_cents + written_off_cents <= settled_cents",
            name=op.f("ck_receipts_deductions"),
        ),
        sa.CheckConstraint("settled_cents > 0", name=op.f("ck_receipts_settled_cents")),
        sa.ForeignKeyConstraint(
            ["user_id", "entry_id", "installment_id"],
            ["installments.user_id", "installments.entry_id", "installments.id"],
            name=op.f("fk_receipts_installments"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "entry_id", "installment_id", "position", name=op.f("pk_receipts")
        ),
    )


def downgrade() -> None:
    op.drop_table("receipts")
    op.drop_table("payouts")
    op.drop_table("installments")
    op.drop_index(op.f("ix_entries_user_id_revision"), table_name="entries")
    op.drop_index(op.f("ix_entries_source_id"), table_name="entries")
    op.drop_table("entries")
    op.drop_index(op.f("ix_tombstones_user_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_sources_user_id_revision"), table_name="sources")
    op.drop_table("sources")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("password_reset_codes")
    op.drop_table("applied_operations")
    op.drop_table("users")
    op.drop_table("deleted_users")

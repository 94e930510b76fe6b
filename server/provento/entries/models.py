from datetime import date, time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from provento.database import Base, BigInt, OwnerKey, create_enum_type
from provento.entries.schemas import (
    MAX_INSTALLMENT_COUNT,
    MAX_NOTE_LENGTH,
    EntryOrigin,
    EntryType,
)
from provento.schemas import MAX_AMOUNT_CENTS, MAX_DATE, MAX_NAME_LENGTH, MIN_DATE
from provento.sources.schemas import MAX_SHIFT_MINUTES, PaymentMethod


def _create_date_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN '{MIN_DATE}' AND '{MAX_DATE}'", name=column_name)


def _create_entry_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", "entry_id"], ["entries.user_id", "entries.id"], ondelete="CASCADE"
    )


class EntryRow(Base):
    __tablename__ = "entries"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "source_id"], ["sources.user_id", "sources.id"]),
        # The predicate always holds, but only a query on `revision` implies it. Otherwise foreign
        # key checks can choose this index over the primary key, and scan all of a user's entries.
        Index(None, "user_id", "revision", postgresql_where="revision IS NOT NULL"),
        Index(None, "source_id"),
        _create_date_constraint("service_date"),
        CheckConstraint(f"gross_cents BETWEEN 1 AND {MAX_AMOUNT_CENTS}", name="gross_cents"),
        CheckConstraint("end_day_offset BETWEEN 0 AND 2", name="end_day_offset"),
        CheckConstraint(
            "(start_time IS NULL) = (end_time IS NULL) AND (start_time IS NULL OR type = 'shift')",
            name="times",
        ),
        CheckConstraint(
            "end_time - start_time + end_day_offset * interval '24 hours' "
            f"BETWEEN interval '1 minute' AND interval '{MAX_SHIFT_MINUTES} minutes'",
            name="duration",
        ),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[UUID]
    type: Mapped[EntryType] = mapped_column(create_enum_type(EntryType, "type"))
    service_date: Mapped[date]
    start_time: Mapped[time | None]
    end_time: Mapped[time | None]
    end_day_offset: Mapped[int]
    gross_cents: Mapped[int]
    method: Mapped[PaymentMethod] = mapped_column(create_enum_type(PaymentMethod, "method"))
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    origin: Mapped[EntryOrigin] = mapped_column(create_enum_type(EntryOrigin, "origin"))
    series_id: Mapped[UUID | None]
    created_at: Mapped[BigInt]
    updated_at: Mapped[BigInt]
    revision: Mapped[BigInt]


class InstallmentRow(Base):
    __tablename__ = "installments"
    __table_args__ = (
        _create_entry_foreign_key(),
        UniqueConstraint("user_id", "entry_id", "number"),
        _create_date_constraint("due_date"),
        CheckConstraint(f"number BETWEEN 1 AND {MAX_INSTALLMENT_COUNT}", name="number"),
        CheckConstraint("amount_cents > 0", name="amount_cents"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    number: Mapped[int]
    due_date: Mapped[date]
    amount_cents: Mapped[int]
    status_updated_at: Mapped[BigInt]


class ReceiptRow(Base):
    __tablename__ = "receipts"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "entry_id", "installment_id"],
            ["installments.user_id", "installments.entry_id", "installments.id"],
            ondelete="CASCADE",
        ),
        _create_date_constraint("received_at"),
        CheckConstraint("settled_cents > 0", name="settled_cents"),
        CheckConstraint(
            "least(irrf_cents, inss_cents, other_tax_cents, written_off_cents) >= 0 "
            "AND irrf_cents + inss_cents + other_tax_cents + written_off_cents <= settled_cents",
            name="deductions",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    installment_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    received_at: Mapped[date]
    settled_cents: Mapped[int]
    irrf_cents: Mapped[int]
    inss_cents: Mapped[int]
    other_tax_cents: Mapped[int]
    written_off_cents: Mapped[int]


class PayoutRow(Base):
    __tablename__ = "payouts"
    __table_args__ = (
        _create_entry_foreign_key(),
        _create_date_constraint("paid_at"),
        CheckConstraint("colleague_name <> ''", name="colleague_name"),
        CheckConstraint("amount_cents >= 0", name="amount_cents"),
        CheckConstraint("percent_basis_points BETWEEN 1 AND 10000", name="percent_basis_points"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    colleague_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    amount_cents: Mapped[int]
    percent_basis_points: Mapped[int | None]
    paid_at: Mapped[date | None]
    status_updated_at: Mapped[BigInt]

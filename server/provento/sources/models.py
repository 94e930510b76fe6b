from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from provento.database import Base, BigInt, OwnerKey, create_enum_type
from provento.schemas import MAX_NAME_LENGTH
from provento.sources.schemas import (
    MAX_SHIFT_MINUTES,
    DeadlineRule,
    IncomeCategory,
    PaymentMethod,
    SourceColor,
    SourceKind,
)
from provento.sources.validation import DEADLINE_VALUE_BOUNDS
from provento.tax_ids import CNPJ_PATTERN, CPF_PATTERN

_DEADLINE_VALUE_CONDITION = " OR ".join(
    f"(deadline_rule = '{rule}' AND deadline_value BETWEEN {minimum} AND {maximum})"
    for rule, (minimum, maximum) in DEADLINE_VALUE_BOUNDS.items()
)


class SourceRow(Base):
    __tablename__ = "sources"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        CheckConstraint("name <> ''", name="name"),
        CheckConstraint(f"tax_id ~ '^({CPF_PATTERN}|{CNPJ_PATTERN})$'", name="tax_id"),
        CheckConstraint(_DEADLINE_VALUE_CONDITION, name="deadline_value"),
        CheckConstraint("deadline_month_offset BETWEEN 1 AND 6", name="deadline_month_offset"),
        CheckConstraint("cutoff_day BETWEEN 1 AND 31", name="cutoff_day"),
        CheckConstraint(
            f"default_duration_minutes BETWEEN 1 AND {MAX_SHIFT_MINUTES}", name="duration"
        ),
        CheckConstraint(
            "least(default_value_cents, night_value_cents, weekend_value_cents) >= 0", name="values"
        ),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    kind: Mapped[SourceKind] = mapped_column(create_enum_type(SourceKind, "kind"))
    color: Mapped[SourceColor] = mapped_column(create_enum_type(SourceColor, "color"))
    tax_id: Mapped[str | None]
    income_category: Mapped[IncomeCategory | None] = mapped_column(
        create_enum_type(IncomeCategory, "income_category")
    )
    deadline_rule: Mapped[DeadlineRule] = mapped_column(
        create_enum_type(DeadlineRule, "deadline_rule")
    )
    deadline_value: Mapped[int]
    deadline_month_offset: Mapped[int]
    cutoff_day: Mapped[int | None]
    adjust_to_business_day: Mapped[bool]
    default_method: Mapped[PaymentMethod] = mapped_column(
        create_enum_type(PaymentMethod, "default_method")
    )
    default_duration_minutes: Mapped[int]
    default_value_cents: Mapped[int | None]
    night_value_cents: Mapped[int | None]
    weekend_value_cents: Mapped[int | None]
    archived: Mapped[bool]
    updated_at: Mapped[BigInt]
    revision: Mapped[BigInt]

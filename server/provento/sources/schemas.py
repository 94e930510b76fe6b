from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from provento.schemas import Cents, Name, Schema, Timestamp
from provento.tax_ids import TaxId

SourceKind = Literal["hospital", "clinic", "employer", "other"]
SourceColor = Literal["teal", "indigo", "pink", "sky", "amber", "violet", "lime", "slate"]
IncomeCategory = Literal["employment", "selfEmployed", "individualPayer", "ownCompany"]
DeadlineRule = Literal["daysAfter", "dayOfNextMonth", "businessDayOfNextMonth"]
PaymentMethod = Literal["pix", "transfer", "payslip", "cash", "check", "other"]

MAX_SHIFT_MINUTES = 36 * 60


class Source(Schema):
    """A hospital, clinic or other payer."""

    id: UUID
    name: Name
    kind: SourceKind
    color: SourceColor
    tax_id: TaxId | None
    income_category: IncomeCategory | None
    deadline_rule: DeadlineRule
    deadline_value: StrictInt
    deadline_month_offset: Annotated[StrictInt, Field(ge=1, le=6)]
    cutoff_day: Annotated[StrictInt, Field(ge=1, le=31)] | None
    adjust_to_business_day: StrictBool
    default_method: PaymentMethod
    default_duration_minutes: Annotated[StrictInt, Field(ge=1, le=MAX_SHIFT_MINUTES)]
    default_value_cents: Cents | None
    night_value_cents: Cents | None
    weekend_value_cents: Cents | None
    archived: StrictBool
    updated_at: Timestamp

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictInt, StringConstraints

from provento.schemas import (
    CalendarDate,
    Cents,
    ClockTime,
    Name,
    PositiveCents,
    Schema,
    StorableText,
    Timestamp,
)
from provento.sources.schemas import PaymentMethod

EntryType = Literal["shift", "procedure", "salary", "occasional"]
EntryOrigin = Literal["manual", "scan", "import"]

MAX_INSTALLMENT_COUNT = 24
MAX_NOTE_LENGTH = 2000
MAX_PAYOUT_COUNT = 20
MAX_RECEIPT_COUNT = 100


class Receipt(Schema):
    """Settles `settledCents` of an installment. The other amounts are parts that did not arrive."""

    received_at: CalendarDate
    settled_cents: PositiveCents
    irrf_cents: Cents
    inss_cents: Cents
    other_tax_cents: Cents
    written_off_cents: Cents


Receipts = Annotated[list[Receipt], Field(max_length=MAX_RECEIPT_COUNT)]


class Installment(Schema):
    id: UUID
    number: StrictInt
    due_date: CalendarDate
    amount_cents: PositiveCents
    receipts: Receipts
    status_updated_at: Timestamp


class Payout(Schema):
    """The part of an entry's gross that belongs to a colleague."""

    id: UUID
    colleague_name: Name
    amount_cents: Cents
    percent_basis_points: Annotated[StrictInt, Field(ge=1, le=10_000)] | None
    paid_at: CalendarDate | None
    status_updated_at: Timestamp


class Entry(Schema):
    id: UUID
    source_id: UUID
    type: EntryType
    service_date: CalendarDate
    start_time: ClockTime | None
    end_time: ClockTime | None
    end_day_offset: Annotated[StrictInt, Field(ge=0, le=2)]
    gross_cents: PositiveCents
    method: PaymentMethod
    note: Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), StorableText] | None
    origin: EntryOrigin
    series_id: UUID | None
    installments: Annotated[
        list[Installment], Field(min_length=1, max_length=MAX_INSTALLMENT_COUNT)
    ]
    payouts: Annotated[list[Payout], Field(max_length=MAX_PAYOUT_COUNT)]
    created_at: Timestamp
    updated_at: Timestamp

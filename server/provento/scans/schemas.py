from typing import Literal
from uuid import UUID

from provento.scans.failures import ScanErrorCode
from provento.schemas import CalendarDate, ClockTime, Name, PositiveCents, Schema

ScanStatus = Literal["uploading", "reading", "ready", "failed"]


class ProposedShift(Schema):
    """`date` is the start day. A 24-hour shift has equal times; both are null if none is given."""

    date: CalendarDate
    start: ClockTime | None
    end: ClockTime | None
    source_text: str
    value_cents: PositiveCents | None


class DateRange(Schema):
    first: CalendarDate
    last: CalendarDate


class ScanJob(Schema):
    """`candidateNames` and `dateRange` cover everyone's shifts, not only the `proposals`."""

    id: UUID
    status: ScanStatus
    proposals: list[ProposedShift]
    candidate_names: list[str]
    date_range: DateRange | None
    error: ScanErrorCode | None


class ScanNameUpdate(Schema):
    name: Name

"""Rules that span several fields of an entry. Paths are relative to the entry."""

from collections.abc import Iterator

from provento.entries.schemas import Entry, Installment
from provento.errors import FieldError
from provento.sources.schemas import MAX_SHIFT_MINUTES

MINUTES_PER_DAY = 24 * 60


def find_entry_errors(entry: Entry) -> Iterator[FieldError]:
    yield from _find_time_errors(entry)
    yield from _find_installment_errors(entry)
    yield from _find_payout_errors(entry)


def find_receipt_errors(installment: Installment) -> Iterator[FieldError]:
    """Paths are relative to `installment`."""
    for index, receipt in enumerate(installment.receipts):
        tax_cents = receipt.irrf_cents + receipt.inss_cents + receipt.other_tax_cents
        if tax_cents + receipt.written_off_cents > receipt.settled_cents:
            yield FieldError(path=["receipts", index], code="deductions_exceed_receipt")
    if sum(receipt.settled_cents for receipt in installment.receipts) > installment.amount_cents:
        yield FieldError(path=["receipts"], code="receipts_exceed_installment")


def _parse_minutes(clock_time: str) -> int:
    hours, minutes = clock_time.split(":")
    return int(hours) * 60 + int(minutes)


def _find_time_errors(entry: Entry) -> Iterator[FieldError]:
    if entry.start_time is None and entry.end_time is None:
        return
    if entry.type != "shift":
        yield FieldError(path=["startTime"], code="times_require_shift")
    elif entry.start_time is None:
        yield FieldError(path=["startTime"], code="missing")
    elif entry.end_time is None:
        yield FieldError(path=["endTime"], code="missing")
    else:
        end_minutes = entry.end_day_offset * MINUTES_PER_DAY + _parse_minutes(entry.end_time)
        if not 0 < end_minutes - _parse_minutes(entry.start_time) <= MAX_SHIFT_MINUTES:
            yield FieldError(path=["endTime"], code="shift_duration_out_of_range")


def _find_installment_errors(entry: Entry) -> Iterator[FieldError]:
    installments = entry.installments
    if len({installment.id for installment in installments}) < len(installments):
        yield FieldError(path=["installments"], code="duplicate_id")
    if sum(installment.amount_cents for installment in installments) != entry.gross_cents:
        yield FieldError(path=["installments"], code="installments_differ_from_gross")
    for index, installment in enumerate(installments):
        if installment.number != index + 1:
            yield FieldError(path=["installments", index, "number"], code="out_of_sequence")
        for error in find_receipt_errors(installment):
            yield error.nest_under("installments", index)


def _find_payout_errors(entry: Entry) -> Iterator[FieldError]:
    if len({payout.id for payout in entry.payouts}) < len(entry.payouts):
        yield FieldError(path=["payouts"], code="duplicate_id")
    for index, payout in enumerate(entry.payouts):
        # A small percentage of a small gross can round to zero.
        if payout.amount_cents == 0 and payout.percent_basis_points is None:
            yield FieldError(path=["payouts", index, "amountCents"], code="greater_than_equal")
    if sum(payout.amount_cents for payout in entry.payouts) > entry.gross_cents:
        yield FieldError(path=["payouts"], code="payouts_exceed_gross")

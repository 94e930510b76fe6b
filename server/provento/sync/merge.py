"""Last-write-wins merging of operations into stored records, without I/O.

A source, an entry with its amounts, an installment's receipts and a payout's paid status are
separate units. An operation wins unless its unit has a greater timestamp, so a tie goes to the
operation that arrives later. The app merges by the same rules: see tests/sync/merge_cases.json.
"""

from collections.abc import Iterable, Iterator
from typing import TypeVar, assert_never
from uuid import UUID

from provento.entries.schemas import Entry, Installment, Payout
from provento.entries.validation import find_entry_errors, find_receipt_errors
from provento.errors import FieldError
from provento.sources.schemas import Source
from provento.sources.validation import find_source_errors
from provento.sync.schemas import (
    DeleteEntryOperation,
    DeleteSourceOperation,
    Operation,
    PayoutStatusUpdate,
    ReceiptsUpdate,
    SetPayoutStatusesOperation,
    SetReceiptsOperation,
    UpsertEntryOperation,
    UpsertSourceOperation,
)
from provento.sync.working_set import WorkingSet

Child = TypeVar("Child", Installment, Payout)


def merge_operation(
    records: WorkingSet, operation: Operation, server_time: int
) -> list[FieldError]:
    """Applies `operation` to `records`, or returns why it is refused and changes nothing."""
    timestamp = min(operation.timestamp, server_time)
    match operation:
        case UpsertSourceOperation():
            errors = _upsert_source(records, operation.source, timestamp)
            return [error.nest_under("source") for error in errors]
        case DeleteSourceOperation():
            _delete_source(records, operation.source_id, timestamp)
            return []
        case UpsertEntryOperation():
            errors = _upsert_entry(records, operation.entry, timestamp, server_time)
            return [error.nest_under("entry") for error in errors]
        case DeleteEntryOperation():
            _delete_entry(records, operation.entry_id, timestamp)
            return []
        case SetReceiptsOperation() | SetPayoutStatusesOperation():
            return _update_statuses(records, operation.updates, timestamp)
        case _:
            assert_never(operation)


def _get_source_timestamp(records: WorkingSet, source_id: UUID) -> int:
    stored = records.sources.get(source_id)
    return stored.updated_at if stored else records.source_tombstones.get(source_id, 0)


def _upsert_source(records: WorkingSet, source: Source, timestamp: int) -> list[FieldError]:
    errors = list(find_source_errors(source))
    if not errors and timestamp >= _get_source_timestamp(records, source.id):
        records.sources[source.id] = source.model_copy(update={"updated_at": timestamp})
        records.source_tombstones.pop(source.id, None)
    return errors


def _delete_source(records: WorkingSet, source_id: UUID, timestamp: int) -> None:
    if timestamp < _get_source_timestamp(records, source_id):
        return
    if records.has_entries_for_source(source_id):
        records.sources[source_id] = records.sources[source_id].model_copy(
            update={"archived": True, "updated_at": timestamp}
        )
    else:
        records.sources.pop(source_id, None)
        records.source_tombstones[source_id] = timestamp


def _upsert_entry(
    records: WorkingSet, incoming: Entry, timestamp: int, server_time: int
) -> list[FieldError]:
    if errors := list(find_entry_errors(incoming)):
        return errors
    if timestamp < records.entry_tombstones.get(incoming.id, 0):
        return []

    stored = records.entries.get(incoming.id)
    if stored and timestamp < stored.updated_at:
        merged = _copy_entry(stored)
    else:
        merged = _copy_entry(incoming)
        merged.updated_at = timestamp
    _merge_statuses(merged, incoming, stored, server_time)

    if errors := list(_find_conflicts(records, merged, stored)):
        return errors
    records.entries[merged.id] = merged
    records.entry_tombstones.pop(merged.id, None)
    return []


def _copy_entry(entry: Entry) -> Entry:
    """Copies `entry` and its children, so that their fields can be assigned."""
    return entry.model_copy(
        update={
            "installments": [installment.model_copy() for installment in entry.installments],
            "payouts": [payout.model_copy() for payout in entry.payouts],
        }
    )


def _merge_statuses(merged: Entry, incoming: Entry, stored: Entry | None, server_time: int) -> None:
    """Gives each child of `merged` the newer of its stored and incoming statuses."""
    stored_installments = {item.id: item for item in stored.installments} if stored else {}
    incoming_installments = {item.id: item for item in incoming.installments}
    for installment in merged.installments:
        newest = _select_newest_status(
            stored_installments.get(installment.id, installment),
            incoming_installments.get(installment.id, installment),
            server_time,
        )
        installment.receipts = newest.receipts
        installment.status_updated_at = min(newest.status_updated_at, server_time)

    stored_payouts = {item.id: item for item in stored.payouts} if stored else {}
    incoming_payouts = {item.id: item for item in incoming.payouts}
    for payout in merged.payouts:
        newest_payout = _select_newest_status(
            stored_payouts.get(payout.id, payout),
            incoming_payouts.get(payout.id, payout),
            server_time,
        )
        payout.paid_at = newest_payout.paid_at
        payout.status_updated_at = min(newest_payout.status_updated_at, server_time)


def _select_newest_status(stored: Child, incoming: Child, server_time: int) -> Child:
    # A future status is a copy of one that was clamped when its own operation arrived. Clamping it
    # again would let a note edit undo whatever another device did in between.
    is_newer = stored.status_updated_at < incoming.status_updated_at <= server_time
    return incoming if is_newer else stored


def _find_conflicts(
    records: WorkingSet, merged: Entry, stored: Entry | None
) -> Iterator[FieldError]:
    if merged.source_id in records.source_tombstones:
        # A tombstone has no content to restore, so the client upserts its copy, archived.
        yield FieldError(path=["sourceId"], code="source_deleted")
    elif not records.has_source(merged.source_id):
        yield FieldError(path=["sourceId"], code="source_not_found")
    if stored is None:
        return
    kept_ids = {installment.id for installment in merged.installments}
    if any(item.receipts and item.id not in kept_ids for item in stored.installments):
        yield FieldError(path=["installments"], code="installment_has_receipts")
    for index, installment in enumerate(merged.installments):
        for error in find_receipt_errors(installment):
            yield error.nest_under("installments", index)


def _delete_entry(records: WorkingSet, entry_id: UUID, timestamp: int) -> None:
    stored = records.entries.get(entry_id)
    latest_timestamp = (
        _get_latest_timestamp(stored) if stored else records.entry_tombstones.get(entry_id, 0)
    )
    if timestamp >= latest_timestamp:
        records.entries.pop(entry_id, None)
        records.entry_tombstones[entry_id] = timestamp


def _get_latest_timestamp(entry: Entry) -> int:
    return max(
        entry.updated_at,
        *(installment.status_updated_at for installment in entry.installments),
        *(payout.status_updated_at for payout in entry.payouts),
    )


def _update_statuses(
    records: WorkingSet, updates: Iterable[ReceiptsUpdate | PayoutStatusUpdate], timestamp: int
) -> list[FieldError]:
    copies: dict[UUID, Entry] = {}
    errors: list[FieldError] = []
    for index, update in enumerate(updates):
        if stored := records.entries.get(update.entry_id):
            entry = copies.setdefault(stored.id, _copy_entry(stored))
            update_errors = (
                _set_receipts(entry, update, timestamp)
                if isinstance(update, ReceiptsUpdate)
                else _set_payout_status(entry, update, timestamp)
            )
        else:
            update_errors = _explain_missing_entry(records, update.entry_id, timestamp)
        errors.extend(error.nest_under("updates", index) for error in update_errors)
    if not errors:
        records.entries.update(copies)
    return errors


def _explain_missing_entry(records: WorkingSet, entry_id: UUID, timestamp: int) -> list[FieldError]:
    deleted_at = records.entry_tombstones.get(entry_id)
    if deleted_at is None:
        return [FieldError(path=["entryId"], code="entry_not_found")]
    if timestamp < deleted_at:
        return []
    # The status outranks the deletion, so the client upserts its copy of the entry.
    return [FieldError(path=["entryId"], code="entry_deleted")]


def _set_receipts(entry: Entry, update: ReceiptsUpdate, timestamp: int) -> list[FieldError]:
    for installment in entry.installments:
        if installment.id == update.installment_id:
            if timestamp >= installment.status_updated_at:
                installment.receipts = update.receipts
                installment.status_updated_at = timestamp
            return list(find_receipt_errors(installment))
    # Another device removed the installment. Only receipts would be lost by ignoring the update.
    error = FieldError(path=["installmentId"], code="installment_not_found")
    return [error] if update.receipts else []


def _set_payout_status(
    entry: Entry, update: PayoutStatusUpdate, timestamp: int
) -> list[FieldError]:
    for payout in entry.payouts:
        if payout.id == update.payout_id:
            if timestamp >= payout.status_updated_at:
                payout.paid_at = update.paid_at
                payout.status_updated_at = timestamp
            return []
    return [FieldError(path=["payoutId"], code="payout_not_found")] if update.paid_at else []

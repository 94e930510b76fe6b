"""Bulk reads and writes of whole entries, with their installments, receipts and payouts."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, any_, bindparam, delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from provento.entries.models import EntryRow, InstallmentRow, PayoutRow, ReceiptRow
from provento.entries.schemas import Entry, Installment, Payout, Receipt
from provento.json_sql import bind_ids, build_json_object, insert_json_rows, select_json_array
from provento.schemas import Schema

# Foreign keys are checked at the end of the statement, so one statement can fill all four tables.
_INSERT_ENTRIES = insert_json_rows(EntryRow).add_cte(
    *(insert_json_rows(model).cte() for model in (InstallmentRow, ReceiptRow, PayoutRow))
)
_DELETE_ENTRIES = (
    delete(EntryRow)
    .where(
        EntryRow.user_id == bindparam("owner_id"),
        EntryRow.id == any_(bind_ids("ids")),
    )
    .execution_options(synchronize_session=False)
)


def select_entries_json(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Returns a subquery whose JSON validates as `list[Entry]`."""
    receipts = select_json_array(
        build_json_object(Receipt, ReceiptRow),
        ReceiptRow.user_id == InstallmentRow.user_id,
        ReceiptRow.entry_id == InstallmentRow.entry_id,
        ReceiptRow.installment_id == InstallmentRow.id,
        order_by=ReceiptRow.position,
    )
    installments = select_json_array(
        build_json_object(Installment, InstallmentRow, receipts=receipts),
        InstallmentRow.user_id == EntryRow.user_id,
        InstallmentRow.entry_id == EntryRow.id,
        order_by=InstallmentRow.number,
    )
    payouts = select_json_array(
        build_json_object(Payout, PayoutRow),
        PayoutRow.user_id == EntryRow.user_id,
        PayoutRow.entry_id == EntryRow.id,
        order_by=PayoutRow.position,
    )
    entry = build_json_object(
        Entry,
        EntryRow,
        start_time=func.to_char(EntryRow.start_time, "HH24:MI"),
        end_time=func.to_char(EntryRow.end_time, "HH24:MI"),
        installments=installments,
        payouts=payouts,
    )
    return select_json_array(entry, *conditions, order_by=EntryRow.revision)


async def insert_entries(
    database: AsyncSession, user_id: UUID, entries_by_revision: Mapping[int, Entry]
) -> None:
    if not entries_by_revision:
        return
    entries, installments, receipts, payouts = [], [], [], []
    for revision, entry in entries_by_revision.items():
        entry_key = {"user_id": user_id, "entry_id": entry.id}
        entries.append(_get_columns(entry) | {"user_id": user_id, "revision": revision})
        for installment in entry.installments:
            installments.append(_get_columns(installment) | entry_key)
            installment_key = entry_key | {"installment_id": installment.id}
            for position, receipt in enumerate(installment.receipts):
                receipts.append(_get_columns(receipt) | installment_key | {"position": position})
        for position, payout in enumerate(entry.payouts):
            payouts.append(_get_columns(payout) | entry_key | {"position": position})
    await database.execute(
        _INSERT_ENTRIES,
        {
            "entries_rows": entries,
            "installments_rows": installments,
            "receipts_rows": receipts,
            "payouts_rows": payouts,
        },
    )


def _get_columns(record: Schema) -> dict[str, object]:
    return record.model_dump(exclude={"installments", "receipts", "payouts"})


async def delete_entries(database: AsyncSession, user_id: UUID, ids: Collection[UUID]) -> None:
    if ids:
        await database.execute(_DELETE_ENTRIES, {"owner_id": user_id, "ids": list(ids)})

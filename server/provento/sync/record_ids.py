from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import assert_never
from uuid import UUID

from provento.sync.schemas import (
    DeleteEntryOperation,
    DeleteSourceOperation,
    Operation,
    SetPayoutStatusesOperation,
    SetReceiptsOperation,
    UpsertEntryOperation,
    UpsertSourceOperation,
)


@dataclass
class RecordIds:
    """The records that a push writes, and the sources that its entries only refer to."""

    source_ids: set[UUID] = field(default_factory=set)
    entry_ids: set[UUID] = field(default_factory=set)
    entry_source_ids: set[UUID] = field(default_factory=set)

    @property
    def written_count(self) -> int:
        return len(self.source_ids) + len(self.entry_ids)


def collect_record_ids(operations: Iterable[Operation]) -> RecordIds:
    ids = RecordIds()
    for operation in operations:
        match operation:
            case UpsertSourceOperation():
                ids.source_ids.add(operation.source.id)
            case DeleteSourceOperation():
                ids.source_ids.add(operation.source_id)
            case UpsertEntryOperation():
                ids.entry_ids.add(operation.entry.id)
                ids.entry_source_ids.add(operation.entry.source_id)
            case DeleteEntryOperation():
                ids.entry_ids.add(operation.entry_id)
            case SetReceiptsOperation() | SetPayoutStatusesOperation():
                ids.entry_ids.update(update.entry_id for update in operation.updates)
            case _:
                assert_never(operation)
    return ids

from dataclasses import dataclass, field
from uuid import UUID

from provento.entries.schemas import Entry
from provento.sources.schemas import Source


@dataclass
class WorkingSet:
    """The stored records that one push can read or change. Merging edits it in memory."""

    sources: dict[UUID, Source] = field(default_factory=dict)
    entries: dict[UUID, Entry] = field(default_factory=dict)
    # Tombstones map a record's id to the timestamp of its deletion.
    source_tombstones: dict[UUID, int] = field(default_factory=dict)
    entry_tombstones: dict[UUID, int] = field(default_factory=dict)
    # Sources that are referred to by stored entries outside `entries`.
    referenced_source_ids: set[UUID] = field(default_factory=set)

    def has_entries_for_source(self, source_id: UUID) -> bool:
        return source_id in self.referenced_source_ids or any(
            entry.source_id == source_id for entry in self.entries.values()
        )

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

    def copy(self) -> "WorkingSet":
        """Shallow, which is enough because merging replaces records and never mutates them."""
        return WorkingSet(
            sources=dict(self.sources),
            entries=dict(self.entries),
            source_tombstones=dict(self.source_tombstones),
            entry_tombstones=dict(self.entry_tombstones),
            referenced_source_ids=self.referenced_source_ids,
        )

    def has_source(self, source_id: UUID) -> bool:
        return source_id in self.sources or self.has_entries_for_source(source_id)

    def has_entries_for_source(self, source_id: UUID) -> bool:
        return source_id in self.referenced_source_ids or any(
            entry.source_id == source_id for entry in self.entries.values()
        )

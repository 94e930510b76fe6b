import { useMemo, useState } from 'react';
import type { DueItem } from '../../../domain/dueItems';
import { listOpenBySource, preselectItems, type SourceItems } from '../../../domain/openItems';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';

export interface ItemSelection {
  /** The sources that owe something. */
  groups: SourceItems[];
  /** The chosen source, or the only one. */
  group: SourceItems | undefined;
  /** Oldest first. */
  selectedItems: DueItem[];
  /** Whether the user changed the preselection. */
  isEdited: boolean;
  selectSource(sourceId: string): void;
  selectItems(items: DueItem[]): void;
}

export function useItemSelection(initialSourceId?: string): ItemSelection {
  const ledger = useLedger();
  const today = useToday();
  const [sourceId, setSourceId] = useState(initialSourceId);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const groups = useMemo(() => listOpenBySource(ledger, today), [ledger, today]);
  const group =
    sourceId === undefined && groups.length === 1
      ? groups[0]
      : groups.find(({ source }) => source.id === sourceId);
  const items = group?.items ?? [];

  return {
    groups,
    group,
    selectedItems: selectedIds
      ? items.filter(item => selectedIds.has(item.installment.id))
      : preselectItems(items, today),
    isEdited: selectedIds !== null,
    selectSource(newSourceId) {
      setSourceId(newSourceId);
      setSelectedIds(null);
    },
    selectItems: newItems => setSelectedIds(new Set(newItems.map(item => item.installment.id))),
  };
}

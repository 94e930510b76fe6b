import { useDeferredValue, useMemo, useState } from 'react';
import { groupBy, sumBy } from '../../../domain/collections';
import { getMonth } from '../../../domain/dates';
import { filterEntries } from '../../../domain/entryFilters';
import { getAdjustedOwnShareCents } from '../../../domain/ownShare';
import { findEarliestOpenInstallment } from '../../../domain/status';
import type { Entry, Month } from '../../../domain/types';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';
import type { ChipFilter } from './FilterChips';
import type { SwipeItem, SwipeSection } from './SwipeList';

export interface EntryList {
  month: Month;
  query: string;
  filter: ChipFilter;
  isFiltered: boolean;
  /** Whether the results come from every month. It applies only while the list is filtered. */
  spansAllMonths: boolean;
  /** One section per service date, which is its key. */
  sections: SwipeSection<SwipeItem>[];
  count: number;
  totalCents: number;
  setMonth(month: Month): void;
  setQuery(query: string): void;
  setFilter(filter: ChipFilter): void;
  setSpansAllMonths(spansAllMonths: boolean): void;
  clearFilters(): void;
  /** Changes the month and clears the filters, as far as they hide the entry. */
  revealEntry(entryId: string): void;
}

function toSwipeItem(entry: Entry): SwipeItem {
  return { key: entry.id, entry, openInstallment: findEarliestOpenInstallment(entry) };
}

export function useEntryList(): EntryList {
  const ledger = useLedger();
  const today = useToday();
  const [chosenMonth, setMonth] = useState<Month | null>(null);
  const month = chosenMonth ?? getMonth(today);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ChipFilter>({});
  const [isAllMonthsChosen, setSpansAllMonths] = useState(false);
  const isFiltered = query.trim() !== '' || Object.values(filter).some(Boolean);
  const spansAllMonths = isFiltered && isAllMonthsChosen;
  const deferredQuery = useDeferredValue(query);

  const results = useMemo(() => {
    const criteria = { ...filter, query: deferredQuery, month: spansAllMonths ? undefined : month };
    const entries = filterEntries(ledger, criteria, today);
    const days = groupBy(entries.map(toSwipeItem), item => item.entry.serviceDate);
    return {
      sections: [...days].map(([key, data]) => ({ key, data })),
      count: entries.length,
      totalCents: sumBy(entries, getAdjustedOwnShareCents),
    };
  }, [ledger, filter, deferredQuery, month, spansAllMonths, today]);

  function clearFilters() {
    setQuery('');
    setFilter({});
  }

  function revealEntry(entryId: string) {
    const entry = ledger.entries.get(entryId);
    if (!entry) {
      return;
    }
    const entryMonth = getMonth(entry.serviceDate);
    setMonth(entryMonth);
    if (!filterEntries(ledger, { ...filter, query, month: entryMonth }, today).includes(entry)) {
      clearFilters();
    }
  }

  return {
    ...results,
    month,
    query,
    filter,
    isFiltered,
    spansAllMonths,
    setMonth,
    setQuery,
    setFilter,
    setSpansAllMonths,
    clearFilters,
    revealEntry,
  };
}

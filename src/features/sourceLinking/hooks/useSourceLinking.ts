import { useMemo, useState } from 'react';

import { listActiveSources } from '../../../domain/entrySuggestions';
import {
  addNewSources,
  linkSourceName,
  NO_SOURCE_CHOICES,
  resolveSourceLink,
  type SourceLink,
} from '../../../domain/sourceLinks';
import type { LedgerChange, Source } from '../../../domain/types';
import { useLedger } from '../../../store/ledgerStore';

export interface SourceLinking {
  /** One link per distinct name, in order of first appearance. */
  links: SourceLink[];
  /** Whether every name has a source. */
  isComplete: boolean;
  /** The active sources, then the new ones. */
  selectableSources: Source[];
  getSource(name: string): Source | undefined;
  linkSource(name: string, sourceId: string): void;
  /** Links each key to a new source that is named by its value. */
  createSources(sourceNames: ReadonlyMap<string, string>): void;
  /** Returns the changes that save the new sources in use. They go before the entries' changes. */
  getNewSourceChanges(): LedgerChange[];
}

/**
 * Finds the source of each name read from a spreadsheet or schedule, and saves nothing. `names`
 * may repeat and may hold an empty name; memoize it if it is long. `suggestedIds` maps names to
 * sources that the caller knows to be likely.
 */
export function useSourceLinking(
  names: readonly string[],
  suggestedIds?: ReadonlyMap<string, string>,
): SourceLinking {
  const ledger = useLedger();
  const [choices, setChoices] = useState(NO_SOURCE_CHOICES);

  return useMemo(() => {
    const links = [...new Set(names)].map(name =>
      resolveSourceLink(name, ledger, choices, suggestedIds?.get(name)),
    );
    const sourcesByName = new Map(links.map(link => [link.name, link.source]));
    const newSources = [
      ...new Set(links.flatMap(link => (link.status === 'new' ? link.source : []))),
    ];
    return {
      links,
      isComplete: links.every(link => link.source),
      selectableSources: [...listActiveSources(ledger), ...newSources],
      getSource: name => sourcesByName.get(name),
      linkSource: (name, sourceId) =>
        setChoices(current => linkSourceName(current, name, sourceId)),
      createSources: sourceNames =>
        setChoices(current => addNewSources(current, sourceNames, ledger)),
      getNewSourceChanges: () => newSources.map(source => ({ type: 'upsertSource', source })),
    };
  }, [names, suggestedIds, ledger, choices]);
}

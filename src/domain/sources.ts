import { groupBy } from './collections';
import type { Ledger } from './ledger';
import { normalizeText } from './text';
import { type DeadlineRule, type Source, SOURCE_COLORS, type SourceColor } from './types';

export const MAX_DAY_OF_MONTH = 31;
export const MAX_DEADLINE_MONTH_OFFSET = 6;

/** The accepted `deadlineValue`s of each rule, and the one that is most common among payers. */
export const DEADLINE_VALUES: Record<DeadlineRule, { min: number; max: number; usual: number }> = {
  daysAfter: { min: 0, max: 365, usual: 30 },
  dayOfNextMonth: { min: 1, max: MAX_DAY_OF_MONTH, usual: 10 },
  businessDayOfNextMonth: { min: 1, max: 20, usual: 5 },
};

/** Returns the first of the colours that the fewest of `sources` use. */
export function suggestSourceColor(sources: Iterable<Source>): SourceColor {
  const sourcesByColor = groupBy(sources, source => source.color);
  const countUses = (color: SourceColor) => sourcesByColor.get(color)?.length ?? 0;
  return SOURCE_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

/** Returns a hospital with the usual terms and a colour that sets it apart from `otherSources`. */
export function createSource(id: string, name: string, otherSources: Iterable<Source>): Source {
  return {
    id,
    name,
    kind: 'hospital',
    color: suggestSourceColor(otherSources),
    taxId: null,
    incomeCategory: null,
    deadlineRule: 'daysAfter',
    deadlineValue: DEADLINE_VALUES.daysAfter.usual,
    deadlineMonthOffset: 1,
    cutoffDay: null,
    adjustToBusinessDay: false,
    defaultMethod: 'pix',
    defaultDurationMinutes: 720,
    defaultValueCents: null,
    nightValueCents: null,
    weekendValueCents: null,
    archived: false,
    updatedAt: 0,
  };
}

/** Matches regardless of case and accents. Archived sources match too. */
export function findSourceByName(ledger: Ledger, name: string): Source | undefined {
  const key = normalizeText(name);
  return [...ledger.sources.values()].find(source => normalizeText(source.name) === key);
}

/** A source with entries can be archived but not deleted. */
export function hasSourceEntries(ledger: Ledger, sourceId: string): boolean {
  return [...ledger.entries.values()].some(entry => entry.sourceId === sourceId);
}

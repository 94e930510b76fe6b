import { v4 as createUuid } from 'uuid';

import { groupBy, sumBy } from './collections';
import type { Ledger } from './ledger';
import { FULL_BASIS_POINTS } from './money';
import { normalizeText } from './text';
import type { Entry, Payout } from './types';

export type PayoutTerms = Pick<Payout, 'colleagueName' | 'amountCents' | 'percentBasisPoints'>;

/** Returns an unpaid payout with a new id. */
export function createPayout(terms: PayoutTerms): Payout {
  const { colleagueName, amountCents, percentBasisPoints } = terms;
  return {
    id: createUuid(),
    colleagueName,
    amountCents,
    percentBasisPoints,
    paidAt: null,
    statusUpdatedAt: 0,
  };
}

/** Rounds down, so that percentages totalling 100 never exceed `grossCents`. */
export function getPercentCents(grossCents: number, basisPoints: number): number {
  return Math.floor((grossCents * basisPoints) / FULL_BASIS_POINTS);
}

/** Recomputes the amount of each unpaid percent payout from `grossCents`. */
export function applyPercentages(payouts: readonly Payout[], grossCents: number): Payout[] {
  return payouts.map(payout =>
    payout.percentBasisPoints === null || payout.paidAt !== null
      ? payout
      : { ...payout, amountCents: getPercentCents(grossCents, payout.percentBasisPoints) },
  );
}

export function getPayoutTotalCents({ payouts }: Pick<Entry, 'payouts'>): number {
  return sumBy(payouts, payout => payout.amountCents);
}

/** Returns the total of every unpaid payout, of any month. */
export function getOwedToColleaguesCents(ledger: Ledger): number {
  return sumBy([...ledger.owedByServiceMonth.values()], entries =>
    sumBy(entries, entry =>
      sumBy(entry.payouts, payout => (payout.paidAt === null ? payout.amountCents : 0)),
    ),
  );
}

/** Returns each colleague once, most frequent first. Case and accents do not distinguish names. */
export function listColleagueNames(ledger: Ledger): string[] {
  const names = [...ledger.entries.values()].flatMap(entry =>
    entry.payouts.map(payout => payout.colleagueName),
  );
  return [...groupBy(names, normalizeText).values()]
    .sort((first, second) => second.length - first.length)
    .map(spellings => spellings[0]);
}

/** Returns up to `count` of `names` that contain `text`, apart from `text` itself. */
export function suggestColleagueNames(names: string[], text: string, count: number): string[] {
  const key = normalizeText(text);
  return names.filter(name => name !== text && normalizeText(name).includes(key)).slice(0, count);
}

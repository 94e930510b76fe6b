import { groupBy, sumBy } from './collections';
import { collectIndexedEntries, type Ledger } from './ledger';
import { createPayoutStatusChange, findEarliestOpenInstallment, hasReceipts } from './status';
import { compareNames, compareStrings, normalizeText } from './text';
import type { CalendarDate, Entry, LedgerChange, Payout } from './types';

/** How much of an entry its source has settled. */
export type PayerStatus = 'paid' | 'partlyPaid' | 'unpaid';

export interface OwedPayout {
  entry: Entry;
  payout: Payout;
  payerStatus: PayerStatus;
}

export interface ColleagueBalance {
  /** The spelling on the latest entry. */
  name: string;
  owedCents: number;
  /** Oldest service first. */
  payouts: OwedPayout[];
}

function getPayerStatus(entry: Entry): PayerStatus {
  if (!findEarliestOpenInstallment(entry)) {
    return 'paid';
  }
  return hasReceipts(entry) ? 'partlyPaid' : 'unpaid';
}

/** Whether the user already has the money, because the source settled the whole entry. */
export function isFunded({ payerStatus }: OwedPayout): boolean {
  return payerStatus === 'paid';
}

export function sumOwedPayouts(payouts: readonly OwedPayout[]): number {
  return sumBy(payouts, ({ payout }) => payout.amountCents);
}

/** Groups unpaid payouts by name, regardless of case and accents. The largest balance is first. */
export function listColleagueBalances(ledger: Ledger): ColleagueBalance[] {
  const owedPayouts = collectIndexedEntries(ledger.owedByServiceMonth)
    .sort((a, b) => compareStrings(a.serviceDate, b.serviceDate) || compareStrings(a.id, b.id))
    .flatMap(entry =>
      entry.payouts
        .filter(payout => payout.paidAt === null)
        .map(payout => ({ entry, payout, payerStatus: getPayerStatus(entry) })),
    );
  return [...groupBy(owedPayouts, ({ payout }) => normalizeText(payout.colleagueName)).values()]
    .map(payouts => ({
      name: payouts[payouts.length - 1].payout.colleagueName,
      owedCents: sumOwedPayouts(payouts),
      payouts,
    }))
    .sort((a, b) => b.owedCents - a.owedCents || compareNames(a.name, b.name));
}

/** Returns a change per payout, so that any number of them fits the limit on a request. */
export function createPayoutsPaidChanges(
  payouts: readonly OwedPayout[],
  paidAt: CalendarDate,
): LedgerChange[] {
  return payouts.map(({ entry, payout }) => createPayoutStatusChange(entry, payout, paidAt));
}

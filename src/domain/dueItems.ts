import { getMonth } from './dates';
import { getIndexedEntries, type Ledger, type MonthIndex } from './ledger';
import { getInstallmentShares, type InstallmentShare } from './ownShare';
import { isInstallmentOpen } from './receipts';
import type { PaymentStatus } from './status';
import { compareStrings } from './text';
import type { CalendarDate, Entry, Installment, Month } from './types';

/** One of a month's three cards, or what is overdue from the months before it. */
export type DueCategory = PaymentStatus | 'earlierOverdue';

interface DueInstallment {
  entry: Entry;
  installment: Installment;
}

/** An installment, with the own share that it contributes to a figure. */
export interface DueItem extends DueInstallment {
  cents: number;
}

/** Returns the share of each installment due in `month`, among the entries of `index`. */
export function getDueShares(index: MonthIndex, month: Month): InstallmentShare[] {
  const shares: InstallmentShare[] = [];
  getIndexedEntries(index, month).forEach(entry => {
    getInstallmentShares(entry).forEach(share => {
      if (getMonth(share.installment.dueDate) === month) {
        shares.push(share);
      }
    });
  });
  return shares;
}

function getOpenItems(ledger: Ledger, month: Month): DueItem[] {
  return getDueShares(ledger.openByDueMonth, month)
    .filter(share => isInstallmentOpen(share.installment))
    .map(({ entry, installment, openCents }) => ({ entry, installment, cents: openCents }));
}

function compareDueDates(first: DueInstallment, second: DueInstallment): number {
  return (
    compareStrings(first.installment.dueDate, second.installment.dueDate) ||
    compareStrings(first.entry.serviceDate, second.entry.serviceDate) ||
    compareStrings(first.installment.id, second.installment.id)
  );
}

/** Returns the items of `listDueItems` in no particular order. */
export function findDueItems(
  ledger: Ledger,
  month: Month,
  category: DueCategory,
  today: CalendarDate,
): DueItem[] {
  switch (category) {
    case 'received':
      return getDueShares(ledger.byDueMonth, month)
        .filter(share => share.installment.receipts.length > 0)
        .map(({ entry, installment, receivedCents }) => ({
          entry,
          installment,
          cents: receivedCents,
        }));
    case 'toReceive':
      return getOpenItems(ledger, month).filter(item => item.installment.dueDate >= today);
    case 'overdue':
      return getOpenItems(ledger, month).filter(item => item.installment.dueDate < today);
    case 'earlierOverdue':
      return [...ledger.openByDueMonth.keys()]
        .filter(dueMonth => dueMonth < month)
        .flatMap(dueMonth => findDueItems(ledger, dueMonth, 'overdue', today));
  }
}

/**
 * Returns the installments behind a dashboard figure, by due date. Their `cents` sum to it.
 * A partly settled installment is both received and open, each for its part.
 */
export function listDueItems(
  ledger: Ledger,
  month: Month,
  category: DueCategory,
  today: CalendarDate,
): DueItem[] {
  return findDueItems(ledger, month, category, today).sort(compareDueDates);
}

/** Returns the first `count` open installments due on or after `today`. */
export function listUpcomingItems(ledger: Ledger, today: CalendarDate, count: number): DueItem[] {
  const currentMonth = getMonth(today);
  const months = [...ledger.openByDueMonth.keys()].filter(month => month >= currentMonth).sort();
  const candidates: DueInstallment[] = [];
  for (const month of months) {
    getIndexedEntries(ledger.openByDueMonth, month).forEach(entry => {
      entry.installments.forEach(installment => {
        const { dueDate } = installment;
        if (dueDate >= today && getMonth(dueDate) === month && isInstallmentOpen(installment)) {
          candidates.push({ entry, installment });
        }
      });
    });
    if (candidates.length >= count) {
      break;
    }
  }
  return candidates
    .sort(compareDueDates)
    .slice(0, count)
    .map(({ entry, installment }) => {
      const { openCents } = getInstallmentShares(entry)[entry.installments.indexOf(installment)];
      return { entry, installment, cents: openCents };
    });
}

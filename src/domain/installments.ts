import { createRange, sumBy } from './collections';
import { addMonths } from './dates';
import { splitCents } from './money';
import { isInstallmentOpen } from './receipts';
import type { CalendarDate, Installment } from './types';

export interface InstallmentTerms {
  grossCents: number;
  installmentCount: number;
  firstDueDate: CalendarDate;
}

export type PlannedInstallment = Pick<Installment, 'amountCents' | 'dueDate'>;

/** Returns the indexes that an edit may change: all but the received ones, or else the last. */
function getAdjustableIndexes(terms: InstallmentTerms, existing: readonly Installment[]): number[] {
  const indexes = createRange(terms.installmentCount).filter(
    index => index >= existing.length || isInstallmentOpen(existing[index]),
  );
  const keptCents = sumBy(existing.slice(0, terms.installmentCount), item => item.amountCents);
  const reopensLast = indexes.length === 0 && terms.grossCents !== keptCents;
  return reopensLast ? [terms.installmentCount - 1] : indexes;
}

function planAmounts(
  terms: InstallmentTerms,
  existing: readonly Installment[],
  adjustableIndexes: number[],
): number[] {
  const amounts = createRange(terms.installmentCount).map(
    index => existing[index]?.amountCents ?? 0,
  );
  const isUnchanged =
    existing.length === terms.installmentCount &&
    sumBy(amounts, amount => amount) === terms.grossCents;
  if (isUnchanged) {
    return amounts;
  }
  const fixedAmounts = amounts.filter((_, index) => !adjustableIndexes.includes(index));
  const remainingCents = terms.grossCents - sumBy(fixedAmounts, amount => amount);
  splitCents(remainingCents, adjustableIndexes.length).forEach((cents, position) => {
    amounts[adjustableIndexes[position]] = cents;
  });
  return amounts;
}

function planDueDate(
  firstDueDate: CalendarDate,
  existing: readonly Installment[],
  index: number,
): CalendarDate {
  if (firstDueDate !== existing[0]?.dueDate) {
    return addMonths(firstDueDate, index);
  }
  if (index < existing.length) {
    return existing[index].dueDate;
  }
  // An earlier edit may have moved the open installments away from a received first one.
  const lastIndex = existing.length - 1;
  const lastDueDate = existing[lastIndex].dueDate;
  return lastDueDate === addMonths(firstDueDate, lastIndex)
    ? addMonths(firstDueDate, index)
    : addMonths(lastDueDate, index - lastIndex);
}

/**
 * Returns the amounts and due dates for `terms`. Received installments in `existing` keep both.
 * The amounts always sum to the gross; `validateDraft` reports those that are too low.
 */
export function planInstallments(
  terms: InstallmentTerms,
  existing: readonly Installment[] = [],
): PlannedInstallment[] {
  const adjustableIndexes = getAdjustableIndexes(terms, existing);
  return planAmounts(terms, existing, adjustableIndexes).map((amountCents, index) => ({
    amountCents,
    dueDate: adjustableIndexes.includes(index)
      ? planDueDate(terms.firstDueDate, existing, index)
      : existing[index].dueDate,
  }));
}

import { createRange } from '../../src/domain/collections';
import { addDays, addMonthsToMonth, getMonth } from '../../src/domain/dates';
import { getPercentCents } from '../../src/domain/payouts';
import { createReceipt } from '../../src/domain/receipts';
import type { CalendarDate, Entry, Installment, Receipt, Source } from '../../src/domain/types';
import { createExtraWork, createSalary, createShifts } from './demoEntries';
import { createDemoSources, type DemoSources } from './demoSources';
import type { LedgerRecords } from './seeding';

const PAST_MONTH_COUNT = 12;
const PAYOUT_DELAY_DAYS = 20;
const WRITTEN_OFF_CENTS = 36000;

type TaxBasisPoints = Partial<Record<'irrf' | 'inss' | 'otherTax', number>>;

const TAX_BASIS_POINTS: Record<keyof DemoSources, TaxBasisPoints> = {
  hospital: { irrf: 150, otherTax: 465 },
  emergencyUnit: { inss: 1100 },
  employer: { irrf: 1100, inss: 1140 },
  clinic: {},
  college: {},
};

function createTaxedReceipt(installment: Installment, taxes: TaxBasisPoints): Receipt {
  const { dueDate, amountCents } = installment;
  return {
    ...createReceipt(dueDate, amountCents),
    irrfCents: getPercentCents(amountCents, taxes.irrf ?? 0),
    inssCents: getPercentCents(amountCents, taxes.inss ?? 0),
    otherTaxCents: getPercentCents(amountCents, taxes.otherTax ?? 0),
  };
}

/** Receives everything due before `today` on its due date, and pays colleagues some days later. */
function settleEntry(entry: Entry, taxes: TaxBasisPoints, today: CalendarDate): void {
  for (const installment of entry.installments.filter(({ dueDate }) => dueDate < today)) {
    installment.receipts = [createTaxedReceipt(installment, taxes)];
  }
  const paidAt = addDays(entry.installments[0].dueDate, PAYOUT_DELAY_DAYS);
  for (const payout of entry.payouts) {
    payout.paidAt = paidAt < today ? paidAt : null;
  }
}

/** Leaves three hospital shifts overdue, from two payments, and writes off part of a procedure. */
function addPaymentProblems(entries: Entry[], { hospital, clinic }: DemoSources): void {
  const listReceived = (source: Source) =>
    entries
      .filter(entry => entry.sourceId === source.id)
      .flatMap(entry => entry.installments)
      .filter(installment => installment.receipts.length > 0)
      .sort((first, second) => second.dueDate.localeCompare(first.dueDate));

  const [latest, secondLatest, ...others] = listReceived(hospital);
  const earlier = others.find(({ dueDate }) => dueDate < latest.dueDate)!;
  for (const installment of [latest, secondLatest, earlier]) {
    installment.receipts = [];
  }
  listReceived(clinic)[4].receipts[0].writtenOffCents = WRITTEN_OFF_CENTS;
}

/** A physician's last twelve months, this month, and next month's shifts. Ids are new each time. */
export function buildDemoLedger(today: CalendarDate): LedgerRecords {
  const sources = createDemoSources();
  const currentMonth = getMonth(today);
  const entries = createRange(PAST_MONTH_COUNT + 1)
    .flatMap(monthsAgo => {
      const month = addMonthsToMonth(currentMonth, -monthsAgo);
      return [
        ...createShifts(sources, month),
        createSalary(sources, month),
        ...createExtraWork(sources, month, monthsAgo).filter(entry => entry.serviceDate <= today),
      ];
    })
    .concat(createShifts(sources, addMonthsToMonth(currentMonth, 1)));

  for (const [key, source] of Object.entries(sources)) {
    entries
      .filter(entry => entry.sourceId === source.id)
      .forEach(entry => settleEntry(entry, TAX_BASIS_POINTS[key as keyof DemoSources], today));
  }
  addPaymentProblems(entries, sources);
  return { sources: Object.values(sources), entries };
}

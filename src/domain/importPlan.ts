import { sumBy } from './collections';
import { addMonths } from './dates';
import { createDraft, createEntry, type EntryDraft } from './entryDraft';
import { validateDraft } from './entryValidation';
import type { ImportRow } from './importRows';
import { MAX_SERIES_MONTHS } from './limits';
import { getOwnShareCents } from './ownShare';
import { createPayout, getPayoutTotalCents } from './payouts';
import { createReceipt } from './receipts';
import type { PaymentStatus } from './status';
import type { CalendarDate, Entry, Source } from './types';

/** The possible answers about what a spreadsheet leaves unsaid. */
export const IMPORT_CHOICES = {
  missingStatus: ['receivedIfDue', 'notReceived'],
  missingReceiptDate: ['dueDate', 'serviceDate'],
  payoutStatus: ['paidIfReceived', 'owed'],
} as const;

export type ImportQuestion = keyof typeof IMPORT_CHOICES;
export type ImportAnswers = {
  [Question in ImportQuestion]?: (typeof IMPORT_CHOICES)[Question][number];
};

export interface PlannedEntry {
  row: ImportRow;
  draft: EntryDraft;
  receivedAt: CalendarDate | null;
  status: PaymentStatus;
}

export interface ImportPlan {
  entries: PlannedEntry[];
  /** Rows that the entry form would refuse, or dated so far ahead that the year is a typo. */
  invalidRows: { row: ImportRow; cause: 'invalidEntry' | 'dateTooFarAhead' }[];
}

export interface ImportSummary {
  grossCents: number;
  payoutCents: number;
  ownShareCents: Record<PaymentStatus, number>;
  overdueCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface ImportContext {
  today: CalendarDate;
  answers: ImportAnswers;
  /** The colleague of a payout whose row names none. */
  defaultColleagueName: string;
  getSource(row: ImportRow): Source | undefined;
}

/** Returns the questions that apply to `rows`, with the number of rows that each affects. */
export function listImportQuestions(
  rows: readonly ImportRow[],
  today: CalendarDate,
): { question: ImportQuestion; rowCount: number }[] {
  const conditions: [ImportQuestion, (row: ImportRow) => boolean][] = [
    ['missingStatus', row => !row.hasStatus && (row.dueDate ?? row.date) < today],
    ['missingReceiptDate', row => row.isReceived && row.receivedDate === null],
    ['payoutStatus', row => row.payoutCents !== null],
  ];
  return conditions
    .map(([question, isAffected]) => ({ question, rowCount: rows.filter(isAffected).length }))
    .filter(({ rowCount }) => rowCount > 0);
}

function getReceiptDate(
  row: ImportRow,
  dueDate: CalendarDate,
  { today, answers }: ImportContext,
): CalendarDate | null {
  if (!row.hasStatus) {
    return answers.missingStatus === 'receivedIfDue' && dueDate < today ? dueDate : null;
  }
  if (row.receivedDate !== null) {
    return row.receivedDate <= today ? row.receivedDate : null;
  }
  if (!row.isReceived) {
    return null;
  }
  const assumedDate = answers.missingReceiptDate === 'serviceDate' ? row.date : dueDate;
  return assumedDate < today ? assumedDate : today;
}

function planEntry(row: ImportRow, source: Source, context: ImportContext): PlannedEntry {
  const { start, end, endDayOffset, receivedDate, payoutCents } = row;
  // A receipt date in the future is the date on which the payment is expected.
  const expectedDate = receivedDate !== null && receivedDate > context.today ? receivedDate : null;
  const draft = createDraft(source, {
    type: row.type,
    serviceDate: row.date,
    times: start && end ? { startTime: start, endTime: end, endDayOffset } : null,
    grossCents: row.grossCents,
    firstDueDate: expectedDate ?? row.dueDate ?? undefined,
    // An entry holds a colleague only in a payout, so without one the name is kept in the note.
    note: [row.note, payoutCents === null && row.colleague].filter(Boolean).join(' · '),
  });
  const receivedAt = getReceiptDate(row, draft.firstDueDate, context);
  if (payoutCents !== null) {
    const payout = createPayout({
      colleagueName: row.colleague ?? context.defaultColleagueName,
      amountCents: payoutCents,
      percentBasisPoints: null,
    });
    const paidAt = context.answers.payoutStatus === 'paidIfReceived' ? receivedAt : null;
    draft.payouts = [{ ...payout, paidAt }];
  }
  const openStatus = draft.firstDueDate < context.today ? 'overdue' : 'toReceive';
  return { row, draft, receivedAt, status: receivedAt ? 'received' : openStatus };
}

/** Plans an entry for each row. Throws if a row has no source. */
export function planImport(rows: readonly ImportRow[], context: ImportContext): ImportPlan {
  const plan: ImportPlan = { entries: [], invalidRows: [] };
  const latestDate = addMonths(context.today, MAX_SERIES_MONTHS);
  for (const row of rows) {
    const source = context.getSource(row);
    if (!source) {
      throw new Error(`Row ${row.rowNumber} has no source`);
    }
    const planned = planEntry(row, source, context);
    if (row.date > latestDate) {
      plan.invalidRows.push({ row, cause: 'dateTooFarAhead' });
    } else if (validateDraft(planned.draft).length > 0) {
      plan.invalidRows.push({ row, cause: 'invalidEntry' });
    } else {
      plan.entries.push(planned);
    }
  }
  return plan;
}

/** `entries` must not be empty. */
export function summarizeImport(entries: readonly PlannedEntry[]): ImportSummary {
  const ownShareCents = { received: 0, toReceive: 0, overdue: 0 };
  for (const { draft, status } of entries) {
    ownShareCents[status] += getOwnShareCents(draft);
  }
  const dates = entries.map(({ draft }) => draft.serviceDate).sort();
  return {
    grossCents: sumBy(entries, ({ draft }) => draft.grossCents),
    payoutCents: sumBy(entries, ({ draft }) => getPayoutTotalCents(draft)),
    ownShareCents,
    overdueCount: entries.filter(({ status }) => status === 'overdue').length,
    firstDate: dates[0],
    lastDate: dates[dates.length - 1],
  };
}

export function createImportedEntry({ draft, receivedAt }: PlannedEntry): Entry {
  const entry = createEntry(draft, 'import');
  const installments = entry.installments.map(installment => ({
    ...installment,
    receipts: receivedAt ? [createReceipt(receivedAt, installment.amountCents)] : [],
  }));
  return { ...entry, installments };
}

/** `YYYY-MM-DD` in the user's calendar. Never converted through UTC. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:MM` on a 24-hour clock. */
export type ClockTime = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SOURCE_KINDS = ['hospital', 'clinic', 'employer', 'other'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const DEADLINE_RULES = ['daysAfter', 'dayOfNextMonth', 'businessDayOfNextMonth'] as const;
export type DeadlineRule = (typeof DEADLINE_RULES)[number];

export const PAYMENT_METHODS = ['pix', 'transfer', 'payslip', 'cash', 'check', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const INCOME_CATEGORIES = [
  'employment',
  'selfEmployed',
  'individualPayer',
  'ownCompany',
] as const;
export type IncomeCategory = (typeof INCOME_CATEGORIES)[number];

export const SOURCE_COLORS = [
  'teal',
  'indigo',
  'pink',
  'sky',
  'amber',
  'violet',
  'lime',
  'slate',
] as const;
export type SourceColor = (typeof SOURCE_COLORS)[number];

export const ENTRY_TYPES = ['shift', 'procedure', 'salary', 'occasional'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export type EntryOrigin = 'manual' | 'scan' | 'import';

/** A hospital, clinic or other payer. */
export interface Source {
  id: string;
  name: string;
  kind: SourceKind;
  color: SourceColor;
  /** CPF or CNPJ, uppercase and without punctuation. */
  taxId: string | null;
  incomeCategory: IncomeCategory | null;
  deadlineRule: DeadlineRule;
  /** A day count (0–365), day of the month (1–31) or business day (1–20), by `deadlineRule`. */
  deadlineValue: number;
  /** Months from the service month to the payment month (1–6). Unused by `daysAfter`. */
  deadlineMonthOffset: number;
  /** A service after this day of the month belongs to the following month. */
  cutoffDay: number | null;
  adjustToBusinessDay: boolean;
  defaultMethod: PaymentMethod;
  /** The shift duration that the three values below pay for. */
  defaultDurationMinutes: number;
  defaultValueCents: number | null;
  nightValueCents: number | null;
  weekendValueCents: number | null;
  archived: boolean;
  updatedAt: Timestamp;
}

/** Settles `settledCents` of an installment. The other amounts are parts of it that did not arrive. */
export interface Receipt {
  receivedAt: CalendarDate;
  settledCents: number;
  irrfCents: number;
  inssCents: number;
  otherTaxCents: number;
  writtenOffCents: number;
}

/** An installment is received once its receipts cover `amountCents`. */
export interface Installment {
  id: string;
  /** 1-based position in the entry. */
  number: number;
  dueDate: CalendarDate;
  amountCents: number;
  receipts: Receipt[];
  /** Orders changes to `receipts`, independently of the entry's `updatedAt`. */
  statusUpdatedAt: Timestamp;
}

/** The part of an entry's gross that belongs to a colleague. It is owed until `paidAt` is set. */
export interface Payout {
  id: string;
  colleagueName: string;
  amountCents: number;
  /** When set, `amountCents` follows the gross until the payout is paid. */
  percentBasisPoints: number | null;
  paidAt: CalendarDate | null;
  /** Orders changes to `paidAt`, independently of the entry's `updatedAt`. */
  statusUpdatedAt: Timestamp;
}

export interface Entry {
  id: string;
  sourceId: string;
  type: EntryType;
  serviceDate: CalendarDate;
  /** Both times are null, or both are set on a shift. */
  startTime: ClockTime | null;
  endTime: ClockTime | null;
  /** Days from `serviceDate` to the day of `endTime` (0–2). */
  endDayOffset: number;
  grossCents: number;
  method: PaymentMethod;
  note: string | null;
  origin: EntryOrigin;
  seriesId: string | null;
  installments: Installment[];
  payouts: Payout[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ReceiptsUpdate {
  entryId: string;
  installmentId: string;
  /** Replaces the installment's receipts. */
  receipts: Receipt[];
}

export interface PayoutStatusUpdate {
  entryId: string;
  payoutId: string;
  paidAt: CalendarDate | null;
}

/** Every write to the ledger. The sync layer assigns timestamps, so new records carry 0. */
export type LedgerChange =
  | { type: 'upsertSource'; source: Source }
  | { type: 'deleteSource'; sourceId: string }
  | { type: 'upsertEntry'; entry: Entry }
  | { type: 'deleteEntry'; entryId: string }
  | { type: 'setReceipts'; updates: ReceiptsUpdate[] }
  | { type: 'setPayoutStatuses'; updates: PayoutStatusUpdate[] };

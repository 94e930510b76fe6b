import { addDays } from '../../src/domain/dates';
import type { Ledger } from '../../src/domain/ledger';
import type { Entry, LedgerChange } from '../../src/domain/types';
import { buildEntry, buildPayout, buildReceipt, buildSource, createTestId } from '../builders';
import type { Edit } from './steps';

const USUAL_GROSS_CENTS = 120_000;
/** Below every receipt, so that it conflicts with one that another device records. */
const LOW_GROSS_CENTS = 500;

function setGross(entry: Entry, grossCents: number): Entry {
  const installments = [{ ...entry.installments[0], amountCents: grossCents }];
  return { ...entry, grossCents, installments };
}

function createEntryChange(entry: Entry, { kind }: Edit, serial: number): LedgerChange | null {
  const [installment] = entry.installments;
  const target = { entryId: entry.id, installmentId: installment.id };
  const renamed = { ...entry, note: `note ${serial}` };
  const isLow = entry.grossCents === LOW_GROSS_CENTS;
  switch (kind) {
    case 'editNote':
      return { type: 'upsertEntry', entry: renamed };
    case 'toggleGross':
      return installment.receipts.length > 0
        ? null
        : {
            type: 'upsertEntry',
            entry: setGross(renamed, isLow ? USUAL_GROSS_CENTS : LOW_GROSS_CENTS),
          };
    case 'markReceived': {
      const receipts = [buildReceipt({ settledCents: 1000 + serial })];
      return isLow ? null : { type: 'setReceipts', updates: [{ ...target, receipts }] };
    }
    case 'reverseReceipts':
      return { type: 'setReceipts', updates: [{ ...target, receipts: [] }] };
    case 'markPaid': {
      const paidAt = addDays('2027-01-01', serial);
      const update = { entryId: entry.id, payoutId: entry.payouts[0].id, paidAt };
      return { type: 'setPayoutStatuses', updates: [update] };
    }
    default:
      return { type: 'deleteEntry', entryId: entry.id };
  }
}

/**
 * Returns the change that a user would make on `ledger`, or null if the app would not offer it.
 * `serial` makes the written value unique, so that the final state tells which write won.
 */
export function createChange(ledger: Ledger, edit: Edit, serial: number): LedgerChange | null {
  // Sorting makes devices pick the same few records, which causes conflicts.
  const selectTarget = <Item>(items: ReadonlyMap<string, Item>) =>
    items.get([...items.keys()].sort()[edit.targetIndex % items.size]);
  const source = selectTarget(ledger.sources);
  const entry = selectTarget(ledger.entries);
  const name = `source ${serial}`;

  switch (edit.kind) {
    case 'createSource':
      return { type: 'upsertSource', source: buildSource({ id: createTestId(), name }) };
    case 'renameSource':
      return source ? { type: 'upsertSource', source: { ...source, name } } : null;
    case 'deleteSource':
      return source ? { type: 'deleteSource', sourceId: source.id } : null;
    case 'createEntry': {
      const fields = { note: `note ${serial}`, payouts: [buildPayout({ amountCents: 100 })] };
      return source
        ? { type: 'upsertEntry', entry: buildEntry({ ...fields, sourceId: source.id }) }
        : null;
    }
    default:
      return entry ? createEntryChange(entry, edit, serial) : null;
  }
}

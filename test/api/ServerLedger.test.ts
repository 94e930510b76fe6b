import { cases, defaults, serverTime } from '../../server/tests/sync/merge_cases.json';
import { createTestId } from '../builders';
import { ServerLedger } from './ServerLedger';

const expandSource = source => ({ ...defaults.source, ...source });
const expandReceipts = receipts => receipts.map(receipt => ({ ...defaults.receipt, ...receipt }));

function expandEntry(overrides) {
  const entry = { ...defaults.entry, ...overrides };
  return {
    ...entry,
    installments: entry.installments.map(({ receipts = [], ...installment }) => ({
      ...defaults.installment,
      ...installment,
      receipts: expandReceipts(receipts),
    })),
    payouts: entry.payouts.map(payout => ({ ...defaults.payout, ...payout })),
  };
}

function expandOperation({ source, entry, updates, ...operation }) {
  return {
    ...operation,
    id: createTestId(),
    ...(source && { source: expandSource(source) }),
    ...(entry && { entry: expandEntry(entry) }),
    ...(updates && {
      updates: updates.map(update =>
        update.receipts ? { ...update, receipts: expandReceipts(update.receipts) } : update,
      ),
    }),
  };
}

function expandRecords({ sources = [], entries = [], sourceTombstones, entryTombstones }) {
  const indexById = records => new Map(records.map(record => [record.id, record]));
  return {
    sources: indexById(sources.map(expandSource)),
    entries: indexById(entries.map(expandEntry)),
    sourceTombstones: new Map(Object.entries(sourceTombstones ?? {})),
    entryTombstones: new Map(Object.entries(entryTombstones ?? {})),
  };
}

// The in-memory API merges with src/sync/merge.ts, so the server's cases test the app's rules too.
test.each(cases)('$name', ({ stored, operations, expected, errors = [] }) => {
  const ledger = new ServerLedger();
  ledger.records = expandRecords(stored);
  let actualErrors = [];

  try {
    ledger.push(operations.map(expandOperation), serverTime);
  } catch (error) {
    actualErrors = error.errors;
  }

  expect(actualErrors).toEqual(errors);
  expect(ledger.records).toEqual(expandRecords(expected));
});

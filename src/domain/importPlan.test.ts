import { buildSource } from '../../test/builders';
import { buildImportRow } from '../../test/importBuilders';
import {
  createImportedEntry,
  type ImportAnswers,
  listImportQuestions,
  planImport,
  summarizeImport,
} from './importPlan';
import type { ImportRow } from './importRows';

const TODAY = '2027-01-11';
/** Pays on the 10th of the next month. */
const source = buildSource({ defaultMethod: 'transfer' });

function planRows(rows: Partial<ImportRow>[], answers: ImportAnswers = {}) {
  return planImport(
    rows.map(row => buildImportRow({ date: '2026-11-20', ...row })),
    { today: TODAY, answers, defaultColleagueName: 'Colleague', getSource: () => source },
  );
}

function importRow(row: Partial<ImportRow>, answers?: ImportAnswers) {
  return createImportedEntry(planRows([row], answers).entries[0]);
}

describe('createImportedEntry', () => {
  it('takes the due date and method from the source', () => {
    expect(importRow({})).toMatchObject({
      origin: 'import',
      method: 'transfer',
      installments: [{ dueDate: '2026-12-10', amountCents: 120000, receipts: [] }],
    });
  });

  it.each<[Partial<ImportRow>, ImportAnswers, string | undefined]>([
    [{ isReceived: true, receivedDate: '2027-01-04' }, {}, '2027-01-04'],
    [{ isReceived: true }, { missingReceiptDate: 'dueDate' }, '2026-12-10'],
    [{ isReceived: true }, { missingReceiptDate: 'serviceDate' }, '2026-11-20'],
    [{ isReceived: true, dueDate: '2027-02-10' }, { missingReceiptDate: 'dueDate' }, TODAY],
    [{ hasStatus: false }, { missingStatus: 'receivedIfDue' }, '2026-12-10'],
    [{ hasStatus: false, dueDate: TODAY }, { missingStatus: 'receivedIfDue' }, undefined],
    [{ hasStatus: false }, { missingStatus: 'notReceived' }, undefined],
    [{ isReceived: false }, { missingStatus: 'receivedIfDue' }, undefined],
  ])('receives %o with answers %o on %s', (row, answers, expectedDate) => {
    expect(importRow(row, answers).installments[0].receipts[0]?.receivedAt).toBe(expectedDate);
  });

  it('takes a future receipt date as the due date', () => {
    expect(importRow({ isReceived: true, receivedDate: '2027-03-01' }).installments).toMatchObject([
      { dueDate: '2027-03-01', receipts: [] },
    ]);
  });

  it.each([
    ['paidIfReceived', '2026-12-15'],
    ['owed', null],
  ] as const)('dates a payout that is %s', (payoutStatus, paidAt) => {
    const row = { payoutCents: 30000, isReceived: true, receivedDate: '2026-12-15' };

    expect(importRow(row, { payoutStatus }).payouts).toMatchObject([
      { colleagueName: 'Colleague', amountCents: 30000, paidAt },
    ]);
  });

  it('keeps a colleague without a payout in the note', () => {
    expect(importRow({ note: 'UTI', colleague: 'Dra. Ana' }).note).toBe('UTI · Dra. Ana');
  });
});

describe('planImport', () => {
  it('sets aside a row that the entry form would refuse', () => {
    const plan = planRows([{ note: 'x'.repeat(2001) }]);

    expect(plan).toMatchObject({ entries: [], invalidRows: [{ cause: 'invalidEntry' }] });
  });

  it('sets aside a row with a mistyped year', () => {
    const plan = planRows([{ date: '2062-03-05' }]);

    expect(plan).toMatchObject({ entries: [], invalidRows: [{ cause: 'dateTooFarAhead' }] });
  });
});

describe('listImportQuestions', () => {
  it('counts the rows that each question affects', () => {
    const rows = [
      { hasStatus: false },
      { hasStatus: false, date: '2027-02-01' },
      { isReceived: true, payoutCents: 100 },
      { isReceived: true },
    ].map(buildImportRow);

    expect(listImportQuestions(rows, TODAY)).toEqual([
      { question: 'missingStatus', rowCount: 1 },
      { question: 'missingReceiptDate', rowCount: 2 },
      { question: 'payoutStatus', rowCount: 1 },
    ]);
  });

  it('asks nothing about complete rows', () => {
    const row = buildImportRow({ isReceived: true, receivedDate: TODAY });

    expect(listImportQuestions([row], TODAY)).toEqual([]);
  });
});

describe('summarizeImport', () => {
  it('divides the gross into payouts and own shares by status', () => {
    const { entries } = planRows([
      { date: '2027-01-05' },
      { payoutCents: 30000 },
      { isReceived: true, receivedDate: TODAY },
    ]);

    expect(summarizeImport(entries)).toEqual({
      grossCents: 360000,
      payoutCents: 30000,
      ownShareCents: { received: 120000, toReceive: 120000, overdue: 90000 },
      overdueCount: 1,
      firstDate: '2026-11-20',
      lastDate: '2027-01-05',
    });
  });
});

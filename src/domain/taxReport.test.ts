import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
} from '../../test/builders';
import { createRange } from './collections';
import { createLedger } from './ledger';
import { createTaxReport, getDefaultTaxYear } from './taxReport';
import type { Entry } from './types';

const hospital = buildSource({ taxId: '11222333000181', incomeCategory: 'selfEmployed' });
const company = buildSource({ id: 'company', name: 'Cooperativa', incomeCategory: 'ownCompany' });

function createReport(entries: Entry[], year = 2027) {
  return createTaxReport(createLedger([hospital, company], entries), year);
}

describe('the declaration', () => {
  it('shows gross, tax and net of twelve shifts paid by one Pix', () => {
    const receipts = [buildReceipt({ irrfCents: 1800, otherTaxCents: 5580 })];
    const report = createReport(createRange(12).map(() => buildEntry({ receipts })));
    expect(report.declarations[0].total).toMatchObject({
      grossReceivedCents: 1440000,
      irrfCents: 21600,
      otherTaxCents: 66960,
      netCents: 1351440,
    });
  });

  it('counts a December shift paid in January in the later year', () => {
    const receipts = [buildReceipt({ receivedAt: '2027-01-10' })];
    const entries = [buildEntry({ serviceDate: '2026-12-20', receipts })];
    expect(createReport(entries, 2026)).toMatchObject({
      declarations: [],
      allSources: { total: { grossCents: 120000, ownReceivedCents: 0 } },
    });
    expect(createReport(entries, 2027)).toMatchObject({
      declarations: [{ total: { grossReceivedCents: 120000 } }],
      allSources: { total: { grossCents: 0, ownReceivedCents: 120000 } },
    });
  });

  it('counts each installment in the year of its own receipt', () => {
    const installments = ['2026-12-10', '2027-01-10', '2027-02-10'].map(receivedAt =>
      buildInstallment({ receipts: [buildReceipt({ receivedAt })] }),
    );
    const report = createReport([buildEntry({ grossCents: 360000, installments })]);
    expect(report.declarations[0].total.grossReceivedCents).toBe(240000);
  });

  it('excludes write-offs from the gross, but not payouts', () => {
    const receipts = [buildReceipt({ writtenOffCents: 20000 })];
    const report = createReport([buildEntry({ receipts, payouts: [buildPayout()] })]);
    expect(report.declarations[0].total).toMatchObject({
      grossReceivedCents: 100000,
      ownReceivedCents: 70000,
    });
  });

  it('keeps company revenue out of the personal total', () => {
    const report = createReport([
      buildEntry({ receipts: [buildReceipt()] }),
      buildEntry({ sourceId: company.id, receipts: [buildReceipt({ settledCents: 50000 })] }),
    ]);
    expect(report.declarations).toMatchObject([
      { taxpayer: 'personal', total: { grossReceivedCents: 120000 } },
      { taxpayer: 'company', total: { grossReceivedCents: 50000 } },
    ]);
  });

  it('names the payers that lack a tax id or a category', () => {
    const entries = [hospital, company].map(({ id }) =>
      buildEntry({ sourceId: id, receipts: [buildReceipt()] }),
    );
    expect(createReport(entries).incompletePayers).toEqual([company]);
  });
});

it('lists payouts paid in the year by colleague and payment date', () => {
  const payouts = [
    buildPayout({ colleagueName: 'Dr. João', paidAt: '2027-03-01' }),
    buildPayout({ colleagueName: 'dr. joao', paidAt: '2027-02-01' }),
    buildPayout({ colleagueName: 'Dr. João', paidAt: '2027-03-01' }),
    buildPayout({ colleagueName: 'Dr. João', paidAt: '2028-01-01' }),
    buildPayout({ colleagueName: 'Dra. Ana', paidAt: null }),
  ];
  expect(createReport([buildEntry({ grossCents: 200000, payouts })]).colleagues).toEqual([
    {
      colleagueName: 'Dr. João',
      payments: [
        { paidAt: '2027-02-01', cents: 30000 },
        { paidAt: '2027-03-01', cents: 60000 },
      ],
      totalCents: 90000,
    },
  ]);
});

it.each([
  ['2028-05-31', 2027],
  ['2028-06-01', 2028],
  ['2027-03-01', 2027],
])('on %s defaults to the year %i', (today, expected) => {
  const ledger = createLedger([hospital], [buildEntry({ receipts: [buildReceipt()] })]);
  expect(getDefaultTaxYear(ledger, today)).toBe(expected);
});

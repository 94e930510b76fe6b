import { buildEntry, buildReceipt, buildSource, SOURCE_ID } from '../../test/builders';
import { apportionDeductions, NO_DEDUCTIONS, suggestWithholding } from './deductions';
import { createLedger } from './ledger';
import type { Receipt } from './types';

const taxedReceipt = buildReceipt({
  receivedAt: '2027-02-10',
  irrfCents: 1800,
  otherTaxCents: 5580,
});

function createLedgerWithReceipts(...receipts: Receipt[]) {
  return createLedger(
    [buildSource()],
    receipts.map(receipt => buildEntry({ receipts: [receipt] })),
  );
}

describe('apportionDeductions', () => {
  it('divides by largest remainder', () => {
    const parts = apportionDeductions({ ...NO_DEDUCTIONS, irrfCents: 100 }, [1000, 1000, 1000]);
    expect(parts.map(part => part.irrfCents)).toEqual([33, 33, 34]);
  });

  it('keeps the roundings of several deductions within each settled amount', () => {
    expect(apportionDeductions({ ...NO_DEDUCTIONS, irrfCents: 1, inssCents: 1 }, [1, 1])).toEqual([
      { ...NO_DEDUCTIONS, inssCents: 1 },
      { ...NO_DEDUCTIONS, irrfCents: 1 },
    ]);
  });
});

describe('suggestWithholding', () => {
  it('applies the proportions of the latest payment', () => {
    const ledger = createLedgerWithReceipts(
      buildReceipt({ receivedAt: '2027-01-10' }),
      taxedReceipt,
    );
    expect(suggestWithholding(ledger, SOURCE_ID, 200000)).toEqual({
      ...NO_DEDUCTIONS,
      irrfCents: 3000,
      otherTaxCents: 9300,
    });
  });

  it('suggests nothing once a later payment arrived in full', () => {
    const ledger = createLedgerWithReceipts(
      taxedReceipt,
      buildReceipt({ receivedAt: '2027-02-11' }),
    );
    expect(suggestWithholding(ledger, SOURCE_ID, 200000)).toBeNull();
  });

  it('ignores other sources', () => {
    expect(suggestWithholding(createLedgerWithReceipts(taxedReceipt), 'other', 200000)).toBeNull();
  });

  it('takes the rate on the amount paid and does not repeat a write-off', () => {
    const ledger = createLedgerWithReceipts(
      buildReceipt({ writtenOffCents: 20000, irrfCents: 1500 }),
    );
    expect(suggestWithholding(ledger, SOURCE_ID, 200000)).toEqual({
      ...NO_DEDUCTIONS,
      irrfCents: 3000,
    });
  });
});

import fc from 'fast-check';

import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { sumBy } from './collections';
import { createDraft, createEntry } from './entryDraft';
import { MAX_GROSS_CENTS } from './limits';
import {
  getAdjustedOwnShareCents,
  getInstallmentShares,
  getOwnShareCents,
  getReceiptShares,
} from './ownShare';
import { getNetCents } from './receipts';

function buildSplitEntry(grossCents, installmentCount, payoutCents) {
  const payouts = [buildPayout({ amountCents: payoutCents })];
  return createEntry(
    createDraft(buildSource(), {
      serviceDate: '2027-01-05',
      grossCents,
      installmentCount,
      payouts,
    }),
  );
}

test.each([
  [10000, [30000, 30000, 30000]],
  [50000, [16666, 16667, 16667]],
  [100000, [0, 0, 0]],
])('apportions a gross of 100000 in 3 with a payout of %d', (payoutCents, expected) => {
  const shares = getInstallmentShares(buildSplitEntry(100000, 3, payoutCents));
  expect(shares.map(share => share.ownCents)).toEqual(expected);
});

test('tax withheld lowers the net and leaves the received share unchanged', () => {
  const receipt = buildReceipt({ irrfCents: 1800, otherTaxCents: 5580 });
  expect(getNetCents(receipt)).toBe(112620);
  expect(getInstallmentShares(buildEntry({ receipts: [receipt] }))[0].receivedCents).toBe(120000);
});

test.each([
  [0, 164000],
  [100000, 64000],
  [200000, -36000],
])(
  'a write-off comes in full out of the own share, with a payout of %d',
  (amountCents, expected) => {
    const entry = buildEntry({
      grossCents: 200000,
      payouts: [buildPayout({ amountCents })],
      receipts: [buildReceipt({ settledCents: 200000, writtenOffCents: 36000 })],
    });
    expect(getInstallmentShares(entry)[0]).toMatchObject({ receivedCents: expected, openCents: 0 });
    expect(getAdjustedOwnShareCents(entry)).toBe(expected);
  },
);

test('a partial receipt divides the own share in proportion', () => {
  const entry = buildEntry({
    payouts: [buildPayout()],
    receipts: [buildReceipt({ settledCents: 70000 })],
  });
  expect(getInstallmentShares(entry)[0]).toMatchObject({ receivedCents: 52500, openCents: 37500 });
});

describe('for any gross, installment count and payout', () => {
  const entries = fc
    .integer({ min: 100, max: MAX_GROSS_CENTS })
    .chain(gross => fc.tuple(fc.constant(gross), fc.integer({ min: 1, max: 24 }), fc.nat(gross)))
    .map(terms => buildSplitEntry(...terms));

  test('installments sum to the gross and their shares to the own share', () => {
    const property = fc.property(entries, entry => {
      expect(sumBy(entry.installments, item => item.amountCents)).toBe(entry.grossCents);
      expect(sumBy(getInstallmentShares(entry), share => share.ownCents)).toBe(
        getOwnShareCents(entry),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test('receipt shares and open shares sum to the own share less write-offs', () => {
    const property = fc.property(entries, fc.nat(3), (unpaid, receiptCount) => {
      const installments = unpaid.installments.map(installment => {
        const settledCents = Math.floor(installment.amountCents / 3);
        const receipts = Array(receiptCount).fill(
          buildReceipt({ settledCents, writtenOffCents: 1 }),
        );
        return { ...installment, receipts };
      });
      const entry = { ...unpaid, installments };
      const receivedCents = sumBy(getReceiptShares(entry), share => share.receivedCents);
      const openCents = sumBy(getInstallmentShares(entry), share => share.openCents);
      expect(receivedCents + openCents).toBe(getAdjustedOwnShareCents(entry));
    });
    fc.assert(property, { seed: 1 });
  });
});

import fc from 'fast-check';

import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createRange, sumBy } from './collections';
import { DEDUCTION_FIELDS, NO_DEDUCTIONS } from './deductions';
import { apportionCents } from './money';
import {
  applyWithholding,
  createSettlementChange,
  createSurplusChange,
  createSurplusReceipt,
  getSettlementShareCents,
  type Payment,
  settleItems,
  validatePayment,
} from './payment';
import { createReceipt, getNetCents, getOpenCents } from './receipts';

const TODAY = '2027-02-15';
const LIMITS = { openCents: 120000, receiptCount: 0, today: TODAY, isSurplusAllowed: true };

function buildPayment(overrides: Partial<Payment>): Payment {
  return { ...NO_DEDUCTIONS, receivedAt: TODAY, arrivedCents: 0, ...overrides };
}

function buildItem(overrides?: Parameters<typeof buildEntry>[0]) {
  const entry = buildEntry(overrides);
  return { entry, installment: entry.installments[0] };
}

describe('settleItems', () => {
  it('settles twelve shifts with one Pix, net of tax', () => {
    const items = createRange(12).map(() => buildItem());
    const payment = buildPayment({ arrivedCents: 1351440, irrfCents: 21600, otherTaxCents: 66960 });
    expect(settleItems(items, payment).map(({ receipt }) => receipt)).toEqual(
      Array(12).fill({ ...createReceipt(TODAY, 120000), irrfCents: 1800, otherTaxCents: 5580 }),
    );
  });

  it('settles the oldest first and leaves the rest owed', () => {
    const items = createRange(3).map(() => buildItem());
    const settlements = settleItems(items, buildPayment({ arrivedCents: 190000 }));
    expect(settlements.map(({ entry, receipt }) => [entry, receipt.settledCents])).toEqual([
      [items[0].entry, 120000],
      [items[1].entry, 70000],
    ]);
  });

  it('settles no more than is open', () => {
    const item = buildItem({ receipts: [buildReceipt({ settledCents: 70000 })] });
    const [{ receipt }] = settleItems([item], buildPayment({ arrivedCents: 120000 }));
    expect(receipt.settledCents).toBe(50000);
  });

  it('accounts for every centavo of any valid payment', () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 12 });
    const weights = fc.array(fc.nat(5), { minLength: 5, maxLength: 5 });
    const surplus = fc.oneof(fc.constant(0), fc.nat(1e9));
    fc.assert(
      fc.property(amounts, weights, surplus, (grossAmounts, otherWeights, surplusCents) => {
        const items = grossAmounts.map(grossCents => buildItem({ grossCents }));
        const openCents = sumBy(grossAmounts, cents => cents);
        const [irrfCents, inssCents, otherTaxCents, writtenOffCents, arrivedCents] = apportionCents(
          openCents,
          [1, ...otherWeights],
        );
        const payment = buildPayment({
          irrfCents,
          inssCents,
          otherTaxCents,
          writtenOffCents,
          arrivedCents: arrivedCents + surplusCents,
        });
        const settlements = settleItems(items, payment);
        const receipts = [
          ...settlements.map(({ receipt }) => receipt),
          createSurplusReceipt(payment, openCents),
        ];

        expect(sumBy(receipts, getNetCents)).toBe(payment.arrivedCents);
        expect(Math.min(...receipts.map(getNetCents))).toBeGreaterThanOrEqual(0);
        for (const field of DEDUCTION_FIELDS) {
          expect(sumBy(receipts, receipt => receipt[field])).toBe(payment[field]);
        }
        for (const { installment, receipt } of settlements) {
          expect(receipt.settledCents).toBeLessThanOrEqual(getOpenCents(installment));
        }
      }),
      { seed: 1 },
    );
  });
});

describe('getSettlementShareCents', () => {
  it.each([
    { payoutCents: 0, expected: 164000 },
    { payoutCents: 100000, expected: 64000 },
    { payoutCents: 200000, expected: -36000 },
  ])(
    'takes a write-off from the own share, with a payout of $payoutCents',
    ({ payoutCents, expected }) => {
      const payouts = payoutCents > 0 ? [buildPayout({ amountCents: payoutCents })] : [];
      const payment = buildPayment({ arrivedCents: 164000, writtenOffCents: 36000 });
      const [settlement] = settleItems([buildItem({ grossCents: 200000, payouts })], payment);
      expect(getSettlementShareCents(settlement)).toBe(expected);
    },
  );

  it('divides the own share of a partial payment in proportion', () => {
    const item = buildItem({ payouts: [buildPayout({ amountCents: 30000 })] });
    const [settlement] = settleItems([item], buildPayment({ arrivedCents: 70000 }));
    expect(getSettlementShareCents(settlement)).toBe(52500);
  });
});

describe('validatePayment', () => {
  it.each([
    [{ arrivedCents: 120000 }, []],
    [{ arrivedCents: 150000 }, []],
    [{ writtenOffCents: 120000 }, []],
    [{}, ['amountRequired']],
    [{ arrivedCents: 2e9 }, ['amountTooLarge']],
    [{ arrivedCents: 100000, irrfCents: 20001 }, ['deductionsTooLarge']],
    [{ arrivedCents: 1, receivedAt: '2027-02-16' }, ['dateInFuture']],
    [{ arrivedCents: 1, receivedAt: '1999-12-31' }, ['dateOutOfRange']],
  ])('returns for %j the errors %j', (overrides, expected) => {
    expect(validatePayment(buildPayment(overrides), LIMITS)).toEqual(expected);
  });

  it.each([
    { arrivedCents: 130000, irrfCents: 2000, surplusChoice: undefined, expected: [] },
    { arrivedCents: 119000, irrfCents: 2000, surplusChoice: true, expected: [] },
    {
      arrivedCents: 130000,
      irrfCents: 2000,
      surplusChoice: false,
      expected: ['deductionsTooLarge'],
    },
    {
      arrivedCents: 130000,
      irrfCents: 120001,
      surplusChoice: true,
      expected: ['deductionsTooLarge'],
    },
  ])(
    'allows tax on a surplus only if it is recorded: %j',
    ({ surplusChoice, expected, ...amounts }) => {
      expect(validatePayment(buildPayment(amounts), { ...LIMITS, surplusChoice })).toEqual(
        expected,
      );
    },
  );

  it.each([
    [99, []],
    [100, ['tooManyReceipts']],
  ])('returns for an item with %i receipts the errors %j', (receiptCount, expected) => {
    const payment = buildPayment({ arrivedCents: 1 });
    expect(validatePayment(payment, { ...LIMITS, receiptCount })).toEqual(expected);
  });
});

describe('applyWithholding', () => {
  const withholding = { ...NO_DEDUCTIONS, irrfCents: 21600, otherTaxCents: 66960 };

  it.each([0, 1440000])('replaces the amount %i with the net', arrivedCents => {
    expect(applyWithholding(buildPayment({ arrivedCents }), 1440000, withholding)).toEqual(
      buildPayment({ ...withholding, arrivedCents: 1351440 }),
    );
  });

  it('keeps a typed amount and scales the tax to it', () => {
    expect(applyWithholding(buildPayment({ arrivedCents: 675720 }), 1440000, withholding)).toEqual(
      buildPayment({ arrivedCents: 675720, irrfCents: 10800, otherTaxCents: 33480 }),
    );
  });
});

describe('createSurplusReceipt', () => {
  it('takes its proportion of the tax', () => {
    const payment = buildPayment({ arrivedCents: 1464060, irrfCents: 23400, otherTaxCents: 72540 });
    expect(createSurplusReceipt(payment, 1440000)).toEqual({
      ...createReceipt(TODAY, 120000),
      irrfCents: 1800,
      otherTaxCents: 5580,
    });
  });

  it('takes no write-off', () => {
    const payment = buildPayment({ arrivedCents: 150000, writtenOffCents: 20000 });
    expect(createSurplusReceipt(payment, 120000)).toEqual(createReceipt(TODAY, 50000));
  });
});

it('creates one change that keeps earlier receipts', () => {
  const earlierReceipt = buildReceipt({ settledCents: 70000 });
  const items = [buildItem({ receipts: [earlierReceipt] }), buildItem()];
  const settlements = settleItems(items, buildPayment({ arrivedCents: 170000 }));
  expect(createSettlementChange(settlements)).toMatchObject({
    type: 'setReceipts',
    updates: [
      { receipts: [earlierReceipt, createReceipt(TODAY, 50000)] },
      { receipts: [createReceipt(TODAY, 120000)] },
    ],
  });
});

it('records a surplus as a received occasional entry', () => {
  expect(createSurplusChange(buildSource(), createReceipt(TODAY, 5000))).toMatchObject({
    entry: {
      type: 'occasional',
      grossCents: 5000,
      installments: [{ dueDate: TODAY, receipts: [createReceipt(TODAY, 5000)] }],
    },
  });
});

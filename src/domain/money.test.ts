import fc from 'fast-check';

import { sumBy } from './collections';
import { LANGUAGES } from './language';
import { MAX_GROSS_CENTS } from './limits';
import {
  apportionCents,
  formatAmount,
  formatMoney,
  formatPercent,
  parseMoney,
  parsePercent,
  scaleCents,
  splitCents,
} from './money';

const cents = fc.integer({ min: 0, max: MAX_GROSS_CENTS });

describe('formatMoney', () => {
  test.each([
    [120000, 'pt-BR', 'R$\u00a01.200,00'],
    [120000, 'en', 'R$1,200.00'],
    [5, 'pt-BR', 'R$\u00a00,05'],
    [999999999, 'pt-BR', 'R$\u00a09.999.999,99'],
    [-36000, 'en', '-R$360.00'],
  ])('formats %d in %s', (amount, language, expected) => {
    expect(formatMoney(amount, language)).toBe(expected);
  });

  test('omits the symbol in formatAmount', () => {
    expect(formatAmount(-124487, 'pt-BR')).toBe('-1.244,87');
  });

  test('refuses a fraction of a centavo', () => {
    expect(() => formatMoney(0.5, 'en')).toThrow(RangeError);
  });
});

describe('parseMoney', () => {
  test.each([
    ['1200', 120000],
    ['1.200', 120000],
    ['1,200', 120000],
    ['1200,5', 120050],
    ['1200,', 120000],
    [',5', 50],
    ['1244.87', 124487],
    ['1,244.87', 124487],
    ['R$ 1.244,87', 124487],
    ['R$\u00a01.244,87', 124487],
  ])('reads %s', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each(['1.2.3', '', ',', '-5', '1e3', '1.200.50', '1200,505', '0,125', '9'.repeat(30)])(
    'refuses "%s"',
    text => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  test('reads back every formatted amount', () => {
    const property = fc.property(cents, fc.constantFrom(...LANGUAGES), (amount, language) => {
      expect(parseMoney(formatMoney(amount, language))).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [1250, '12,5'],
  [10000, '100'],
  [3333, '33,33'],
  [1000, '10'],
])('%d basis points are written as %s percent', (basisPoints, text) => {
  expect(formatPercent(basisPoints, 'pt-BR')).toBe(text);
  expect(parsePercent(`${text}%`)).toBe(basisPoints);
});

test('scaleCents rounds half up', () => {
  expect(scaleCents(101, 1, 2)).toBe(51);
});

test('splitCents adds the remainder to the last part', () => {
  expect(splitCents(100001, 3)).toEqual([33333, 33333, 33335]);
});

describe('apportionCents', () => {
  test('breaks a tie in favour of the later index', () => {
    expect(apportionCents(2, [1, 1, 1])).toEqual([0, 1, 1]);
  });

  test('is exact when the intermediate product exceeds 2^53', () => {
    expect(apportionCents(999999999, [499999999, 500000001])).toEqual([499999999, 500000000]);
  });

  test('returns parts that sum to the total, each within a centavo of its quota', () => {
    const weightLists = fc.array(fc.integer({ min: 1, max: MAX_GROSS_CENTS }), { minLength: 1 });
    const property = fc.property(cents, weightLists, (total, weights) => {
      const parts = apportionCents(total, weights);
      const totalWeight = sumBy(weights, Number);
      expect(sumBy(parts, Number)).toBe(total);
      parts.forEach((part, index) => {
        expect(Math.abs(part - (total * weights[index]) / totalWeight)).toBeLessThan(1);
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

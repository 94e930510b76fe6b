import { sumBy } from './collections';
import type { Language } from './language';

/** 100%, in hundredths of a percent. */
export const FULL_BASIS_POINTS = 10_000;

const NUMBER_FORMATS = {
  'pt-BR': { symbol: 'R$\u00a0', groupSeparator: '.', decimalSeparator: ',' },
  en: { symbol: 'R$', groupSeparator: ',', decimalSeparator: '.' },
};

/** Digits, optionally grouped in threes, then optionally the other separator and two decimals. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Formats without the currency symbol: `1.200,00` or `1,200.00`. */
export function formatAmount(cents: number, language: Language): string {
  if (!Number.isSafeInteger(cents)) {
    throw new RangeError('cents must be a safe integer');
  }
  const { groupSeparator, decimalSeparator } = NUMBER_FORMATS[language];
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return `${cents < 0 ? '-' : ''}${reais}${decimalSeparator}${digits.slice(-2)}`;
}

/** Formats as `R$ 1.200,00` (with a no-break space) or `R$1,200.00`. */
export function formatMoney(cents: number, language: Language): string {
  const sign = cents < 0 ? '-' : '';
  return sign + NUMBER_FORMATS[language].symbol + formatAmount(Math.abs(cents), language);
}

/**
 * Parses an amount typed in reais to centavos, or returns null if `text` is not one.
 * Either decimal separator is accepted, because some keyboards offer only one.
 */
export function parseMoney(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(/^R\$\s*/i, ''));
  if (!match) {
    return null;
  }
  const [, reais, groupSeparator, decimalSeparator, decimals = ''] = match;
  if (reais + decimals === '' || (groupSeparator && groupSeparator === decimalSeparator)) {
    return null;
  }
  const cents = Number(reais.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Formats without the percent sign or trailing zeros: 1250 is `12,5` or `12.5`. */
export function formatPercent(basisPoints: number, language: Language): string {
  return formatAmount(basisPoints, language).replace(/[.,]?0{1,2}$/, '');
}

/** Parses a typed percentage to basis points, or returns null if `text` is not one. */
export function parsePercent(text: string): number | null {
  return parseMoney(text.replace(/%\s*$/, ''));
}

/** Returns `cents * numerator / denominator`, rounded half up. No argument may be negative. */
export function scaleCents(cents: number, numerator: number, denominator: number): number {
  // The product of two amounts can exceed 2^53.
  const product = BigInt(cents) * BigInt(numerator);
  return Number((2n * product + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/** Splits into `count` equal parts and adds the remainder to the last. */
export function splitCents(totalCents: number, count: number): number[] {
  const partCents = Math.floor(totalCents / count);
  return Array.from({ length: count }, (_, index) =>
    index < count - 1 ? partCents : totalCents - partCents * (count - 1),
  );
}

/**
 * Divides `totalCents` in proportion to `weights` by largest remainder, ties to the later index.
 * The parts sum exactly to `totalCents`. No value may be negative, and one weight must be positive.
 */
export function apportionCents(totalCents: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sumBy(weights, weight => weight));
  const parts = weights.map((weight, index) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return {
      index,
      cents: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const unassignedCents = totalCents - sumBy(parts, part => part.cents);
  const ranking = [...parts].sort((a, b) => b.remainder - a.remainder || b.index - a.index);
  for (const part of ranking.slice(0, unassignedCents)) {
    part.cents += 1;
  }
  return parts.map(part => part.cents);
}

const CPF_PATTERN = /^(\d{3})(\d{3})(\d{3})(\d{2})$/;
const CNPJ_PATTERN = /^([\dA-Z]{2})([\dA-Z]{3})([\dA-Z]{3})([\dA-Z]{4})(\d{2})$/;
const REPEATED_CHARACTER = /^(.)\1+$/;

/** Weights run from 2 at the rightmost character up to this value, then restart. */
const CPF_MAX_WEIGHT = 11;
const CNPJ_MAX_WEIGHT = 9;

/** Returns the stored form: uppercase, without punctuation or spaces. */
export function normalizeTaxId(text: string): string {
  return text.replace(/[\s./-]/g, '').toUpperCase();
}

function computeCheckDigit(base: string, maxWeight: number): number {
  // An alphanumeric CNPJ gives each character its ASCII code minus 48.
  const total = [...base]
    .reverse()
    .reduce(
      (sum, char, index) => sum + (char.charCodeAt(0) - 48) * (2 + (index % (maxWeight - 1))),
      0,
    );
  const remainder = total % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

function hasValidCheckDigits(taxId: string, maxWeight: number): boolean {
  const base = taxId.slice(0, -2);
  const extendedBase = base + computeCheckDigit(base, maxWeight);
  const expected = extendedBase + computeCheckDigit(extendedBase, maxWeight);
  return taxId === expected && !REPEATED_CHARACTER.test(taxId);
}

export function isValidCpf(text: string): boolean {
  const taxId = normalizeTaxId(text);
  return CPF_PATTERN.test(taxId) && hasValidCheckDigits(taxId, CPF_MAX_WEIGHT);
}

export function isValidCnpj(text: string): boolean {
  const taxId = normalizeTaxId(text);
  return CNPJ_PATTERN.test(taxId) && hasValidCheckDigits(taxId, CNPJ_MAX_WEIGHT);
}

export function isValidTaxId(text: string): boolean {
  return isValidCpf(text) || isValidCnpj(text);
}

/** Punctuates a complete CPF or CNPJ. Any other text is only normalized. */
export function formatTaxId(text: string): string {
  return normalizeTaxId(text)
    .replace(CPF_PATTERN, '$1.$2.$3-$4')
    .replace(CNPJ_PATTERN, '$1.$2.$3/$4-$5');
}

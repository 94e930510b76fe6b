const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lowercase and without accents. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns a comparison key that ignores case, accents and extra whitespace. */
export function normalizeText(text: string): string {
  return foldText(text).trim().replace(/\s+/g, ' ');
}

/** Orders by code unit, which is chronological for calendar dates, months and clock times. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Orders alphabetically, ignoring case and accents. */
export function compareNames(first: string, second: string): number {
  return compareStrings(normalizeText(first), normalizeText(second));
}

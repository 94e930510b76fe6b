import type { ColumnField, ColumnMapping, ImportLayout } from '../../api/endpoints/imports';

const ALPHABET_LENGTH = 26;

export function getMappings(layouts: readonly ImportLayout[]): ColumnMapping[] {
  return layouts.map(layout => layout.columns.map(column => column.field));
}

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ColumnField | null,
): ColumnMapping {
  return mapping.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return current === field ? null : current;
  });
}

export function hasRequiredFields(mapping: ColumnMapping): boolean {
  return mapping.includes('date') && mapping.includes('gross');
}

/** Returns a column's name in a spreadsheet: A to Z, then AA. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(columnIndex / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

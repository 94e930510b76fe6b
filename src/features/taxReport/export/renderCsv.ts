import Papa from 'papaparse';
import { formatAmount } from '../../../domain/money';
import type { Cell, ReportDocument } from './types';

/** Without it, Excel reads the file in the system's code page and breaks the accents. */
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS = { 'pt-BR': ';', en: ',' };
const GROUP_SEPARATORS = /[.,](?=\d{3})/g;
/** Text that a spreadsheet would evaluate. A negative amount is exempt, so it stays a number. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d\d$)\s*[=+\-@]/;

export function renderCsv({ language, title, details, tables }: ReportDocument): string {
  const formatCell = (cell: Cell) =>
    typeof cell === 'number' ? formatAmount(cell, language).replace(GROUP_SEPARATORS, '') : cell;
  const rows = [
    [title],
    ...details,
    ...tables.flatMap(table => [
      [],
      [table.title],
      [table.note],
      table.columns.map(column => column.heading),
      ...table.rows.map(row => row.cells.map(formatCell)),
    ]),
  ];
  const csv = Papa.unparse(rows, {
    delimiter: DELIMITERS[language],
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may also split on these, whichever delimiter the file uses.
    quotes: (text: string) => /[;\t]|,(?!\d\d$)/.test(text),
  });
  return BYTE_ORDER_MARK + csv;
}

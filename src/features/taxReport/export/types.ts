import type { Language } from '../../../domain/language';

/** A number is an amount in centavos. */
export type Cell = string | number;

export interface Column {
  heading: string;
  /** The column's share of the page width, relative to the other columns. */
  weight: number;
  isAmount: boolean;
}

export interface TableRow {
  kind: 'heading' | 'data' | 'total';
  cells: Cell[];
}

export interface Table {
  title: string;
  note: string;
  columns: Column[];
  rows: TableRow[];
}

/** A translated report, independent of the file format. */
export interface ReportDocument {
  language: Language;
  title: string;
  details: [label: string, value: string][];
  tables: Table[];
}
